import {QUALITIES} from '../theory/qualities.js';
import {STYLES} from './styles.js';

// Here a tone is its distance above the root, 0–11.
const ROOT = 0;
const MINOR_THIRD = 3;
const MAJOR_THIRD = 4;
const FIFTH = 7;
const OCTAVE = 12;
const MINOR_NINTH = 13;
const MOST_TONES = 4;

const seventhOf = quality => (quality.hasSeventh ? quality.semitones[3] : undefined);

// The tone that the upper voices leave out, if any. A ninth chord always spares one. Other
// four-note chords leave a seventh or major third to the bass, since both pull to one next note.
function omittedTone(quality, bassTone) {
  const {semitones} = quality;
  if (semitones.length > MOST_TONES) return semitones.includes(bassTone) ? bassTone : FIFTH;
  const leads = bassTone === seventhOf(quality) || bassTone === MAJOR_THIRD;
  return semitones.length === MOST_TONES && leads ? bassTone : undefined;
}

// The root of a diminished chord is a leading note.
const doublesWell = (quality, tone) =>
  tone === FIFTH || tone === MINOR_THIRD || (tone === ROOT && !quality.isDiminished);

// The pattern from tones[start] upward, or undefined if it misses a tone or doubles the seventh.
function buildShape(style, quality, tones, pattern, start) {
  const count = tones.length;
  const seventh = seventhOf(quality);
  const notes = [tones[start]];
  let sounding = 1 << start;
  let flaws = 0;
  for (let voice = 0, position = start; voice < pattern.length; voice++) {
    position += Number(pattern[voice]);
    const index = position % count;
    const tone = tones[index];
    if (sounding & (1 << index)) {
      if (tone === seventh) return undefined;
      if (!doublesWell(quality, tone)) flaws++;
    }
    sounding |= 1 << index;
    const note = tone + ((position - index) / count) * OCTAVE;
    if (notes.includes(note - MINOR_NINTH)) flaws += 2;
    notes.push(note);
  }
  if (sounding !== (1 << count) - 1) return undefined;

  const top = notes[pattern.length];
  if (top - notes[pattern.length - 1] === 1) flaws += 2;
  if (top - notes[0] < style.span) flaws++;
  return {notes, flaws};
}

// At most 4 styles × 13 qualities × 6 omissions.
const cache = new Map();

// The ways to stack a chord's upper voices, whatever its root and register:
//   [{notes: semitones above a root, ascending; flaws: 0 for what a player would reach for first}]
export function listShapes(styleName, qualityName, bassTone) {
  const quality = QUALITIES[qualityName];
  const omitted = omittedTone(quality, bassTone);
  const id = `${styleName} ${qualityName} ${omitted}`;
  let shapes = cache.get(id);
  if (shapes) return shapes;

  const style = STYLES[styleName];
  const tones = quality.semitones.filter(tone => tone !== omitted).sort((a, b) => a - b);
  shapes = [];
  for (const pattern of style.patterns[tones.length]) {
    for (let start = 0; start < tones.length; start++) {
      const shape = buildShape(style, quality, tones, pattern, start);
      if (shape) shapes.push(shape);
    }
  }
  cache.set(id, shapes);
  return shapes;
}
