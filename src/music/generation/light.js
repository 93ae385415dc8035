import {CHROMATIC_SEMITONE, TRIAD_SHADE, vocabularyOf} from './vocabulary.js';

const FLAT_SECOND = 1;

// The notes of the mode that a chord sharpens, less those that it flattens.
function netSharps(chord, scale) {
  return chord.fifths
    .filter(tone => !scale.has(tone))
    .reduce((sum, tone) => sum + (scale.has(tone - CHROMATIC_SEMITONE) ? 1 : -1), 0);
}

function lightOf(chord, diatonic, scale) {
  // Every tritone substitute is far on the flat side, so the chord that it leads to decides.
  if (chord.isTonic || chord.colour === 'tritoneSub') return 0;
  if (chord.colour === 'diatonic')
    return chord.semitones === FLAT_SECOND ? -1 : TRIAD_SHADE[chord.triad];
  if (chord.colour === 'borrowed') return chord.family.shade > 0 ? chord.family.shade : -1;
  const sharps = netSharps(chord, scale);
  if (sharps < 0) return -1;
  // A secondary dominant sounds in the key of its target.
  const {triad} = diatonic.find(({semitones}) => semitones === chord.target);
  return Math.min(1, (TRIAD_SHADE[triad] + sharps) / 2);
}

function listLights(mode) {
  const chords = vocabularyOf(mode);
  const diatonic = chords.filter(chord => chord.colour === 'diatonic');
  const scale = new Set(diatonic.flatMap(chord => chord.fifths));
  return chords.map(chord => lightOf(chord, diatonic, scale));
}

const lights = {};

// How each chord of the vocabulary sounds in the mode, by its `index`: from -1 for minor chords, ♭II
// and flattened notes, to 1 for major chords, sharpened notes and loans from the parallel major.
export const lightsOf = mode => (lights[mode] ??= listLights(mode));
