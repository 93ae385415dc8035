import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from '~/common/i18n';
import {IconButton} from './basics/IconButton';

export function UndoRedo({canUndo, canRedo, onUndo, onRedo}) {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon={faRotateLeft}
        label={t('basics.undo')}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <IconButton
        icon={faRotateRight}
        label={t('basics.redo')}
        disabled={!canRedo}
        onPress={onRedo}
      />
    </>
  );
}
