import {createAction, createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {uniqueName} from '~/common/names';
import {entryOfProject, entryOfReading, newestFirst} from '~/services/storage/indexRecord';
import {projectDeleted, projectRead, saveEnded} from './projectActions';
import {isUnsaved, selectOpenProjects} from './projectsState';

export const libraryLoaded = createAction('library/loaded');
export const libraryFailed = createAction('library/failed');
// A reading of a project that is not in memory.
export const projectSeen = createAction('library/seen');

function drop(state, id) {
  return {...state, entries: state.entries.filter(entry => entry.id !== id)};
}

function put(state, entry) {
  const at = state.entries.findIndex(({id}) => id === entry.id);
  if (shallowEqual(state.entries[at], entry)) return state;
  const entries = [...state.entries];
  entries[at < 0 ? entries.length : at] = entry;
  return {...state, entries};
}

// `entries` describes what is stored, in no order. A plain reducer, so Immer never walks them.
export function libraryReducer(state = {status: 'loading', entries: []}, {type, payload}) {
  switch (type) {
    case libraryLoaded.type:
      return {status: 'ready', entries: payload};
    case libraryFailed.type:
      return {...state, status: 'failed'};
    case projectRead.type:
    case projectSeen.type:
      if (payload.problem === 'missing') return drop(state, payload.id);
      return put(state, entryOfReading(payload, selectEntry({library: state}, payload.id)));
    case saveEnded.type:
      return payload.text ? put(state, entryOfProject(payload.project)) : state;
    case projectDeleted.type:
      return drop(state, payload);
    default:
      return state;
  }
}

export const selectLibraryStatus = state => state.library.status;

export const selectEntry = (state, id) => state.library.entries.find(entry => entry.id === id);

// Newest first, with unsaved work in place of what is stored.
export const selectRows = createSelector(
  [state => state.library.entries, selectOpenProjects],
  (entries, openProjects) => {
    const unsaved = openProjects.filter(isUnsaved).map(open => entryOfProject(open.project));
    const unsavedIds = new Set(unsaved.map(entry => entry.id));
    return [...unsaved, ...entries.filter(entry => !unsavedIds.has(entry.id))].sort(newestFirst);
  },
);

// `name`, made unique among the projects other than `ownId`.
export function selectFreeName(state, name, ownId) {
  const others = selectRows(state).filter(row => row.id !== ownId);
  return uniqueName(name, new Set(others.map(row => row.name)));
}
