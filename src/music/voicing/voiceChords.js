import {byStart, endBeat} from '../time.js';
import {openingNeighbour, placeBass} from './bassLine.js';
import {chooseChain} from './chooseChain.js';
import {listVoicings, perfectInterval} from './listVoicings.js';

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

function asVoicing([bass, ...upper]) {
  const top = upper[upper.length - 1];
  return {upper, top, perfect: perfectInterval(bass, top)};
}

// Gives new chords with `voicedNotes`, ascending from the bass. A chord needs {root, quality} and
// may have a `bass`; under a melody it also needs its beats. The first `keep` chords keep the
// voicings that they have.
export function voiceChords(chords, {voicing = 'close', melody, keep = 0} = {}) {
  const voiced = chords.slice(0, keep).map(chord => ({...chord}));
  const rest = chords.slice(keep);
  if (rest.length === 0) return voiced;

  const tunes = pitchesOver(rest, melody ?? []);
  const slots = rest.map((chord, index) => {
    const voicings = listVoicings(voicing, chord);
    return {voicings, penalties: voicings.map(choice => penaltyOf(choice, tunes[index]))};
  });
  const leadNotes = voiced[keep - 1]?.voicedNotes;
  let bass = leadNotes ? leadNotes[0] : openingNeighbour(chords);
  chooseChain(slots, leadNotes && asVoicing(leadNotes)).forEach(({upper}, index) => {
    bass = placeBass(rest[index], upper, bass);
    voiced.push({...rest[index], voicedNotes: [bass, ...upper]});
  });
  return voiced;
}
