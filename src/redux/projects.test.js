import {makeProject, manyProjects, plainChords} from '../../tests/fixtures/projects';
import {startApp, storageWith} from '../../tests/fixtures/startApp';
import {flushSaves} from './autosave';
import {duplicateProject} from './library';
import {holdProject, openProject} from './opening';
import {
  createProject,
  editProject,
  redo,
  renameProject,
  selectCanRedo,
  selectCanUndo,
  undo,
} from './projects';
import {selectOpenProjects} from './projectsState';
import {changeSettings} from './settings';

const NOTE = {pitch: 72, startBeat: 0, durationBeats: 1, velocity: 96};
const openSong = fields => startApp(storageWith([makeProject(fields)]), {open: 'song'});
const idsOf = ({chords, melody}) => [...chords, ...melody].map(event => event.id);

function undoAll(app) {
  let steps = 0;
  for (; app.select(selectCanUndo, 'song'); steps++) app.dispatch(undo('song'));
  return steps;
}

beforeEach(() => jest.useFakeTimers({now: new Date('2026-06-01T00:00:00Z')}));

test('a new harmonization starts with plain triads', async () => {
  const app = await startApp();
  expect(app.project(app.dispatch(createProject({kind: 'harmonization'}))).tension).toBe(0);
});

test('a new project has the defaults, voiced chords and a free name', async () => {
  const app = await startApp();
  app.dispatch(changeSettings({defaultVoicing: 'open'}));
  app.dispatch(createProject());
  const id = app.dispatch(createProject({name: ' ', tempo: null, chords: plainChords(2)}));
  expect(app.project(id)).toMatchObject({
    name: 'Progression (2)',
    tempo: 100,
    voicing: 'open',
    timeSigNum: 4,
    chords: [
      {projectId: id, romanNumeral: 'I', voicedNotes: expect.any(Array)},
      {projectId: id, index: 1, startBeat: 4},
    ],
  });
  expect(app.select(selectCanUndo, id)).toBe(false);
});

test('an edit gives ids to new and doubled events, and keeps the others', async () => {
  const app = await openSong();
  const [first] = app.project().chords;
  app.dispatch(editProject('song', {chords: [first, first, ...plainChords(1)], melody: [NOTE]}));
  expect(new Set(idsOf(app.project())).size).toBe(4);
  expect(app.project()).toMatchObject({
    updatedAt: '2026-06-01T00:00:00.000Z',
    chords: [{id: first.id}, {projectId: 'song'}, {projectId: 'song'}],
    melody: [{projectId: 'song'}],
  });
});

test('undo and redo cover every musical field, but not the name', async () => {
  const app = await openSong();
  const before = app.project();
  const inputs = {tonic: 3, spellFlats: true, mode: 'dorian', tempo: 60, voicing: 'open', bars: 8};
  const dials = {brightness: 1, tension: 2, chordsPerBar: 2, keyChosen: true};
  app.dispatch(editProject('song', {...inputs, ...dials, chords: [], melody: [NOTE]}));
  await app.dispatch(renameProject('song', ' Other '));
  const after = app.project();

  app.dispatch(undo('song'));
  expect(app.project()).toEqual({...before, name: 'Other', updatedAt: after.updatedAt});
  app.dispatch(redo('song'));
  expect(app.project()).toEqual(after);
  app.dispatch(undo('song'));
  app.dispatch(editProject('song', {tempo: 61}));
  expect(app.select(selectCanRedo, 'song')).toBe(false);
});

test('1,000 edits leave 50 undo steps', async () => {
  const app = await openSong();
  for (let count = 0; count < 1000; count++) {
    app.dispatch(editProject('song', {tempo: 40 + (count % 200)}));
  }
  expect(undoAll(app)).toBe(50);
  expect(app.project().tempo).toBe(189);
});

test('an edit that changes nothing, or has 65 chords, leaves no trace', async () => {
  const app = await openSong({melody: [NOTE]});
  const before = app.project();
  expect(
    app.dispatch(editProject('song', {tempo: 100, chords: plainChords(4), melody: [NOTE]})),
  ).toBe(true);
  expect(app.dispatch(editProject('song', {chords: plainChords(65)}))).toBe(false);
  expect(app.project()).toBe(before);
  expect(app.dispatch(editProject('song', {chords: plainChords(64)}))).toBe(true);
  expect(undoAll(app)).toBe(1);
});

test('quick edits with one tag are one step, until a pause, another tag or an undo', async () => {
  const app = await openSong();
  const turn = (field, value) =>
    app.dispatch(editProject('song', {[field]: value}, {merge: field}));
  for (const tempo of [101, 102, 103]) {
    turn('tempo', tempo);
    jest.advanceTimersByTime(800);
  }
  jest.advanceTimersByTime(800);
  turn('tempo', 104);
  turn('tension', 5);
  app.dispatch(undo('song'));
  turn('tension', 6);
  expect(undoAll(app)).toBe(3);
});

test('a duplicate has the unsaved edits, the same voicings and its own ids', async () => {
  const app = await openSong({melody: [NOTE]});
  app.dispatch(editProject('song', {tempo: 77}));
  const id = await app.dispatch(duplicateProject('song'));
  const copy = (await app.restart({open: id})).project();
  const voicings = project => project.chords.map(chord => chord.voicedNotes);
  expect(copy).toMatchObject({name: 'Song (2)', tempo: 77});
  expect(voicings(copy)).toEqual(voicings(app.project()));
  expect(new Set([...idsOf(copy), ...idsOf(app.project())]).size).toBe(10);
});

test('renaming numbers a taken name, and refuses an empty one', async () => {
  const [first, second] = manyProjects(2);
  const app = await startApp(storageWith([first, second]));
  await app.dispatch(renameProject(second.id, 'Song 1'));
  await expect(app.dispatch(renameProject(first.id, '  '))).rejects.toThrow('nameEmpty');
  expect((await app.restart()).names()).toEqual(['Song 1 (2)', 'Song 1']);
});

test('closed projects leave memory, but not one that a page holds or that is unsaved', async () => {
  const projects = manyProjects(30);
  const [held, unsaved, ...rest] = projects.map(project => project.id);
  const app = await startApp(storageWith(projects), {open: held});
  app.dispatch(holdProject(held));
  app.dispatch(editProject(held, {tempo: 50}));
  await app.dispatch(flushSaves());
  app.storage.isFull = true;
  await app.dispatch(openProject(unsaved));
  app.dispatch(editProject(unsaved, {tempo: 60}));
  for (const id of rest) await app.dispatch(openProject(id));

  const inMemory = app.select(selectOpenProjects).map(open => open.project.id);
  expect(inMemory).toEqual([held, unsaved, ...rest.slice(-3)]);
  expect(app.select(selectCanUndo, held)).toBe(true);
});
