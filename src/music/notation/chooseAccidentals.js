import {alterInKey} from './clefs.js';

const UNCERTAIN = NaN;

// For each piece of one staff's bar, and each of its pitches, the accidental to print (-2 to 2) or
// null. An accidental lasts the bar, in its own octave. A tied note prints none, and one tied over
// the barline does not lend its accidental to later notes. A letter that the bar has just altered
// differently in another octave gets a reminder.
export function chooseAccidentals(bar, fifths) {
  const onLine = new Map();
  const onLetter = new Map();
  return bar.map(({event, tiedFrom}, index) =>
    (event?.pitches ?? []).map(({step, alter, octave}, voice, pitches) => {
      const line = step + octave;
      const inKey = alterInKey(step, fifths);
      if (tiedFrom) {
        if (index === 0 && alter !== inKey) onLine.set(line, UNCERTAIN);
        return null;
      }
      const above = pitches[voice + 1];
      const isImplied =
        alter === (onLine.get(line) ?? inKey) &&
        alter === (onLetter.get(step) ?? alter) &&
        !(above?.step === step && above.octave === octave);
      onLine.set(line, alter);
      onLetter.set(step, alter);
      return isImplied ? null : alter;
    }),
  );
}
