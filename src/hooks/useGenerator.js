import {router} from 'expo-router';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useTranslation} from '~/common/i18n';
import {withProgress} from '~/common/progress';
import {useStableActions} from '~/common/useLatestCallback';
import {buildTimeline} from '~/music/timeline';
import {
  changeInputs,
  generate,
  selectCandidateSet,
  selectInputs,
  selectIsStale,
  showNextCandidate,
} from '~/redux/generator';
import {createProject} from '~/redux/projects';
import {selectSettings} from '~/redux/settings';
import {useAudition} from './useAudition';
import {useInputsInAddress} from './useInputsInAddress';
import {usePlayback} from './usePlayback';

// A longer candidate takes long enough to draw that progress is shown.
const QUICK_CHORDS = 8;

export function useGenerator() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const inputs = useSelector(selectInputs);
  const set = useSelector(selectCandidateSet);
  const candidate = set?.candidates[set.cursor];
  useInputsInAddress();

  // A stale candidate keeps the key that it was made in, but takes the tempo on show.
  const {tempo} = inputs;
  const shown = useMemo(
    () => candidate && {...set.inputs, tempo, chords: candidate.chords},
    [candidate, set, tempo],
  );
  const timeline = useMemo(() => (shown ? buildTimeline(shown) : null), [shown]);
  const audition = useAudition();

  const showNext = () => dispatch(showNextCandidate());
  const openInEditor = withProgress(fields => {
    const name = t('generator.projectName');
    const id = dispatch(createProject({...fields, name, kind: 'progression'}));
    router.push({pathname: '/editor', params: {id}});
  });

  return {
    inputs,
    set,
    candidate,
    timeline,
    isStale: useSelector(selectIsStale),
    symbolStyle: useSelector(selectSettings).symbolStyle,
    playback: usePlayback(timeline, {restartOnChange: true}),
    ...useStableActions({
      changeInputs: changes => dispatch(changeInputs(changes)),
      generate: withProgress(() => dispatch(generate())),
      regenerate: candidate?.chords.length > QUICK_CHORDS ? withProgress(showNext) : showNext,
      hearChord: index => audition(candidate.chords[index].voicedNotes),
      keep: () => openInEditor(shown),
      buildByHand: () => openInEditor(inputs),
    }),
  };
}
