import {useTranslation} from '~/common/i18n';
import {BAR_RANGE, TEMPO_RANGE} from '~/music/limits';
import {Stepper} from '../basics/Stepper';

export function TempoStepper(props) {
  const {t} = useTranslation();
  return (
    <Stepper label={t('music.tempo')} unit={t('music.tempoUnit')} range={TEMPO_RANGE} {...props} />
  );
}

export function LengthStepper({range = BAR_RANGE, ...rest}) {
  const {t} = useTranslation();
  return <Stepper label={t('music.length')} unit={t('music.barsUnit')} range={range} {...rest} />;
}
