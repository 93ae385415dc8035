import {attribute} from './xmlText.js';

const UNIT_BEATS = new Map(
  Object.entries({
    breve: 8,
    whole: 4,
    half: 2,
    quarter: 1,
    eighth: 0.5,
    '16th': 0.25,
    '32nd': 0.125,
  }),
);

// Handlers that leave the earliest tempo in `score.tempo`. At one moment, the playback tempo of
// <sound> wins over the printed metronome mark.
export function tempoElements(score) {
  let earliest = {beat: Infinity, isPrinted: true};
  let unitBeats, dotBeats;

  function offer(tempo, isPrinted) {
    if (!(tempo > 0 && tempo < Infinity)) return;
    const {barStart, position} = score.currentPart();
    const beat = barStart + position;
    const replacesMark = beat === earliest.beat && earliest.isPrinted && !isPrinted;
    if (beat >= earliest.beat && !replacesMark) return;
    earliest = {beat, isPrinted};
    score.tempo = tempo;
  }

  return {
    sound: {open: tag => offer(Number(attribute(tag, 'tempo')), false)},
    'beat-unit': {text: text => (unitBeats = dotBeats = UNIT_BEATS.get(text.trim()))},
    'beat-unit-dot': {open: () => (unitBeats += dotBeats /= 2)},
    // The mark is free text, such as "c. 96-104".
    'per-minute': {text: text => offer(unitBeats * Number(/\d+(\.\d+)?/.exec(text)?.[0]), true)},
  };
}
