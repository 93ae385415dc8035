import {useTranslation} from '~/common/i18n';
import {Sheet} from '~/components/basics/Sheet';
import {Caption} from '~/components/basics/Text';
import {KeyPicker} from '~/components/harmony/KeyPicker';
import {TempoStepper} from '~/components/harmony/Steppers';
import {VoicingChoice} from '~/components/harmony/VoicingChoice';

// The key, and `withSound` the tempo and voicing, where the page has no room for them.
export function SetupSheet({project, actions, withSound, clearTop}) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t(withSound ? 'editor.setup' : 'editor.key')}
      height={withSound ? 560 : 360}
      clearTop={clearTop}
      onClose={actions.closeSheet}>
      {withSound && <TempoStepper value={project.tempo} onChange={actions.changeTempo} />}
      {withSound && <VoicingChoice value={project.voicing} onChange={actions.changeVoicing} />}
      <KeyPicker value={project} onChange={actions.changeKey} />
      <Caption>{t('editor.transposeHint')}</Caption>
    </Sheet>
  );
}
