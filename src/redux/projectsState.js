import {
  editRedone,
  editUndone,
  projectCreated,
  projectDeleted,
  projectEdited,
  projectRead,
  projectRenamed,
  projectsClosed,
  saveEnded,
} from './projectActions';

const UNDO_STEPS = 50;
const MERGE_MS = 1000;

// The state lists the projects in memory, least recently opened first. Each is
//   {project, past, future, merge, saved, text, saveFailed, isNew}
// `past` and `future` hold whole projects, the nearest last. `saved` is the project as last read
// or fully saved, and `text` is what storage holds, null before the first write.
// The reducer is plain, since Immer would walk and freeze every chord on every edit.
const opened = project => ({project, past: [], future: [], text: null, saveFailed: false});

const without = (state, ids) => state.filter(open => !ids.includes(open.project.id));

const update = (state, id, change) =>
  state.map(open => (open.project.id === id ? {...open, ...change(open)} : open));

function edit(open, {project, merge}) {
  const continuesStep =
    merge && merge.tag === open.merge?.tag && Math.abs(merge.time - open.merge.time) <= MERGE_MS;
  const past = continuesStep ? open.past : [...open.past, open.project].slice(-UNDO_STEPS);
  return {project, past, future: [], merge};
}

const travel = (from, to, updatedAt) => open => ({
  project: {...open[from].at(-1), name: open.project.name, updatedAt},
  [from]: open[from].slice(0, -1),
  [to]: [...open[to], open.project],
  merge: undefined,
});

// Another tab's version arrives as an edit, so Undo leads back to this tab's.
function read(state, {id, project, text}) {
  if (!project) return without(state, [id]);
  const stored = {saved: project, text, saveFailed: false};
  if (!state.some(open => open.project.id === id))
    return [...state, {...opened(project), ...stored}];
  return update(state, id, open => ({...edit(open, {project}), ...stored}));
}

export function projectsReducer(state = [], {type, payload}) {
  switch (type) {
    case projectCreated.type:
      return [...state, {...opened(payload), isNew: true}];
    case projectEdited.type:
      return update(state, payload.project.id, open => edit(open, payload));
    case projectRenamed.type:
      return update(state, payload.id, open => ({project: {...open.project, ...payload}}));
    case editUndone.type:
      return update(state, payload.id, travel('past', 'future', payload.updatedAt));
    case editRedone.type:
      return update(state, payload.id, travel('future', 'past', payload.updatedAt));
    case projectRead.type:
      return read(state, payload);
    case saveEnded.type:
      return update(state, payload.project.id, open => ({
        saved: payload.failed ? undefined : payload.project,
        text: payload.text ?? open.text,
        saveFailed: payload.failed,
      }));
    case projectDeleted.type:
      return without(state, [payload]);
    case projectsClosed.type:
      return without(state, payload);
    default:
      return state;
  }
}

export const isUnsaved = open => open.project !== open.saved;

export const selectOpenProjects = state => state.projects;
export const selectOpen = (state, id) => state.projects.find(open => open.project.id === id);
