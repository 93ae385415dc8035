import {memo} from 'react';
import {useTranslation} from '~/common/i18n';
import {VOICINGS} from '~/music/limits';
import {Choice} from '../basics/Choice';

export const VoicingChoice = memo(function VoicingChoice(props) {
  const {t} = useTranslation();
  const options = VOICINGS.map(name => ({value: name, text: t(`music.voicings.${name}`)}));
  return <Choice label={t('music.voicing')} options={options} {...props} />;
});
