import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';

export const chordMenu = (t, actions, id, chords) => [
  {label: t('basics.duplicate'), icon: faClone, onSelect: () => actions.duplicate(id)},
  {label: t('editor.duration'), icon: faClock, onSelect: () => actions.askDuration(id)},
  {
    label: t('editor.moveLeft'),
    icon: faArrowLeft,
    disabled: id === chords[0]?.id,
    onSelect: () => actions.move(id, -1),
  },
  {
    label: t('editor.moveRight'),
    icon: faArrowRight,
    disabled: id === chords[chords.length - 1]?.id,
    onSelect: () => actions.move(id, 1),
  },
  {label: t('basics.delete'), icon: faTrash, danger: true, onSelect: () => actions.remove(id)},
];
