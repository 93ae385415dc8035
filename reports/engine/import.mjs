import {XMLParser} from 'fast-xml-parser';
import {zipSync} from 'fflate';
import {parseMidi} from 'midi-file';
import {readMusicFile, readMusicFileInSteps} from '../../src/formats/readMusicFile.js';
import {MAX_FILE_BYTES} from '../../src/formats/refusal.js';
import {shapeImport} from '../../src/music/melody/shapeImport.js';
import {midiFile, noteEvents, track, utf8, xmlScore} from '../../tests/support/importFiles.js';
import {medianMs, percentile, report} from '../support/measure.mjs';

const RUNS = 3;
const SIZE = MAX_FILE_BYTES - 4096;
const times = (count, make) => Array.from({length: Math.floor(count)}, (_, index) => make(index));

function bigMidi(size) {
  const tracks = 8;
  const eventsOf = channel =>
    times(size / tracks / 9, index => noteEvents(48 + ((index * 7) % 36), 240, channel)).flat();
  return midiFile(times(tracks, channel => track(eventsOf(channel))));
}

// Notes as notation programs write them: indented, with layout that differs from note to note.
const engravedNote = index => `
      <note default-x="${(12 + ((index * 37.13) % 400)).toFixed(2)}" default-y="-${(index % 9) * 5}.00">
        <pitch>
          <step>${'CDEFGAB'[index % 7]}</step>
          <octave>${4 + (index % 2)}</octave>
        </pitch>
        <duration>1</duration>
        <voice>1</voice>
        <type>quarter</type>
        <stem>up</stem>
        <staff>1</staff>
      </note>`;

function bigXml(size) {
  const bar = index => times(4, beat => engravedNote(index * 4 + beat)).join('');
  return utf8(xmlScore(times(size / (bar(2).length + 44), bar)));
}

function timeAlone(work) {
  const runs = times(RUNS, () => {
    globalThis.gc();
    return medianMs(work, 1);
  });
  return percentile(runs, 0.5);
}

function stepTimes(bytes) {
  const steps = readMusicFileInSteps(bytes);
  const taken = [];
  for (let done = false; !done;) taken.push(medianMs(() => ({done} = steps.next()), 1));
  return taken;
}

const ms = value => `${value.toFixed(value < 10 ? 1 : 0)} ms`;

function reportSteps(bytes) {
  const taken = stepTimes(bytes);
  report('  one step, median', ms(percentile(taken, 0.5)));
  report('  one step, longest', ms(percentile(taken, 1)));
}

function compare(format, build, rival, readWithRival) {
  const bytes = build(SIZE);
  const quarter = build(SIZE / 4);
  const ours = timeAlone(() => readMusicFile(bytes));
  const theirs = timeAlone(() => readWithRival(bytes));
  report(`Read ${(bytes.length / 2 ** 20).toFixed(1)} MB of ${format} into notes`, ms(ours));
  report(`  ${rival}, parsing only`, ms(theirs));
  report('  times as fast', (theirs / ours).toFixed(1), '≥ 2', theirs >= 2 * ours);
  report('  a quarter of the size', ms(timeAlone(() => readMusicFile(quarter))));
  reportSteps(bytes);
  const file = readMusicFile(bytes);
  report('  shape a part into a melody', ms(medianMs(() => shapeImport(file, 0))));
  return bytes;
}

compare('MIDI', bigMidi, 'midi-file', parseMidi);
const xml = compare('MusicXML', bigXml, 'fast-xml-parser', bytes =>
  new XMLParser({ignoreAttributes: false}).parse(new TextDecoder().decode(bytes)),
);
const mxl = zipSync({'score.musicxml': xml}, {level: 1});
report('Read the same MusicXML as .mxl', ms(timeAlone(() => readMusicFile(mxl))));
reportSteps(mxl);
