import {newId} from '~/services/ids';
import {selectFreeName} from './libraryState';
import {projectCreated} from './projectActions';

export const timestamp = () => new Date().toISOString();

// Gives an id to each chord or note that has none, or has its twin's.
export function withIds(events, projectId) {
  const seen = new Set();
  return events.map(event => {
    const id = event.id && !seen.has(event.id) ? event.id : newId();
    seen.add(id);
    return id === event.id && projectId === event.projectId ? event : {...event, id, projectId};
  });
}

// Puts `content` in memory as a new, unsaved project with a free name, and gives that project.
export const addProject = content => (dispatch, getState) => {
  const id = newId();
  const createdAt = timestamp();
  const asNew = events => events.map(event => ({...event, id: newId(), projectId: id}));
  const project = {
    ...content,
    id,
    name: selectFreeName(getState(), content.name),
    createdAt,
    updatedAt: createdAt,
    chords: asNew(content.chords),
    melody: asNew(content.melody),
  };
  dispatch(projectCreated(project));
  return project;
};
