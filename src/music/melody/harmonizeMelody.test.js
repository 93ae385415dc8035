import fc from 'fast-check';
import {Note} from 'tonal';
import {harmonyInputs, leastTension} from '../../../tests/support/harmonyRules.js';
import {endToEnd, melodyArb} from '../../../tests/support/seededProjects.js';
import {MODES} from '../theory/modes.js';
import {pitchClass} from '../theory/pitch.js';
import {chordPitchClasses} from '../theory/qualities.js';
import {barsNeeded, endBeat} from '../time.js';
import {harmonizeMelody} from './harmonizeMelody.js';
import {missesStrongNote} from './strongBeats.js';

const PLAIN = {
  tonic: 0,
  spellFlats: false,
  mode: 'ionian',
  chordsPerBar: 1,
  voicing: 'close',
  brightness: 50,
  tension: 0,
};
const ODE = 'E E F G G F E D C C D E E:1.5 D:0.5 D:2 E E F G G F E D C C D E D:1.5 C:0.5 C:2';

// Notes are 'E' or 'E:beats', and '-' is a rest.
const tune = text =>
  endToEnd(
    text.split(' ').map(token => {
      const [name, beats = 1] = token.split(':');
      return {pitch: Note.midi(`${name}5`), durationBeats: Number(beats)};
    }),
  ).filter(note => note.pitch !== null);

const harmonize = (text, changes) => harmonizeMelody(tune(text), {...PLAIN, ...changes});
const numerals = chords => chords.map(chord => chord.romanNumeral).join(' ');
const chordsOfMode = ({tonic, mode, tension}) =>
  MODES[mode].degrees.flatMap(({semitones, triad, seventh}) =>
    (tension > 20 && seventh ? [triad, seventh] : [triad]).map(quality => ({
      root: pitchClass(tonic + semitones),
      quality,
    })),
  );
const check = (...parts) => fc.assert(fc.property(...parts), {seed: 1, numRuns: 200});

test.each([
  ['C E G gives C major', 'C E G', 'I'],
  ['broken chords give themselves', 'C E G E F A C A G B D B C:4', 'I IV V I'],
  ['a pickup waits on the tonic', '-:3 G C:2 E:2 D:2 B:2 C:4', 'I I V I'],
  ['silence before the tune is the tonic', '-:8 E:4 D:4 C:4', 'I I I V I'],
  ['one long note still gets a progression', 'G:16', 'I V V I'],
])('%s', (_, text, expected) => {
  expect(numerals(harmonize(text))).toBe(expected);
});

test('no melody gives no chords', () => {
  expect(harmonizeMelody([], PLAIN)).toEqual([]);
});

test('where no chord holds both strong beats, the one covering most is marked', () => {
  expect(harmonize('D:2 E:0.5 F:0.5 A')).toMatchObject([{romanNumeral: 'ii', warning: true}]);
});

test('every slot gets a chord, with a warning only where no chord of the mode would do', () => {
  check(melodyArb, fc.record(harmonyInputs), (melody, inputs) => {
    const chords = harmonizeMelody(melody, inputs);
    const beats = 4 / inputs.chordsPerBar;
    expect(chords.map(chord => chord.durationBeats)).toEqual(
      Array(barsNeeded(melody) * inputs.chordsPerBar).fill(beats),
    );

    expect(chords.map(chord => chord.warning)).toEqual(
      chords.map(chord => missesStrongNote(chord, melody)),
    );
    const avoidable = chords.filter(
      chord =>
        chord.warning &&
        chordsOfMode(inputs).some(other => !missesStrongNote({...chord, ...other}, melody)),
    );
    expect(avoidable).toEqual([]);
  });
});

test('no chord of the mode covers more of the tune than a marked one', () => {
  check(melodyArb, fc.record(harmonyInputs), (melody, inputs) => {
    const covered = chord =>
      melody
        .filter(note => chordPitchClasses(chord).includes(pitchClass(note.pitch)))
        .map(
          note =>
            Math.min(endBeat(note), endBeat(chord)) - Math.max(note.startBeat, chord.startBeat),
        )
        .reduce((sum, beats) => sum + Math.max(0, beats), 0);
    const beaten = harmonizeMelody(melody, inputs).filter(
      chord =>
        chord.warning &&
        chordsOfMode(inputs).some(other => covered({...chord, ...other}) > covered(chord)),
    );
    expect(beaten).toEqual([]);
  });
});

test('under a tune in the mode, chords keep to the band and chromatic ones resolve', () => {
  const stepsArb = fc.array(fc.nat(6), {minLength: 1, maxLength: 32});
  check(stepsArb, fc.record(harmonyInputs), (steps, inputs) => {
    const melody = endToEnd(
      steps.map(step => ({
        pitch: 60 + inputs.tonic + MODES[inputs.mode].semitones[step],
        durationBeats: 4 / inputs.chordsPerBar,
      })),
    );
    const chords = harmonizeMelody(melody, inputs);
    const needed = chords.map((chord, index) => leastTension(inputs, chord, chords[index + 1]));
    expect(Math.max(...needed)).toBeLessThanOrEqual(inputs.tension);
  });
});

test('a raised fourth gets its secondary dominant once Tension allows', () => {
  const text = 'C:2 E:2 F#:2 A:2 G:2 D:2 C:4';
  expect(harmonize(text)[1].warning).toBe(true);
  expect(harmonize(text, {tension: 50})[1]).toMatchObject({
    root: 2,
    tag: 'secondaryDominant',
    warning: false,
  });
});

test.each([
  [30, 'seventh'],
  [50, 'secondaryDominant'],
  [70, 'borrowed'],
  [90, 'tritoneSub'],
])('Tension %i is heard as a %s', (tension, tag) => {
  expect(harmonize(ODE, {tension, chordsPerBar: 2}).map(chord => chord.tag)).toContain(tag);
});

test('Brightness is heard as major chords', () => {
  const [dark, bright] = [0, 100].map(
    brightness =>
      harmonize(ODE, {brightness, chordsPerBar: 2}).filter(chord => chord.quality === 'maj').length,
  );
  expect(bright).toBeGreaterThan(dark);
});

test('the chords lie under the tune', () => {
  const tops = harmonize(ODE, {voicing: 'open'}).map(chord => chord.voicedNotes.at(-1));
  expect(Math.max(...tops)).toBeLessThan(Note.midi('C5'));
});
