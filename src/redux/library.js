import {projectKeys, SETTINGS_KEY} from '~/services/storage/keys';
import {acceptOtherTab, flushSaves, saveNow} from './autosave';
import {
  libraryFailed,
  libraryLoaded,
  projectSeen,
  selectFreeName,
  selectLibraryStatus,
} from './libraryState';
import {addProject} from './newProject';
import {requireProject} from './opening';
import {projectDeleted, projectRenamed} from './projectActions';
import {selectOpen, selectOpenProjects} from './projectsState';
import {readSettings} from './settings';

export {selectLibraryStatus};

// A project made before the library was known may have taken a name that is in use.
const settleNames = () => (dispatch, getState) => {
  for (const {project, isNew} of selectOpenProjects(getState())) {
    const name = isNew ? selectFreeName(getState(), project.name, project.id) : project.name;
    if (name === project.name) continue;
    dispatch(projectRenamed({id: project.id, name}));
    dispatch(saveNow());
  }
};

// Runs reads in turn, and shows their failure as the Library's.
function readInTurn(read) {
  return (dispatch, getState, {inTurn}) => inTurn(read).catch(() => dispatch(libraryFailed()));
}

export function loadLibrary() {
  return (dispatch, getState, {projectStore}) =>
    dispatch(
      readInTurn(async () => {
        await dispatch(readSettings());
        dispatch(libraryLoaded(await projectStore.list()));
        dispatch(settleNames());
      }),
    );
}

// Gives the copy's id. Rejects if the project cannot be read.
export const duplicateProject = id => async dispatch => {
  const copy = dispatch(addProject(await dispatch(requireProject(id))));
  await dispatch(flushSaves());
  return copy.id;
};

// Rejects, and keeps the project, if storage refuses.
export function deleteProject(id) {
  return async (dispatch, getState, {inTurn, projectStore}) => {
    // It leaves memory within the same turn, so no waiting save can bring it back.
    await inTurn(async () => {
      await projectStore.remove(id);
      dispatch(projectDeleted(id));
    });
    // There may now be room for work that could not be saved.
    await dispatch(flushSaves());
  };
}

function followProject(id) {
  return async (dispatch, getState, {projectStore}) => {
    if (!selectOpen(getState(), id)) dispatch(projectSeen(await projectStore.read(id)));
    else if (dispatch(acceptOtherTab(id))) dispatch(saveNow());
  };
}

// `key` is what another tab changed, or null if that is not known.
export const followOtherTab = key => (dispatch, getState) => {
  const ids =
    key === null
      ? selectOpenProjects(getState()).map(open => open.project.id)
      : projectKeys.idsIn([key]);
  for (const id of ids) dispatch(readInTurn(() => dispatch(followProject(id))));
  if (key === SETTINGS_KEY) dispatch(readInTurn(() => dispatch(readSettings())));
  if (key === null) dispatch(loadLibrary());
};
