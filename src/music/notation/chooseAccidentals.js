import {alterInKey} from './clefs.js';

const UNCERTAIN = NaN;

// The letters that a staff's bar leaves altered against the key, such as 'FB'.
export function lettersLeftAltered(bar, fifths) {
  let letters = '';
  for (let index = 0; index < bar.length; index++) {
    const pitches = bar[index].event?.pitches ?? [];
    for (let voice = 0; voice < pitches.length; voice++) {
      const {step, alter} = pitches[voice];
      const isAltered = alter !== alterInKey(step, fifths);
      if (isAltered === letters.includes(step)) continue;
      letters = isAltered ? letters + step : letters.replace(step, '');
    }
  }
  return letters;
}

// For each piece of one staff's bar, and each of its pitches, the accidental to print (-2 to 2) or
// null. An accidental lasts the bar, in its own octave. A tied note prints none, and one tied over
// the barline does not lend its accidental to later notes. A letter gets a reminder if the bar has
// just altered it differently in another octave, or if it is among those `alteredBefore` by the
// last bar.
export function chooseAccidentals(bar, fifths, alteredBefore = '') {
  // Most bars of a long chord only hold it.
  if (bar.length === 1 && bar[0].tiedFrom) return [bar[0].event.pitches.map(() => null)];
  const onLine = new Map();
  const onLetter = new Map();
  for (const step of alteredBefore) onLetter.set(step, UNCERTAIN);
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
