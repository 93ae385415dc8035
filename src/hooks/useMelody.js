import {router} from 'expo-router';
import {useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {keyName} from '~/common/keyName';
import {changeMelody, suggestKey} from '~/music/editing/melodyEdits';
import {BAR_RANGE} from '~/music/limits';
import {harmonizeMelody} from '~/music/melody/harmonizeMelody';
import {barsNeeded} from '~/music/time';
import {buildTimeline} from '~/music/timeline';
import {redo, selectCanRedo, selectCanUndo, undo} from '~/redux/projects';
import {useAudition} from './useAudition';
import {useImport} from './useImport';
import {usePlayback} from './usePlayback';

// Keeps one identity while calling the newest `handler`, so that drawing a note does not render
// the page's memoised buttons again.
function useSteady(handler) {
  const newest = useRef(handler);
  useLayoutEffect(() => {
    newest.current = handler;
  });
  return useCallback((...args) => newest.current(...args), []);
}

// The Melody page's behaviour, for the project and `edit` that useMelodyProject gives.
export function useMelody(tune, edit) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const audition = useAudition();
  const {id, melody, keyChosen, tempo, chordsPerBar, voicing, brightness, tension} = tune;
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
      onChange: useSteady(notes => edit(changeMelody(tune, notes))),
      onSound: useSteady(pitch => audition([pitch])),
    },
    keyChoice: {
      musicKey,
      suggestedName: suggestion && keyName(t, suggestion),
      keyChosen,
      chooseKey: useSteady(patch => edit({...musicKey, ...patch, keyChosen: true})),
      followSuggestion: useSteady(() => edit({...suggestion, keyChosen: false})),
    },
    options: {
      tempo,
      chordsPerBar,
      voicing,
      brightness,
      tension,
      bars,
      fewestBars,
      setBars: useSteady(count => edit({bars: count}, {merge: 'bars'})),
      setTempo: useSteady(bpm => edit({tempo: bpm}, {merge: 'tempo'})),
      setHarmony: useSteady(patch => edit(patch, {merge: Object.keys(patch).join()})),
    },
    actions: {
      canUndo,
      canRedo,
      onUndo: useSteady(() => dispatch(undo(id))),
      onRedo: useSteady(() => dispatch(redo(id))),
      onImport: useSteady(importing.start),
    },
    importing,
    playback,
    harmonize: useSteady(harmonize),
  };
}
