import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';

export const chordMenu = (t, actions, index, count) => [
  {label: t('basics.duplicate'), icon: faClone, onSelect: () => actions.duplicate(index)},
  {label: t('editor.duration'), icon: faClock, onSelect: () => actions.askDuration(index)},
  {
    label: t('editor.moveLeft'),
    icon: faArrowLeft,
    disabled: index === 0,
    onSelect: () => actions.move(index, index - 1),
  },
  {
    label: t('editor.moveRight'),
    icon: faArrowRight,
    disabled: index === count - 1,
    onSelect: () => actions.move(index, index + 1),
  },
  {label: t('basics.delete'), icon: faTrash, danger: true, onSelect: () => actions.remove(index)},
];
