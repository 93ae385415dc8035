import fc from 'fast-check';
import {flushSaves, selectSaveFailed} from '~/redux/autosave';
import {deleteProject, duplicateProject, loadLibrary, selectLibraryStatus} from '~/redux/library';
import {selectRows} from '~/redux/libraryState';
import {openProject} from '~/redux/opening';
import {createProject, editProject, renameProject} from '~/redux/projects';
import {selectOpenProjects} from '~/redux/projectsState';
import {createAppStore} from '~/redux/store';
import {makeProject, plainChords, storedLibrary} from '../fixtures/projects';
import {createMemoryStorage} from '../support/memoryStorage';

jest.mock('~/common/i18n', () => ({i18n: {t: key => key}, LANGUAGES: ['en']}));
jest.mock('~/common/toast', () => ({}));
jest.mock('~/services/appLife', () => ({watchAppLife() {}}));
jest.mock('~/services/storage/deviceStorage', () => ({}));
jest.mock('~/services/ids', () => {
  let count = 0;
  return {newId: () => `id${count++}`};
});

const SEQUENCES = 1000;
const FIRST = makeProject({id: 'first', chords: plainChords(1)});
const START = storedLibrary([FIRST]);

const step = fc.record({
  act: fc.constantFrom('create', 'edit', 'edit', 'rename', 'duplicate', 'delete'),
  target: fc.nat(5),
  // What the user does next: carry on at once, pause for the autosave, or leave the page.
  then: fc.constantFrom('hurry', 'hurry', 'pause', 'leave'),
});

const fingerprint = ({name, tempo, updatedAt, chords}) =>
  `${name}|${tempo}|${updatedAt}|${chords.map(chord => chord.id + chord.voicedNotes)}`;

// What the user has been led to believe, from outside the store. For each project:
//   versions  every state that it has had since its last completed save, that one included
//   mustExist, mustBeGone
function createWitness(store) {
  const known = new Map([[FIRST.id, {versions: [fingerprint(FIRST)], mustExist: true}]]);
  const seen = new Set();
  const change = (id, patch) => known.set(id, {...known.get(id), ...patch});
  store.subscribe(() => {
    for (const {project} of selectOpenProjects(store.getState())) {
      if (seen.has(project)) continue;
      seen.add(project);
      const {versions = []} = known.get(project.id) ?? {};
      change(project.id, {versions: [...versions, fingerprint(project)]});
    }
  });
  function sawSavesEnd() {
    if (selectSaveFailed(store.getState())) return;
    for (const [id, {versions, mustBeGone}] of known) {
      change(id, {versions: versions.slice(-1), mustExist: !mustBeGone});
    }
  }
  return {known, change, sawSavesEnd};
}

const storageSettled =
  () =>
  (dispatch, getState, {inTurn}) =>
    inTurn(async () => {});

// Plays the steps, failing the storage call `failAt`. `onWrite` gets the moment before each write.
async function play(steps, {failAt, onWrite}) {
  const storage = createMemoryStorage(new Map(START));
  const store = createAppStore({storage});
  const witness = createWitness(store);
  const moment = () => ({values: new Map(storage.values), known: new Map(witness.known)});
  storage.intercept = name => {
    if (name === 'set' || name === 'remove') onWrite?.(moment());
    if (storage.calls.length === failAt) throw new Error('Injected fault');
  };

  const underWay = [];
  const acts = {
    create: () => store.dispatch(createProject({name: 'New', chords: plainChords(1)})),
    async edit(id, number) {
      await store.dispatch(openProject(id));
      store.dispatch(editProject(id, {tempo: 101 + number}));
    },
    rename: (id, number) => store.dispatch(renameProject(id, `Name ${number}`)),
    duplicate: id => store.dispatch(duplicateProject(id)),
    async delete(id) {
      witness.change(id, {mustExist: false});
      await store.dispatch(deleteProject(id));
      witness.change(id, {mustExist: false, mustBeGone: true});
    },
  };
  async function finish(save) {
    await Promise.all(underWay);
    await save();
    await store.dispatch(storageSettled());
    witness.sawSavesEnd();
  }
  const leave = () => finish(() => store.dispatch(flushSaves()));

  await store.dispatch(loadLibrary());
  for (const [number, {act, target, then}] of steps.entries()) {
    const ids = [...witness.known.keys()];
    // A refusal is an allowed outcome, and a late step may name a deleted project.
    underWay.push(Promise.allSettled([acts[act](ids[target % ids.length], number)]));
    if (then === 'pause') await finish(() => jest.advanceTimersByTime(1000));
    if (then === 'leave') await leave();
  }
  await leave();
  return {store, storage, moment, leave};
}

// Starts the app on what storage held at that moment, and gives what is wrong.
async function faultsAfterRestart({values, known}) {
  const store = createAppStore({storage: createMemoryStorage(values)});
  await store.dispatch(loadLibrary());
  const rows = selectRows(store.getState());
  const faults = selectLibraryStatus(store.getState()) === 'ready' ? [] : ['not loaded'];
  for (const [id, {mustExist}] of known) {
    if (mustExist && !rows.some(row => row.id === id)) faults.push(`${id} is lost`);
  }
  for (const {id, name, updatedAt} of rows) {
    const {project} = await store.dispatch(openProject(id));
    if (known.get(id).mustBeGone) faults.push(`${id} came back`);
    else if (!project) faults.push(`${id} does not open`);
    else if (!known.get(id).versions.includes(fingerprint(project))) faults.push(`${id} is old`);
    else if (name !== project.name || updatedAt !== project.updatedAt) faults.push(`${id}: row`);
  }
  return faults;
}

async function check(moment, where) {
  const faults = await faultsAfterRestart(moment);
  if (faults.length > 0) throw new Error(`${where}: ${faults.join(', ')}`);
}

test('nothing is lost, torn or brought back when storage fails or stops at any call', async () => {
  jest.useFakeTimers();
  let failureCount = 0;
  const survives = fc.asyncProperty(fc.array(step, {minLength: 1, maxLength: 4}), async steps => {
    // The app ending at a call leaves what storage held just before it. Reads change nothing, so
    // the moment before the next write stands for them too.
    const stops = [];
    const clean = await play(steps, {onWrite: moment => stops.push(moment)});
    stops.push(clean.moment());
    for (const [writes, moment] of stops.entries())
      await check(moment, `Stop after ${writes} writes`);

    for (let failAt = 1; failAt <= clean.storage.calls.length; failAt++) {
      const {store, moment, leave} = await play(steps, {failAt});
      // Retry, if the banner is up.
      if (selectSaveFailed(store.getState())) await leave();
      if (selectSaveFailed(store.getState())) throw new Error(`Call ${failAt} was never made good`);
      await check(moment(), `Failure of call ${failAt}`);
      failureCount++;
    }
  });
  await fc.assert(survives, {seed: 1, numRuns: SEQUENCES});
  expect(failureCount).toBeGreaterThan(SEQUENCES * 10);
}, 300000);
