import {strToU8} from 'fflate';
import {BEATS_PER_BAR} from '../../music/limits.js';
import {divideBetweenStaves} from '../../music/notation/grandStaff.js';
import {buildTimeline} from '../../music/timeline.js';
import {block, element, escapeText} from './writeElement.js';
import {toDivisions, writeStaff} from './writeStaff.js';

const PROLOGUE = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 3.1 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">
`;
const MODE_WORDS = {ionian: 'major', aeolian: 'minor', harmonicMinor: 'minor'};
const CLEFS = {treble: {sign: 'G', line: 2}, bass: {sign: 'F', line: 4}};
const GRAND_PIANO = 1;
const BARS_PER_LINE = 4;

const BACK_ONE_BAR = element('backup', element('duration', toDivisions(BEATS_PER_BAR)));
const NEW_LINE = element('print', '', 'new-system="yes"');
const FINAL_BARLINE = element('barline', element('bar-style', 'light-heavy'), 'location="right"');

// A part is {name, staves: [{clef, events}]}, from the top of the page down.
function listParts({chords, melody}, includeMelody) {
  const {treble, bass} = divideBetweenStaves(chords);
  const piano = {
    name: 'Piano',
    staves: [
      {clef: 'treble', events: treble},
      {clef: 'bass', events: bass},
    ],
  };
  if (!includeMelody || melody.length === 0) return [piano];
  return [{name: 'Melody', staves: [{clef: 'treble', events: melody}]}, piano];
}

const partId = index => `P${index + 1}`;

function writePartEntry({name}, index) {
  const instrument = `id="${partId(index)}-I1"`;
  const playback = element('midi-channel', index + 1) + element('midi-program', GRAND_PIANO);
  return block(
    'score-part',
    [
      element('part-name', name),
      element('score-instrument', element('instrument-name', name), instrument),
      element('midi-instrument', playback, instrument),
    ],
    `id="${partId(index)}"`,
  );
}

const writeClef = ({sign, line}, index) =>
  element('clef', element('sign', sign) + element('line', line), `number="${index + 1}"`);

const writeAttributes = ({fifths, mode}, staves) =>
  block('attributes', [
    element('divisions', toDivisions(1)),
    element('key', element('fifths', fifths) + element('mode', MODE_WORDS[mode] ?? mode)),
    element('time', element('beats', BEATS_PER_BAR) + element('beat-type', 4)),
    element('staves', staves.length),
    ...staves.map(({clef}, index) => writeClef(CLEFS[clef], index)),
  ]);

function writeTempo(tempo) {
  const mark = element('metronome', element('beat-unit', 'quarter') + element('per-minute', tempo));
  const sound = element('sound', '', `tempo="${tempo}"`);
  return element('direction', element('direction-type', mark) + sound, 'placement="above"');
}

function writePart({staves}, partIndex, score) {
  const isTop = partIndex === 0;
  const [upper, lower] = staves.map(({events}, index) => {
    const symbols = isTop && index === 0 ? score.chords : [];
    return writeStaff({events, staffNumber: index + 1, symbols}, score);
  });
  const measures = upper.map((bar, index) =>
    lower ? [...bar, BACK_ONE_BAR, ...lower[index]] : bar,
  );
  if (isTop) measures[0].unshift(writeTempo(score.tempo));
  measures[0].unshift(writeAttributes(score, staves));
  measures[measures.length - 1].push(FINAL_BARLINE);
  // Left to itself, an editor packs bars of chords so tightly that their symbols collide.
  if (isTop && lower) {
    for (let bar = BARS_PER_LINE; bar < score.bars; bar += BARS_PER_LINE) {
      measures[bar].unshift(NEW_LINE);
    }
  }
  return block(
    'part',
    measures.map((lines, index) => block('measure', lines, `number="${index + 1}"`)),
    `id="${partId(partIndex)}"`,
  );
}

// A MusicXML 3.1 score in UTF-8: a piano part, under the melody if there is one to include.
export function writeMusicXml(project, {includeMelody = true, symbolStyle = 'text'} = {}) {
  const timeline = buildTimeline(project);
  // A part must have a bar.
  const score = {...timeline, bars: Math.max(1, timeline.bars), symbolStyle};
  const parts = listParts(timeline, includeMelody);
  const root = block(
    'score-partwise',
    [
      element('work', element('work-title', escapeText(project.name))),
      block('part-list', parts.map(writePartEntry)),
      ...parts.map((part, index) => writePart(part, index, score)),
    ],
    'version="3.1"',
  );
  return strToU8(`${PROLOGUE}${root}\n`);
}
