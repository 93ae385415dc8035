import {useMemo, useState} from 'react';
import {Platform} from 'react-native';
import {useTranslation} from '~/common/i18n';
import {useAnnouncement} from '~/common/useAnnouncement';
import {useKeyDown} from '~/common/useKeyDown';
import {noteAt} from '~/music/editing/melodyEdits';
import {BEATS_PER_BAR, clamp, MELODY_PITCH_RANGE, SIXTEENTH} from '~/music/limits';
import {scrollToShow} from './geometry';

const KEYS = {
  Enter: 'activate',
  ' ': 'activate',
  ArrowUp: 'higher',
  ArrowDown: 'lower',
  ArrowLeft: 'earlier',
  ArrowRight: 'later',
};
const SHIFTED_KEYS = {ArrowLeft: 'shorter', ArrowRight: 'longer'};
const COMMAND_NAMES = [...new Set([...Object.values(KEYS), ...Object.values(SHIFTED_KEYS)])];
// A device hears keys by taking the focus, so Tab could never rest on the roll or pass it.
const HAS_KEYS = Platform.OS === 'web';

// A cell to move about by keyboard, or by a screen reader's actions. `cell` is null until used.
export function useRollCursor({melody, bars}, {view, scroll, editing, pitchNames}) {
  const {t} = useTranslation();
  const [place, setPlace] = useState(null);
  const [isFocused, setFocused] = useState(false);

  const inGrid = ({pitch, beat}) => ({
    pitch: clamp(pitch, MELODY_PITCH_RANGE),
    beat: clamp(beat, {min: 0, max: bars * BEATS_PER_BAR - SIXTEENTH}),
  });
  const cell = inGrid(place ?? {pitch: melody[0]?.pitch ?? 60, beat: melody[0]?.startBeat ?? 0});
  const note = noteAt(melody, cell);

  function move(semitones, beats) {
    const next = inGrid({pitch: cell.pitch + semitones, beat: cell.beat + beats});
    setPlace(next);
    scroll.moveTo(scrollToShow(next, scroll.position(), view));
  }

  function stretch(beats) {
    if (!note) return;
    move(0, note.startBeat - cell.beat);
    editing.setLength(note, note.durationBeats + beats);
  }

  const commands = {
    activate() {
      move(0, 0);
      editing.toggle(cell);
    },
    higher: () => move(1, 0),
    lower: () => move(-1, 0),
    earlier: () => move(0, -SIXTEENTH),
    later: () => move(0, SIXTEENTH),
    longer: () => stretch(SIXTEENTH),
    shorter: () => stretch(-SIXTEENTH),
  };

  useKeyDown(({key, shiftKey, altKey, metaKey}) => {
    const name = !altKey && !metaKey && (shiftKey ? SHIFTED_KEYS : KEYS)[key];
    if (name) commands[name]();
    return Boolean(name);
  }, isFocused && HAS_KEYS);

  function describe() {
    const where = t('melody.place', {
      pitch: pitchNames[cell.pitch],
      bar: Math.floor(cell.beat / BEATS_PER_BAR) + 1,
      beat: (cell.beat % BEATS_PER_BAR) + 1,
    });
    return t(note ? 'melody.placeNote' : 'melody.placeEmpty', {
      place: where,
      beats: note?.durationBeats,
    });
  }
  const description = place && describe();
  useAnnouncement(description);
  const actions = useMemo(
    () => COMMAND_NAMES.map(name => ({name, label: t(`melody.commands.${name}`)})),
    [t],
  );

  return {
    cell: place && cell,
    description,
    viewProps: {
      accessible: true,
      tabIndex: 0,
      role: 'application',
      'aria-label': place ? `${t('melody.roll')}, ${description}` : t('melody.roll'),
      accessibilityActions: actions,
      onAccessibilityAction: event => commands[event.nativeEvent.actionName](),
      // VoiceOver's double tap is no action. Unheard, it would touch the middle of the grid.
      onAccessibilityTap: commands.activate,
      onFocus: () => setFocused(true),
      onBlur() {
        setFocused(false);
        setPlace(null);
      },
    },
  };
}
