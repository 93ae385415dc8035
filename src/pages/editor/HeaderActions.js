import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faEraser} from '@fortawesome/free-solid-svg-icons/faEraser';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {memo} from 'react';
import {useTranslation} from '~/common/i18n';
import {colors} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {Button} from '~/components/basics/Button';
import {IconButton} from '~/components/basics/IconButton';
import {OverflowMenu} from '~/components/basics/OverflowMenu';
import {UndoRedo} from '~/components/UndoRedo';

export const HeaderActions = memo(function HeaderActions(props) {
  const {actions, canUndo, canRedo, isEmpty, hasMelody} = props;
  const {t} = useTranslation();
  const {isPhone} = useScreenSize();
  const extras = [
    {label: t('basics.rename'), icon: faPen, onSelect: actions.askName},
    hasMelody && {label: t('editor.melody'), icon: faMusic, onSelect: actions.openMelody},
    {label: t('editor.clear'), icon: faEraser, onSelect: actions.clear, disabled: isEmpty},
  ].filter(Boolean);
  const history = <UndoRedo {...{canUndo, canRedo}} onUndo={actions.undo} onRedo={actions.redo} />;
  const exporting = {
    label: t('editor.export'),
    icon: faArrowUpFromBracket,
    disabled: isEmpty,
    onPress: actions.openExport,
  };

  return isPhone ? (
    <>
      {history}
      <IconButton {...exporting} color={colors.primaryStrong} />
      <OverflowMenu label={t('editor.more')} getItems={() => extras} />
    </>
  ) : (
    <>
      {extras.map(({onSelect, ...extra}) => (
        <Button key={extra.label} look="plain" {...extra} onPress={onSelect} />
      ))}
      {history}
      <Button {...exporting} />
    </>
  );
});
