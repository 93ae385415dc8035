import {i18n} from '~/common/i18n';
import {nameProblem} from '~/common/names';
import {reviseProject} from '~/music/editing/revise';
import {startingInputs} from '~/music/inputs';
import {BEATS_PER_BAR, MAX_CHORDS} from '~/music/limits';
import {isSameChord} from '~/music/theory/qualities';
import {saveNow, saveSoon} from './autosave';
import {selectFreeName} from './libraryState';
import {addProject, timestamp, withIds} from './newProject';
import {requireProject} from './opening';
import {editRedone, editUndone, projectEdited, projectRenamed} from './projectActions';
import {selectOpen} from './projectsState';
import {selectSettings} from './settings';

export const selectProject = (state, id) => selectOpen(state, id)?.project;
export const selectCanUndo = (state, id) => selectOpen(state, id)?.past.length > 0;
export const selectCanRedo = (state, id) => selectOpen(state, id)?.future.length > 0;

// An import without a tempo, say, leaves the tempo as it is.
const givenIn = fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => (value ?? null) !== null));

// Gives the id at once, and saves.
export function createProject(fields = {}) {
  return (dispatch, getState) => {
    const {defaultVoicing, defaultLength} = selectSettings(getState());
    const blank = {
      kind: 'progression',
      ...startingInputs(fields.kind),
      voicing: defaultVoicing,
      bars: defaultLength,
      timeSigNum: BEATS_PER_BAR,
      keyChosen: false,
      chords: [],
      melody: [],
    };
    const content = reviseProject(blank, givenIn(fields));
    const name = fields.name?.trim() || i18n.t(`library.untitled.${content.kind}`);
    const {id} = dispatch(addProject({...content, name}));
    dispatch(saveNow());
    return id;
  };
}

const IS_SAME_EVENT = {
  chords: isSameChord,
  melody: (a, b) => a.pitch === b.pitch && a.startBeat === b.startBeat && a.velocity === b.velocity,
};

function isUnchanged(field, before, after) {
  if (before === after) return true;
  const isSame = IS_SAME_EVENT[field];
  if (!isSame || before.length !== after.length) return false;
  return after.every((event, index) => {
    const was = before[index];
    const keepsId = (event.id ?? was.id) === was.id;
    return keepsId && event.durationBeats === was.durationBeats && isSame(was, event);
  });
}

// One undo step, or none if nothing changes. Edits in quick succession with the same `merge` tag
// share a step. Gives false if it refuses: too many chords, or the project is not open.
export function editProject(id, changes, {merge} = {}) {
  return (dispatch, getState) => {
    const before = selectProject(getState(), id);
    if (!before || changes.chords?.length > MAX_CHORDS) return false;
    const given = givenIn(changes);
    if (Object.keys(given).every(field => isUnchanged(field, before[field], given[field]))) {
      return true;
    }

    if (given.chords) given.chords = withIds(given.chords, id);
    if (given.melody) given.melody = withIds(given.melody, id);
    const project = reviseProject(before, {...given, updatedAt: timestamp()});
    dispatch(projectEdited({project, merge: merge && {tag: merge, time: Date.now()}}));
    dispatch(saveSoon());
    return true;
  };
}

const historyStep = (selectCan, action) => id => (dispatch, getState) => {
  if (!selectCan(getState(), id)) return;
  dispatch(action({id, updatedAt: timestamp()}));
  dispatch(saveSoon());
};

export const undo = historyStep(selectCanUndo, editUndone);
export const redo = historyStep(selectCanRedo, editRedone);

// An open project is renamed at once. Rejects for a bad name, or a project that cannot be read.
export function renameProject(id, text) {
  return async (dispatch, getState) => {
    if (nameProblem(text)) throw new Error(`Not a project name: ${nameProblem(text)}`);
    const project = selectProject(getState(), id) ?? (await dispatch(requireProject(id)));
    if (text.trim() === project.name) return;
    const name = selectFreeName(getState(), text, id);
    dispatch(projectRenamed({id, name, updatedAt: timestamp()}));
    await dispatch(saveNow());
  };
}
