import {createSlice} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {DEFAULT_SETTINGS} from '~/services/storage/settingsStore';

// `unsaved` is the patch that storage still lacks.
const {reducer, actions} = createSlice({
  name: 'settings',
  initialState: {values: DEFAULT_SETTINGS, unsaved: null, saveFailed: false},
  reducers: {
    read(state, {payload}) {
      const values = {...payload, ...state.unsaved};
      if (!shallowEqual(values, state.values)) state.values = values;
    },
    changed(state, {payload}) {
      Object.assign(state.values, payload);
      state.unsaved = {...state.unsaved, ...payload};
    },
    saved(state, {payload}) {
      if (shallowEqual(payload, state.unsaved)) state.unsaved = null;
      state.saveFailed = false;
    },
    saveFailed(state) {
      state.saveFailed = true;
    },
  },
});

export const settingsReducer = reducer;
// Takes a patch, which the store then saves at once.
export const changeSettings = actions.changed;

export const selectSettings = state => state.settings.values;
export const selectSettingsSaveFailed = state => state.settings.saveFailed;

// This and writeSettings run within their caller's turn.
export function readSettings() {
  return async (dispatch, getState, {settingsStore}) => {
    dispatch(actions.read(await settingsStore.read()));
  };
}

export function writeSettings() {
  return async (dispatch, getState, {settingsStore}) => {
    const {unsaved} = getState().settings;
    if (!unsaved) return;
    await settingsStore.write(unsaved).then(
      () => dispatch(actions.saved(unsaved)),
      () => dispatch(actions.saveFailed()),
    );
  };
}
