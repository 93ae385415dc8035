import {BEATS_PER_BAR} from '../limits.js';
import {MODE_NAMES, MODES} from '../theory/modes.js';
import {PITCH_CLASSES, pitchClass, semitonesOfFifths} from '../theory/pitch.js';
import {barsNeeded, byStart, endBeat} from '../time.js';

// How often tunes use the seven degrees, in percent: throughout, to open and to close.
const SHARES = {
  major: [22, 13, 18, 8, 20, 11, 7],
  minor: [25, 12, 17, 11, 21, 4, 8],
  opening: [42, 1.5, 21, 2, 28, 3, 1.5],
  closing: [70, 5, 5, 4, 8, 3, 2],
};
const CHROMATIC_SHARE = 0.4;

// Tunes in minor often raise the sixth and seventh, here by semitones above the tonic.
const RAISED_IN_MINOR = {9: 1.5, 11: 2};

// Scores are log odds. The profile counts as this many independent notes, at most.
const PROFILE_WEIGHT = 16;
const END_NOTE_WEIGHT = 0.7;
const LEAP_WEIGHT = 0.5;
const HANDICAPS = {ionian: 0, aeolian: 1, harmonicMinor: 1};
const CHURCH_MODE_HANDICAP = 2;
const SIGNATURE_BONUS = {stated: 3, blank: 0.5, mode: 2};

// What sets each other mode apart from major or minor, and how often a tune must sound it.
const TELLING_NOTES = {
  dorian: [9],
  phrygian: [1],
  lydian: [6],
  mixolydian: [10],
  harmonicMinor: [8, 11],
};
const TELLING_COUNT = 3;

const FOURTH = 5;
const FIFTH = 7;
const SIGNATURE_MODES = {minor: 'aeolian'};

function sharesBySemitone(mode, shares) {
  const {semitones} = MODES[mode];
  return PITCH_CLASSES.map(step => shares[semitones.indexOf(step)] ?? CHROMATIC_SHARE);
}

function modeProfile(mode) {
  const isMinor = MODES[mode].semitones.includes(3);
  const throughout = sharesBySemitone(mode, isMinor ? SHARES.minor : SHARES.major);
  if (mode === 'aeolian') Object.assign(throughout, RAISED_IN_MINOR);
  return {
    throughout: throughout.map(Math.log),
    opening: sharesBySemitone(mode, SHARES.opening).map(Math.log),
    closing: sharesBySemitone(mode, SHARES.closing).map(Math.log),
  };
}

// Tunes leap between the fifth and the tonic more than by any other fourth or fifth. This counts
// such leaps by the tonic that each suggests.
function countLeaps(notes) {
  const leaps = PITCH_CLASSES.map(() => 0);
  for (let index = 1; index < notes.length; index++) {
    const pair = [notes[index - 1].pitch, notes[index].pitch];
    const interval = Math.abs(pair[1] - pair[0]);
    if (interval === FOURTH) leaps[pitchClass(Math.max(...pair))]++;
    if (interval === FIFTH) leaps[pitchClass(Math.min(...pair))]++;
  }
  return leaps;
}

// A tune opens with its first note on a downbeat, and closes with the longest note of its last bar.
// That passes over pickups, into the tune and into its repeat.
function summarize(melody) {
  const notes = [...melody].sort(byStart);
  const counts = PITCH_CLASSES.map(() => 0);
  const beats = PITCH_CLASSES.map(() => 0);
  for (const {pitch, durationBeats} of notes) {
    counts[pitchClass(pitch)]++;
    beats[pitchClass(pitch)] += Math.min(durationBeats, BEATS_PER_BAR);
  }
  const scale = Math.min(PROFILE_WEIGHT, notes.length) / beats.reduce((sum, each) => sum + each);
  const lastBarStart = (barsNeeded(notes) - 1) * BEATS_PER_BAR;
  const opening = notes.find(note => note.startBeat % BEATS_PER_BAR === 0) ?? notes[0];
  const closing = notes
    .filter(note => endBeat(note) > lastBarStart)
    .reduce((longest, note) => (note.durationBeats >= longest.durationBeats ? note : longest));
  return {
    counts,
    leaps: countLeaps(notes),
    weights: beats.map(each => each * scale),
    opening: opening.pitch,
    closing: closing.pitch,
  };
}

// A tune is clearly in another mode when it keeps to it, dwells on what is special about it, and
// closes on its tonic.
function isClearlyIn({counts, closing}, {tonic, mode}) {
  const countAt = step => counts[pitchClass(tonic + step)];
  return (
    pitchClass(closing) === tonic &&
    TELLING_NOTES[mode].every(step => countAt(step) >= TELLING_COUNT) &&
    PITCH_CLASSES.every(step => countAt(step) === 0 || MODES[mode].semitones.includes(step))
  );
}

const hasSignature = ({tonic, mode}, signature) =>
  Boolean(signature) && tonic === semitonesOfFifths(signature.fifths - MODES[mode].signatureShift);

const isNamedBy = (key, signature) =>
  hasSignature(key, signature) && key.mode === (SIGNATURE_MODES[signature.mode] ?? signature.mode);

// Programs write "C major" when nobody chose a key, and many write "major" for every signature.
function signatureBonus(key, signature) {
  if (!hasSignature(key, signature)) return 0;
  const family = key.mode === 'harmonicMinor' ? {...key, mode: 'aeolian'} : key;
  if (isNamedBy(family, signature)) return SIGNATURE_BONUS.stated + SIGNATURE_BONUS.mode;
  return signature.fifths === 0 ? SIGNATURE_BONUS.blank : SIGNATURE_BONUS.stated;
}

function fit({weights, leaps, opening, closing}, tonic, profile) {
  const step = pitch => pitchClass(pitch - tonic);
  return (
    weights.reduce((sum, weight, pitch) => sum + weight * profile.throughout[step(pitch)], 0) +
    LEAP_WEIGHT * Math.log(1 + leaps[tonic]) +
    END_NOTE_WEIGHT * (profile.opening[step(opening)] + profile.closing[step(closing)])
  );
}

// The likeliest {tonic, mode} of a melody. `keySignature` is a file's {fifths, mode}, if any.
export function detectKey(melody, keySignature) {
  let best = {key: {tonic: 0, mode: 'ionian'}, score: -Infinity};
  if (melody.length === 0) return best.key;
  const tune = summarize(melody);
  for (const mode of MODE_NAMES) {
    const profile = modeProfile(mode);
    for (const tonic of PITCH_CLASSES) {
      const key = {tonic, mode};
      if (mode in TELLING_NOTES && !isClearlyIn(tune, key) && !isNamedBy(key, keySignature))
        continue;
      const handicap = HANDICAPS[mode] ?? CHURCH_MODE_HANDICAP;
      const score = fit(tune, tonic, profile) + signatureBonus(key, keySignature) - handicap;
      if (score > best.score) best = {key, score};
    }
  }
  return best.key;
}
