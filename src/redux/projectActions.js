import {createAction} from '@reduxjs/toolkit';

// What happens to a project, for the two reducers that follow it. The payload is noted above each.

// project
export const projectCreated = createAction('projects/created');
// {project, merge?: {tag, time}}
export const projectEdited = createAction('projects/edited');
// {id, name, updatedAt?}
export const projectRenamed = createAction('projects/renamed');
// {id, updatedAt}
export const editUndone = createAction('projects/undone');
export const editRedone = createAction('projects/redone');
// A reading (see decodeProject), which replaces what is in memory.
export const projectRead = createAction('projects/read');
// {project, text?, failed}: `text` is there if the project was written.
export const saveEnded = createAction('projects/saveEnded');
// id
export const projectDeleted = createAction('projects/deleted');
// ids
export const projectsClosed = createAction('projects/closed');
