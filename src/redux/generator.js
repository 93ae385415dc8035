import {createSelector, createSlice} from '@reduxjs/toolkit';
import {generateCandidates} from '~/music/generation/generateCandidates';
import {DEFAULT_INPUTS} from '~/music/inputs';
import {newSeed} from '~/services/ids';
import {parseRecord} from '~/services/storage/checks';
import {FIELD_CHECKS} from '~/services/storage/projectRecord';
import {changeSettings, selectSettings} from './settings';

const hashOf = inputs =>
  Object.keys(DEFAULT_INPUTS)
    .map(name => inputs[name])
    .join();

const slice = createSlice({
  name: 'generator',
  // `chosen` holds only the inputs that the user has set, so the rest follow Settings.
  // `set` is {inputs, inputsHash, candidates, cursor}.
  initialState: {chosen: {}, set: null},
  reducers: {
    changeInputs: (state, {payload}) => ({...state, chosen: {...state.chosen, ...payload}}),
    // Takes `selectChosenText`'s text from outside, so only sound values count. Newer choices stay.
    restoreInputs({chosen}, {payload}) {
      const given = parseRecord(payload);
      for (const name of Object.keys(DEFAULT_INPUTS)) {
        if (FIELD_CHECKS[name](given[name])) chosen[name] ??= given[name];
      }
    },
    generated: (state, {payload}) => ({...state, set: payload}),
    showNextCandidate({set}) {
      set.cursor = (set.cursor + 1) % set.candidates.length;
    },
  },
  extraReducers: builder =>
    builder.addCase(changeSettings, ({chosen}, {payload}) => {
      if ('defaultVoicing' in payload) delete chosen.voicing;
      if ('defaultLength' in payload) delete chosen.bars;
    }),
});

export const generatorReducer = slice.reducer;
export const {changeInputs, restoreInputs, showNextCandidate} = slice.actions;

export const selectChosenText = state => JSON.stringify(state.generator.chosen);

export const selectInputs = createSelector(
  [state => state.generator.chosen, selectSettings],
  (chosen, {defaultVoicing, defaultLength}) => ({
    ...DEFAULT_INPUTS,
    voicing: defaultVoicing,
    bars: defaultLength,
    ...chosen,
  }),
);

export const selectCandidateSet = state => state.generator.set;

export const selectIsStale = state =>
  state.generator.set !== null && state.generator.set.inputsHash !== hashOf(selectInputs(state));

export const generate = () => (dispatch, getState) => {
  const inputs = selectInputs(getState());
  // Frozen at the top, so that Immer does not walk every chord.
  const candidates = Object.freeze(generateCandidates(inputs, newSeed()));
  dispatch(slice.actions.generated({inputs, inputsHash: hashOf(inputs), candidates, cursor: 0}));
};
