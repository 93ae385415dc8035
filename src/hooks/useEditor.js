import {router} from 'expo-router';
import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useTranslation} from '~/common/i18n';
import {withProgress, withProgressAtFirst} from '~/common/progress';
import {showToast} from '~/common/toast';
import {useStableActions} from '~/common/useLatestCallback';
import {
  changeKey,
  duplicateChord,
  moveChord,
  placeChord,
  removeChord,
  resizeChord,
} from '~/music/editing/chordEdits';
import {reviseProject} from '~/music/editing/revise';
import {MAX_CHORDS} from '~/music/limits';
import {buildTimeline} from '~/music/timeline';
import {
  editProject,
  redo,
  renameProject,
  selectCanRedo,
  selectCanUndo,
  undo,
} from '~/redux/projects';
import {selectSettings} from '~/redux/settings';
import {openPage} from './navigation';
import {useAudition} from './useAudition';
import {useEditorKeys} from './useEditorKeys';
import {usePlayback} from './usePlayback';

export function useEditor(project) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {id, tonic, spellFlats, mode, chords, melody, tempo} = project;
  // The tempo is left out of what is drawn, so that a new one engraves nothing.
  const timeline = useMemo(
    () => buildTimeline({tonic, spellFlats, mode, chords, melody}),
    [tonic, spellFlats, mode, chords, melody],
  );
  const playback = usePlayback(useMemo(() => ({...timeline, tempo}), [timeline, tempo]));
  const audition = useAudition();

  // What lies over the page: null, or {name: 'palette' | 'duration' | 'setup' | 'rename', index?}.
  const [sheet, setSheet] = useState(null);
  const [spotlight, setSpotlight] = useState(null);

  const edit = (changes, options) => dispatch(editProject(id, changes, options));
  const editAt = (index, changes) => {
    edit(changes);
    setSheet(null);
    setSpotlight({index});
  };
  const open = (name, index) => withProgressAtFirst(name, setSheet)({name, index});
  const openAt = (name, index) => {
    open(name, index);
    // A new chord is chosen with the last one in sight.
    setSpotlight({index: Math.min(index, chords.length - 1)});
  };
  const ifRoom = action =>
    chords.length < MAX_CHORDS ? action() : showToast(t('editor.tooManyChords', {max: MAX_CHORDS}));
  // An undo can move or remove a chord while its tile or its menu is still on show.
  const byChordId = action => (chordId, value) => {
    const index = chords.findIndex(chord => chord.id === chordId);
    if (index >= 0) action(index, value);
  };

  const actions = useStableActions({
    openChord: byChordId(index => {
      audition(chords[index].voicedNotes);
      openAt('palette', index);
    }),
    addChord: () => ifRoom(() => openAt('palette', chords.length)),
    hearInPlace(chord) {
      const {index} = sheet;
      audition(reviseProject(project, placeChord(project, index, chord)).chords[index].voicedNotes);
    },
    place: chord => editAt(sheet.index, placeChord(project, sheet.index, chord)),
    duplicate: byChordId(index => ifRoom(() => editAt(index + 1, duplicateChord(project, index)))),
    remove: byChordId(index => edit(removeChord(project, index))),
    move: byChordId((from, places) => {
      const to = from + places;
      if (chords[to]) editAt(to, moveChord(project, from, to));
    }),
    askDuration: byChordId(index => openAt('duration', index)),
    resize: beats => editAt(sheet.index, resizeChord(project, sheet.index, beats)),
    clear: () => edit({chords: []}),
    changeKey: key => edit({...changeKey(project, key), keyChosen: true}),
    changeTempo: tempo => edit({tempo}, {merge: 'tempo'}),
    changeVoicing: voicing => edit({voicing}),
    undo: () => dispatch(undo(id)),
    redo: () => dispatch(redo(id)),
    openSetup: () => open('setup'),
    askName: withProgress(() => setSheet({name: 'rename'})),
    rename(name) {
      dispatch(renameProject(id, name));
      setSheet(null);
    },
    closeSheet: () => setSheet(null),
    openExport: () => openPage('/export', id),
    openMelody: withProgress(() => router.dismissTo({pathname: '/melody', params: {id}})),
  });

  useEditorKeys({...actions, togglePlay: playback.togglePlay}, sheet === null);

  return {
    timeline,
    playback,
    sheet,
    spotlight,
    actions,
    symbolStyle: useSelector(selectSettings).symbolStyle,
    canUndo: useSelector(state => selectCanUndo(state, id)),
    canRedo: useSelector(state => selectCanRedo(state, id)),
  };
}
