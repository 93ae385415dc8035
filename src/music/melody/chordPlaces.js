import {isDominant, isHome} from '../generation/cadences.js';
import {BEATS_PER_BAR, PHRASE_BARS} from '../limits.js';

// Where in a tune I, IV and V are at home, and where chords change. All are log weights,
// rounded from a fit to lead sheets.
const TONIC = {anywhere: 0.6, opening: 2.5, phraseStart: 0.8, periodEnd: 0.6, ending: 2};
const DOMINANT = {weakSlot: 1, secondBarEnd: 0.8, beforeClose: 2.2};
const SUBDOMINANT = {phraseEnd: -0.8};
const HOLD = {withinBar: 0.6, intoWeakBar: 0.1, intoStrongBar: -0.8, underStillTune: -1.6};

const FOURTH = 5;
const PERIOD_BARS = 2 * PHRASE_BARS;

// Phrases count from the tune's first full bar, after any silence or pickup.
function firstFullBar(melody) {
  const firstBeat = Math.min(...melody.map(note => note.startBeat));
  return Math.round(firstBeat / BEATS_PER_BAR);
}

// Where the tune rests or keeps to one note from bar to bar, the harmony has to do the moving.
const standsStill = (before, slot) => slot.tones.length <= 1 && slot.sounding === before?.sounding;

// For each slot, {tonic, subdominant, dominant, hold}: what a chord gains there for being one of
// the three, or for carrying on from the slot before.
export function listPlaces(melody, slots, chordsPerBar) {
  const leadIn = firstFullBar(melody) * chordsPerBar;
  return slots.map((slot, index) => {
    const at = index - leadIn;
    const fromEnd = slots.length - 1 - index;
    const isEvery = (bars, offset) => (at + offset) % (bars * chordsPerBar) === 0;
    const place = {tonic: TONIC.anywhere, subdominant: 0, dominant: 0, hold: HOLD.withinBar};
    if (fromEnd === 0) place.tonic += TONIC.ending;
    if (at < 0) return place;

    if (at === 0) place.tonic += TONIC.opening;
    else if (isEvery(PHRASE_BARS, 0)) place.tonic += TONIC.phraseStart;
    if (isEvery(PERIOD_BARS, 1)) place.tonic += TONIC.periodEnd;
    if (isEvery(PHRASE_BARS, 1)) place.subdominant += SUBDOMINANT.phraseEnd;
    if (at % 2 === 1) place.dominant += DOMINANT.weakSlot;
    if (isEvery(2, 1)) place.dominant += DOMINANT.secondBarEnd;
    if (isEvery(PERIOD_BARS, 2) || fromEnd === 1) place.dominant += DOMINANT.beforeClose;
    if (!isEvery(1, 0)) return place;

    if (standsStill(slots[index - 1], slot)) place.hold = HOLD.underStillTune;
    else place.hold = at % 2 === 1 ? HOLD.intoWeakBar : HOLD.intoStrongBar;
    return place;
  });
}

// Without its leading note, a v has half the pull of V.
export function placeWeight(place, chord) {
  if (isHome(chord)) return place.tonic;
  if (chord.semitones === FOURTH) return place.subdominant;
  if (!isDominant(chord)) return 0;
  return chord.triad === 'maj' ? place.dominant : place.dominant / 2;
}
