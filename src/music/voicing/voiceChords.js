import {createMemory} from '../memory.js';
import {byStart, endBeat} from '../time.js';
import {openingNeighbour, placeBass} from './bassLine.js';
import {chooseChain} from './chooseChain.js';
import {listContenders, listNumber, listVoicings, perfectInterval} from './listVoicings.js';

// Covering one note of the tune is worse than all the flaws that a voicing can have. Where it cannot
// be helped, each minor third of overshoot counts as one more flaw.
const COVERED_NOTE_PENALTY = 32;
const OVERSHOOT_PER_FLAW = 3;

// For each chord, the pitches of the tune that sound over it, ascending.
function pitchesOver(chords, melody) {
  const pitches = chords.map(() => []);
  let first = 0;
  for (const note of [...melody].sort(byStart)) {
    while (first < chords.length && endBeat(chords[first]) <= note.startBeat) first++;
    const end = endBeat(note);
    for (let index = first; index < chords.length && chords[index].startBeat < end; index++) {
      pitches[index].push(note.pitch);
    }
  }
  return pitches.map(tune => tune.sort((a, b) => a - b));
}

function penaltyOf({top, flaws}, tune) {
  let covered = 0;
  while (covered < tune.length && tune[covered] <= top) covered++;
  if (covered === 0) return flaws;
  const overshoot = Math.floor((top - tune[0]) / OVERSHOOT_PER_FLAW);
  return flaws + covered * COVERED_NOTE_PENALTY + overshoot;
}

const recallSlot = createMemory(300);

// What chooseChain picks from.
function slotOf(styleName, chord, tune) {
  if (tune?.length > 0) {
    const voicings = listVoicings(styleName, chord);
    return {voicings, penalties: voicings.map(choice => penaltyOf(choice, tune))};
  }
  const id = listNumber(styleName, chord);
  return recallSlot(id, () => {
    const voicings = listContenders(styleName, chord);
    return {voicings, penalties: voicings.map(choice => choice.flaws), id};
  });
}

function asVoicing([bass, ...upper]) {
  const top = upper[upper.length - 1];
  const sum = upper.reduce((total, note) => total + note, 0);
  return {upper, top, sum, perfect: perfectInterval(bass, top)};
}

// The `voicedNotes` for each chord after the first `keep`; see voiceChords.
export function chooseNotes(chords, {voicing = 'close', melody, keep = 0} = {}) {
  const rest = chords.slice(keep);
  if (rest.length === 0) return [];

  const tunes = melody?.length > 0 ? pitchesOver(rest, melody) : undefined;
  const slots = rest.map((chord, index) => slotOf(voicing, chord, tunes?.[index]));
  const leadNotes = chords[keep - 1]?.voicedNotes;
  let bass = leadNotes ? leadNotes[0] : openingNeighbour(chords);
  return chooseChain(slots, leadNotes && asVoicing(leadNotes)).map(({upper}, index) => {
    bass = placeBass(rest[index], upper, bass);
    return [bass].concat(upper);
  });
}

// Gives new chords with `voicedNotes`, ascending from the bass. A chord needs {root, quality} and
// may have a `bass`; under a `melody` it also needs its beats. The first `keep` chords keep the
// voicings that they have.
export function voiceChords(chords, options) {
  const notes = chooseNotes(chords, options);
  const kept = chords.length - notes.length;
  return chords.map((chord, index) =>
    index < kept ? {...chord} : {...chord, voicedNotes: notes[index - kept]},
  );
}
