import {
  refusedAs,
  triples,
  utf8,
  xmlMeter,
  xmlNote,
  xmlScore,
} from '../../../tests/support/importFiles.js';
import {readMusicFile} from '../readMusicFile.js';

const START = '<tie type="start"/>';
const STOP = '<tie type="stop"/>';
const TUNE = xmlNote('C4', 1) + xmlNote('F#4', 3);
const TUNE_NOTES = [
  [60, 0, 1],
  [66, 1, 3],
];

const readText = xml => readMusicFile(utf8(xml));
const read = (bars, options) => readText(xmlScore(bars, options));
const notesIn = (bars, options) => triples(read(bars, options).parts[0].notes);
const move = (way, duration) => `<${way}><duration>${duration}</duration></${way}>`;
const voice = number => `<voice>${number}</voice>`;

describe('notes', () => {
  test('chords, rests, backup and forward place them', () => {
    const upper = `${xmlNote('C5', 2)}${xmlNote('E5', 2, '<chord/>')}<note><rest/><duration>2</duration></note>`;
    const lower = move('backup', 9) + move('forward', 1) + xmlNote('C3', 1);
    expect(notesIn([upper + lower, xmlNote('D5', 4)])).toEqual([
      [72, 0, 2],
      [76, 0, 2],
      [48, 1, 1],
      [74, 4, 4],
    ]);
  });

  test('grace notes take no time, and cue notes take time in silence', () => {
    const bar = xmlNote('D4', 1, '<grace/>') + xmlNote('E4', 1, '<cue/>') + xmlNote('C4', 1);
    expect(notesIn([bar])).toEqual([[60, 1, 1]]);
  });

  test('a tie joins only notes that touch, even from a voice written later', () => {
    const first = move('forward', 2) + xmlNote('C4', 2, STOP + START);
    const second = move('backup', 4) + xmlNote('C4', 2, '<tied type="start"/>' + voice(2));
    const bars = [
      first + second,
      xmlNote('C4', 1, STOP + START) + move('forward', 1) + xmlNote('C4', 2, STOP),
    ];
    expect(notesIn(bars)).toEqual([
      [60, 0, 5],
      [60, 6, 2],
    ]);
  });

  test('voices tied in unison each keep their own tie', () => {
    const bars = [
      xmlNote('C4', 4, START + voice(1)) + move('backup', 1) + xmlNote('C4', 1, START + voice(2)),
      xmlNote('C4', 1, STOP + voice(2)) + move('backup', 1) + xmlNote('C4', 4, STOP + voice(1)),
    ];
    expect(notesIn(bars)).toEqual([
      [60, 0, 8],
      [60, 3, 2],
    ]);
  });

  test('divisions may be stated late, and may change', () => {
    const divisions = count => `<attributes><divisions>${count}</divisions></attributes>`;
    const bar = xmlNote('C4', 8) + divisions(8) + divisions(2) + xmlNote('F#4', 6);
    const late = xmlScore([bar]).replace(divisions(1), '');
    expect(triples(readText(late).parts[0].notes)).toEqual(TUNE_NOTES);
  });

  test('an empty bar lasts as long as its meter', () => {
    expect(notesIn([xmlMeter(6, 8), xmlNote('C4', 3)])).toEqual([[60, 3, 3]]);
  });

  test('a transposing part gives its notes and signature as they sound', () => {
    const tenorSax = `<attributes><key><fifths>0</fifths></key>
      <transpose><chromatic>-2</chromatic><octave-change>-1</octave-change></transpose></attributes>`;
    expect(read([tenorSax + xmlNote('C5', 4)])).toMatchObject({
      keySignature: {fifths: 0, mode: null},
      parts: [{keySignature: {fifths: -2}, notes: [{pitch: 58}]}],
    });
  });

  test('drums written as pitches are not a melody', () => {
    const partInfo = '<midi-instrument id="I1"><midi-channel>10</midi-channel></midi-instrument>';
    const clef = '<attributes><clef><sign>percussion</sign></clef></attributes>';
    expect(() => read([clef + TUNE], {partInfo})).toThrow(refusedAs('noNotes'));
    expect(notesIn([TUNE], {partInfo})).toEqual(TUNE_NOTES);
  });

  test('dynamics set the velocity', () => {
    const bar = xmlNote('C4', 4).replace('<note>', '<note end-dynamics="9" dynamics="50">');
    expect(read([bar]).parts[0].notes).toMatchObject([{velocity: 45}]);
  });
});

test('the tempo counts quarter notes, and playback wins over print', () => {
  const mark =
    '<metronome><beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 60</per-minute></metronome>';
  expect(read([mark + TUNE, '<sound tempo="50"/>']).tempo).toBe(90);
  expect(read([`${mark}<sound tempo="92.5"/>${TUNE}`]).tempo).toBe(92.5);
});

test.each([
  ['a short first bar', [xmlMeter(4, 4) + xmlNote('C4', 1), TUNE], 1],
  ['a bar of 1/4', [xmlMeter(1, 4) + xmlNote('C4', 1), xmlMeter(4, 4) + TUNE], 1],
  ['a full bar of 3/4', [xmlMeter(3, 4) + xmlNote('C4', 3), xmlMeter(4, 4) + TUNE], 0],
  ['a lone short bar', [xmlMeter(4, 4) + xmlNote('C4', 1)], 0],
])('finds the pickup of %s', (_, bars, pickupBeats) => {
  expect(read(bars).parts).toMatchObject([{pickupBeats}]);
});

describe('XML', () => {
  const plain = xmlScore([TUNE]);

  test.each([
    ['comments inside values', plain.replace('>C<', '><!-- <step>D</step> -->C<?x?><')],
    ['CDATA and references', plain.replace('>C<', '><![CDATA[C]]><').replace('>F<', '>&#x46;<')],
    ['spaces in tags and values', plain.replace(/(<\/?\w+)>/g, '$1\n>').replace('>C<', '> C\n<')],
    ['">" and quotes in attributes', plain.replace(/<note>/g, `<note id='a"/>' x = "it's>">`)],
    ['a namespace prefix', plain.replace(/<(\/?)(?=\w)/g, '<$1m:')],
    ['a part without an id', plain.replace('<part id="P1">', '<part>')],
    ['space before and junk after', `\n ${plain}\0\0<`],
    ['tags named like object members', plain.replace('<note>', '<constructor/><__proto__/><note>')],
  ])('may have %s', (_, xml) => {
    expect(triples(readText(xml).parts[0].notes)).toEqual(TUNE_NOTES);
  });

  test('may be UTF-16 of either order', () => {
    const littleEndian = Buffer.from(`\ufeff${xmlScore([TUNE], {name: '笛 &amp; 𝄞'})}`, 'utf16le');
    for (const bytes of [littleEndian, Buffer.from(littleEndian).swap16()]) {
      expect(readMusicFile(new Uint8Array(bytes)).parts).toMatchObject([{name: '笛 & 𝄞'}]);
    }
  });

  test('never has its entities expanded', () => {
    const prolog = `<!DOCTYPE score-partwise [<!-- it's ]> --><!ENTITY a "<b>x</b>">
      <!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "other.xml">]>`;
    expect(read([TUNE], {prolog, name: '&b;&c;'}).parts).toMatchObject([{name: '&b;&c;'}]);
    expect(() => read([`&c;${TUNE}`], {prolog})).toThrow(refusedAs('damaged'));
  });

  test('may be nested 100 levels deep and no more', () => {
    const nestedTo = depth => ['<a>'.repeat(depth - 3) + '</a>'.repeat(depth - 3) + TUNE];
    expect(notesIn(nestedTo(100))).toEqual(TUNE_NOTES);
    expect(() => read(nestedTo(101))).toThrow(refusedAs('damaged'));
  });

  test.each([
    ['mismatched tags', plain.replace('</pitch>', '</pinch>')],
    ['an unknown step', plain.replace('>C<', '>H<')],
    ['an empty octave', plain.replace('>4<', '><')],
    ['a negative duration', plain.replace('>3<', '>-3<')],
    ['no divisions to the beat', plain.replace('<divisions>1', '<divisions>0')],
    ['a note outside any bar', plain.replace('</part>', `${TUNE}</part>`)],
  ])('is refused with %s', (_, xml) => {
    expect(() => readText(xml)).toThrow(refusedAs('damaged'));
  });
});
