import {useTranslation} from '~/common/i18n';
import {Choice} from '~/components/basics/Choice';
import {Sheet} from '~/components/basics/Sheet';
import {BEATS_PER_BAR, CHORD_BEATS_RANGE} from '~/music/limits';

const {min, max, step} = CHORD_BEATS_RANGE;
const DURATIONS = Array.from({length: (max - min) / step + 1}, (_, index) => min + index * step);

export function DurationSheet({symbol, beats, onChange, onClose}) {
  const {t} = useTranslation();
  const options = DURATIONS.map(value => {
    const bars = value / BEATS_PER_BAR;
    const amount = `${Math.floor(bars) || ''}${bars % 1 ? '½' : ''}`;
    return {value, text: t('music.bars', {amount, count: Math.ceil(bars)})};
  });
  return (
    <Sheet title={t('editor.duration')} detail={symbol} height={200} onClose={onClose}>
      <Choice
        hideLabel
        label={t('editor.duration')}
        columns={4}
        options={options}
        value={beats}
        onChange={onChange}
      />
    </Sheet>
  );
}
