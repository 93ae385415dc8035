import {router} from 'expo-router';
import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useTranslation} from '~/common/i18n';
import {keyName} from '~/common/keyName';
import {withProgress} from '~/common/progress';
import {useAfterPaint} from '~/common/useAfterPaint';
import {useLatestCallback} from '~/common/useLatestCallback';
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
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const audition = useAudition();
  const {id, melody, keyChosen, tempo, chordsPerBar, voicing, brightness, tension} = tune;
  const canUndo = useSelector(state => selectCanUndo(state, id));
  const canRedo = useSelector(state => selectCanRedo(state, id));
  // Only the sound needs the timeline, so a new note is drawn first.
  const heard = useAfterPaint(tune);
  const playback = usePlayback(useMemo(() => buildTimeline(heard), [heard]));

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
      onChange: useLatestCallback(notes => edit(changeMelody(tune, notes))),
      onSound: useLatestCallback(pitch => audition([pitch])),
    },
    keyChoice: {
      musicKey,
      suggestedName: suggestion && keyName(t, suggestion),
      keyChosen,
      chooseKey: useLatestCallback(patch => edit({...musicKey, ...patch, keyChosen: true})),
      followSuggestion: useLatestCallback(() => edit({...suggestion, keyChosen: false})),
    },
    options: {
      tempo,
      chordsPerBar,
      voicing,
      brightness,
      tension,
      bars,
      fewestBars,
      setBars: useLatestCallback(count => edit({bars: count}, {merge: 'bars'})),
      setTempo: useLatestCallback(bpm => edit({tempo: bpm}, {merge: 'tempo'})),
      setHarmony: useLatestCallback(patch => edit(patch, {merge: Object.keys(patch).join()})),
    },
    actions: {
      canUndo,
      canRedo,
      onUndo: useLatestCallback(() => dispatch(undo(id))),
      onRedo: useLatestCallback(() => dispatch(redo(id))),
      onImport: useLatestCallback(importing.start),
    },
    importing,
    playback,
    harmonize: useLatestCallback(withProgress(harmonize)),
  };
}
