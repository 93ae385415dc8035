import fc from 'fast-check';
import {exportFileName} from './fileName.js';

const F_SHARP = {tonic: 6, spellFlats: false, mode: 'dorian'};

test.each([
  [{tonic: 0, spellFlats: false, mode: 'ionian'}, 'midi', 'Song-C-major.mid'],
  [{tonic: 10, spellFlats: true, mode: 'aeolian'}, 'musicxml', 'Song-Bb-minor.musicxml'],
  [{tonic: 9, spellFlats: false, mode: 'harmonicMinor'}, 'midi', 'Song-A-harmonic-minor.mid'],
  [{tonic: 3, spellFlats: false, mode: 'ionian'}, 'midi', 'Song-Eb-major.mid'],
])('names the key as the screen spells it: %j', (key, format, fileName) => {
  expect(exportFileName('Song', key, format)).toBe(fileName);
});

test.each([
  ['a/b', 'a-b'],
  ['R&B <demo>', 'R-B-demo'],
  ['100% #1', '100-1'],
  ['..', 'Untitled'],
  ['  ', 'Untitled'],
  ['../../.hidden', 'hidden'],
  ['小星星', '小星星'],
  ['Cancio\u0301n v1.2 (2)', 'Canción-v1.2-(2)'],
  ['NUL.old', 'NUL-old'],
  ['a\u202eb\ud800', 'ab'],
])('%j becomes %s', (name, stem) => {
  expect(exportFileName(name, F_SHARP, 'midi')).toBe(`${stem}-Fsharp-dorian.mid`);
});

test('cuts a long name between characters, to fit 255 bytes', () => {
  expect(exportFileName('🎹'.repeat(80), F_SHARP, 'musicxml')).toBe(
    `${'🎹'.repeat(58)}-Fsharp-dorian.musicxml`,
  );
});

test('any text gives a name that survives as one segment of a URL', () => {
  const anyUnit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({unit: anyUnit, maxLength: 300, size: 'max'}), name => {
      const fileName = exportFileName(name, F_SHARP, 'midi');
      expect(fileName).toMatch(/^(?![-.])[^\s\p{Cc}<>:"/\\|?*]+-Fsharp-dorian\.mid$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(decodeURIComponent(new URL(fileName, 'file:///').pathname)).toBe(`/${fileName}`);
    }),
    {seed: 6, numRuns: 300},
  );
});
