import {i18n} from '~/common/i18n';
import {showToast} from '~/common/toast';
import {addProject} from './newProject';
import {projectRead, projectsClosed, saveEnded} from './projectActions';
import {isUnsaved, selectOpen, selectOpenProjects} from './projectsState';
import {changeSettings, selectSettingsSaveFailed, writeSettings} from './settings';

const AUTOSAVE_MS = 1000;
// Enough for a project to keep its undo steps between one page and the next.
const IDLE_PROJECTS_KEPT = 3;

export const selectSaveFailed = state =>
  selectSettingsSaveFailed(state) || selectOpenProjects(state).some(open => open.saveFailed);

// Takes over what another tab did to a project in memory. Unsaved work here becomes a copy, which
// it gives.
export function acceptOtherTab(id) {
  return (dispatch, getState, {projectStore}) => {
    const open = selectOpen(getState(), id);
    const theirs = projectStore.changedElsewhere(id, open.text);
    if (!theirs) return undefined;
    dispatch(projectRead(theirs));
    if (!isUnsaved(open)) return undefined;
    const copy = dispatch(addProject(open.project));
    showToast(i18n.t('library.changedElsewhere'), i18n.t('library.keptAs', {name: copy.name}));
    return copy;
  };
}

// Nothing is awaited before the write, which a closing tab would not wait for.
function writeProject({project}) {
  return async (dispatch, getState, {projectStore}) => {
    let latest = project;
    try {
      const copy = dispatch(acceptOtherTab(project.id));
      if (!copy && selectOpen(getState(), project.id)?.project !== project) return;
      latest = copy ?? project;
      dispatch(saveEnded({project: latest, ...(await projectStore.write(latest))}));
    } catch {
      // The project failed its checks, or the browser blocks storage altogether.
      dispatch(saveEnded({project: latest, failed: true}));
    }
  };
}

export function closeIdleProjects() {
  return (dispatch, getState, {heldIds}) => {
    const ids = selectOpenProjects(getState())
      .filter(open => !isUnsaved(open) && !heldIds.includes(open.project.id))
      .map(open => open.project.id)
      .slice(0, -IDLE_PROJECTS_KEPT);
    if (ids.length > 0) dispatch(projectsClosed(ids));
  };
}

// Writes all that is unsaved when its turn comes. Never rejects: failure shows in selectSaveFailed.
export function saveNow() {
  return (dispatch, getState, {inTurn, autosave}) => {
    clearTimeout(autosave.timer);
    autosave.timer = null;
    return inTurn(async () => {
      const unsaved = selectOpenProjects(getState()).filter(isUnsaved);
      await Promise.all([...unsaved.map(writeProject), writeSettings()].map(dispatch));
      dispatch(closeIdleProjects());
    });
  };
}

// Later edits do not push the save back, so steady editing is saved too.
export function saveSoon() {
  return (dispatch, getState, {autosave}) => {
    autosave.timer ??= setTimeout(() => dispatch(saveNow()), AUTOSAVE_MS);
  };
}

// For when the user is not editing: leaving a page or the app, and Retry. Also updates the index.
export function flushSaves() {
  return async (dispatch, getState, {inTurn, projectStore}) => {
    await dispatch(saveNow());
    await inTurn(projectStore.catchUpIndex);
  };
}

export const saveSettingsOnChange = store => next => action => {
  const result = next(action);
  if (changeSettings.match(action)) store.dispatch(saveNow());
  return result;
};
