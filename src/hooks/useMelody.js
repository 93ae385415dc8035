import {router} from 'expo-router';
import {useCallback, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {changeMelody, suggestKey} from '~/music/editing/melodyEdits';
import {BAR_RANGE} from '~/music/limits';
import {harmonizeMelody} from '~/music/melody/harmonizeMelody';
import {barsNeeded} from '~/music/time';
import {buildTimeline} from '~/music/timeline';
import {redo, selectCanRedo, selectCanUndo, undo} from '~/redux/projects';
import {useAudition} from './useAudition';
import {useImport} from './useImport';
import {usePlayback} from './usePlayback';

// The Melody page's behaviour, for the project and `edit` that useMelodyProject gives.
export function useMelody(tune, edit) {
  const dispatch = useDispatch();
  const audition = useAudition();
  const {id, melody, keyChosen} = tune;
  const canUndo = useSelector(state => selectCanUndo(state, id));
  const canRedo = useSelector(state => selectCanRedo(state, id));
  const playback = usePlayback(useMemo(() => buildTimeline(tune), [tune]));

  const [tuneNumber, setTuneNumber] = useState(0);
  const importing = useImport(fields => {
    edit(fields);
    setTuneNumber(number => number + 1);
  });

  // Under existing chords this runs ahead of the project's key, until Harmonize.
  const suggestion = useMemo(() => suggestKey(melody), [melody]);
  const {tonic, mode, spellFlats} = keyChosen ? tune : (suggestion ?? tune);
  const musicKey = useMemo(() => ({tonic, mode, spellFlats}), [tonic, mode, spellFlats]);

  const fewestBars = Math.max(BAR_RANGE.min, barsNeeded(melody));
  const bars = Math.max(tune.bars, fewestBars);

  function harmonize() {
    edit({...musicKey, chords: harmonizeMelody(melody, {...tune, ...musicKey, bars})});
    router.navigate({pathname: '/editor', params: {id}});
  }

  return {
    roll: {
      melody,
      bars,
      musicKey,
      tuneNumber,
      onChange: useCallback(notes => edit(changeMelody(tune, notes)), [edit, tune]),
      onSound: useCallback(pitch => audition([pitch]), [audition]),
    },
    keyChoice: {
      musicKey,
      suggestion,
      keyChosen,
      chooseKey: useCallback(
        patch => edit({...musicKey, ...patch, keyChosen: true}),
        [edit, musicKey],
      ),
      followSuggestion: () => edit({...suggestion, keyChosen: false}),
    },
    options: {
      tune,
      bars,
      fewestBars,
      setBars: useCallback(count => edit({bars: count}, {merge: 'bars'}), [edit]),
      setTempo: useCallback(tempo => edit({tempo}, {merge: 'tempo'}), [edit]),
      setHarmony: useCallback(patch => edit(patch, {merge: Object.keys(patch).join()}), [edit]),
    },
    history: {canUndo, canRedo, onUndo: () => dispatch(undo(id)), onRedo: () => dispatch(redo(id))},
    importing,
    playback,
    harmonize,
  };
}
