// The engine's work for each kind of tap. A tap takes {long, tune}, two stored projects, and does
// what the app has done by then; the function that it gives is the tap's own work.
import {writeMidi, writeMusicXml} from '../../src/formats/index.js';
import * as edits from '../../src/music/editing/chordEdits.js';
import {suggestKey} from '../../src/music/editing/melodyEdits.js';
import {chordsOnRoot, paletteGroups} from '../../src/music/editing/paletteGroups.js';
import {reviseProject} from '../../src/music/editing/revise.js';
import {rankChoices} from '../../src/music/generation/suggestChords.js';
import {generateCandidates, harmonizeMelody} from '../../src/music/index.js';
import {buildTimeline} from '../../src/music/timeline.js';
import {engrave} from './engrave.mjs';

const show = project => engrave(buildTimeline(project));

const afterOpening =
  work =>
  ({long}) => {
    show(long);
    return () => work(long);
  };

const edit = change => afterOpening(project => show(reviseProject(project, change(project))));

function openPalette(project) {
  const choices = paletteGroups(project).flatMap(group => group.chords);
  return [rankChoices(project, 1, choices), chordsOnRoot(project, 2, project.chords[2])];
}

const generate =
  (bars, chordsPerBar, tension) =>
  ({long}) =>
  () =>
    generateCandidates({...long, voicing: 'close', bars, chordsPerBar, tension}, 1);

const onProject = (name, work) => projects => () => work(projects[name]);

export const TAPS = {
  'Open 64 four-bar chords': onProject('long', show),
  'Replace a chord': edit(project => edits.placeChord(project, 1, {root: 9, quality: '7'})),
  'Move a chord': edit(project => edits.moveChord(project, 1, 2)),
  'Delete a chord': edit(project => edits.removeChord(project, 1)),
  'Change a duration': edit(project => edits.resizeChord(project, 1, 6)),
  'New tonic': edit(project => edits.changeKey(project, {tonic: 3})),
  'New mode': edit(project => edits.changeKey(project, {mode: 'dorian'})),
  'Open voicing': edit(() => ({voicing: 'open'})),
  'Drop-2 voicing': edit(() => ({voicing: 'drop2'})),
  'Spread voicing': edit(() => ({voicing: 'spread'})),
  'Open the Palette': afterOpening(openPalette),
  'Generate 4 chords, Tension 30': generate(4, 1, 30),
  'Generate 4 chords, Tension 90': generate(4, 1, 90),
  'Generate 32 chords, Tension 90': generate(16, 2, 90),
  'Suggest a key, 256 notes': onProject('tune', ({melody}) => suggestKey(melody)),
  'Harmonize 256 notes, Tension 90': onProject('tune', tune => harmonizeMelody(tune.melody, tune)),
  'Write MIDI': afterOpening(writeMidi),
  'Write MusicXML': afterOpening(writeMusicXml),
};
