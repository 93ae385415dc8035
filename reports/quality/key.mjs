import {detectKey} from '../../src/music/melody/detectKey.js';
import {spellKey} from '../../src/music/theory/key.js';
import {MODES} from '../../src/music/theory/modes.js';
import {pitchClass} from '../../src/music/theory/pitch.js';
import {readTunes} from '../support/leadSheets.mjs';
import {report} from '../support/measure.mjs';

const isMinor = mode => MODES[mode].semitones.includes(3);

const tunes = readTunes();
const major = tunes.filter(tune => !isMinor(tune.mode));
const minor = tunes.filter(tune => isMinor(tune.mode));

const firstBars = bars => tune => ({
  ...tune,
  melody: tune.melody.filter(note => note.startBeat < bars * 4),
});

// The corpus has few minor tunes, so the major ones are also tried with degrees lowered.
const lowering = steps => tune => ({
  ...tune,
  mode: 'aeolian',
  melody: tune.melody.map(note =>
    steps.includes(pitchClass(note.pitch - tune.tonic)) ? {...note, pitch: note.pitch - 1} : note,
  ),
});

function show(what, set, {floor, signatureOf = () => null} = {}) {
  const right = set.filter(tune => {
    const {tonic, mode} = detectKey(tune.melody, signatureOf(tune));
    return tonic === tune.tonic && isMinor(mode) === isMinor(tune.mode);
  });
  const percent = (100 * right.length) / set.length;
  const label = `${what} (${right.length} of ${set.length})`;
  report(label, `${percent.toFixed(1)}%`, floor && `≥ ${floor}%`, percent >= (floor ?? 0));
}

show('Key right, from the melody alone', tunes, {floor: 90});
show('  major tunes', major);
show('  minor tunes', minor);
show('  major tunes rewritten in natural minor', major.map(lowering([4, 9, 11])));
show('  major tunes rewritten in harmonic minor', major.map(lowering([4, 9])));
show('  first four bars only', tunes.map(firstBars(4)));
show('With the right signature, always marked major', tunes, {
  signatureOf: tune => ({fifths: spellKey(tune).fifths, mode: 'major'}),
});
show('With a default signature of C major', tunes, {
  signatureOf: () => ({fifths: 0, mode: 'major'}),
});
report(
  'Tunes given a mode other than Ionian or Aeolian',
  tunes.filter(tune => !['ionian', 'aeolian'].includes(detectKey(tune.melody).mode)).length,
);
