import {closeIdleProjects, flushSaves} from './autosave';
import {selectEntry, selectLibraryStatus} from './libraryState';
import {projectRead} from './projectActions';
import {selectOpen} from './projectsState';

// Gives {project} or {problem: 'missing' | 'damaged' | 'newer'}, and rejects if the read fails.
export function openProject(id) {
  return (dispatch, getState, {inTurn, projectStore}) =>
    inTurn(async () => {
      const open = selectOpen(getState(), id);
      if (open) return {project: open.project};

      const reading = await projectStore.read(id);
      const listed = selectEntry(getState(), id);
      dispatch(projectRead(reading));
      dispatch(closeIdleProjects());
      const wasListedWrongly =
        selectLibraryStatus(getState()) === 'ready' && listed !== selectEntry(getState(), id);
      // Without room for the mark the project still opens, and its row is mended next time.
      if (wasListedWrongly) await Promise.allSettled([projectStore.mark(id)]);
      return reading;
    });
}

// Keeps a project in memory for a page. Gives the function that lets it go.
export function holdProject(id) {
  return (dispatch, getState, {heldIds}) => {
    heldIds.push(id);
    return () => {
      heldIds.splice(heldIds.indexOf(id), 1);
      dispatch(flushSaves());
    };
  };
}

// Gives the project, and rejects if it cannot be had.
export const requireProject = id => async dispatch => {
  const {project, problem} = await dispatch(openProject(id));
  if (!project) throw new Error(`The project cannot be read: ${problem}`);
  return project;
};
