import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {Note} from 'tonal';
import {useTranslation} from '~/common/i18n';
import {colors, radii, space} from '~/common/theme';
import {useScrollLock} from '~/common/useScrollLock';
import {Fill} from '~/components/basics/Layout';
import {Slots} from '~/components/basics/Slots';
import {Caption, Symbols} from '~/components/basics/Text';
import {SIXTEENTH} from '~/music/limits';
import {spellLoneNote} from '~/music/theory/describe';
import {withAccidentalSigns} from '~/music/theory/pitch';
import {boxOf, PITCHES, RULER_HEIGHT, viewInside} from './geometry';
import {Notes} from './Notes';
import {useNoteEditing} from './useNoteEditing';
import {useRollCursor} from './useRollCursor';
import {useRollGestures} from './useRollGestures';
import {useRollScroll} from './useRollScroll';
import {useWheel} from './useWheel';
import {Windows} from './Windows';

function namePitches(key) {
  const name = pitch => Note.enharmonic(Note.fromMidi(pitch), spellLoneNote(key, pitch));
  return Object.fromEntries(PITCHES.map(pitch => [pitch, withAccidentalSigns(name(pitch))]));
}

const boxOfCell = ({pitch, beat}) => boxOf({pitch, startBeat: beat, durationBeats: SIXTEENTH});

// Takes {melody, bars, musicKey, tuneNumber, onChange(melody), onSound(pitch)}, and fills its parent.
export const PianoRoll = memo(function PianoRoll(props) {
  const {t} = useTranslation();
  const [frame, setFrame] = useState(null);
  // A page that another has covered measures zero on the web.
  const measure = ({nativeEvent: {layout}}) => layout.width > 0 && setFrame(layout);
  // Chromium would count a quick drag as a fling, and spend the next tap on stopping it.
  const {ref, lock} = useScrollLock();
  useEffect(() => lock(), [lock]);
  return (
    <Fill ref={ref}>
      <Frame testID="roll-frame" onLayout={measure}>
        {frame && <Roll {...props} frame={frame} />}
      </Frame>
      <Hint>{t('melody.hint')}</Hint>
    </Fill>
  );
});

function Roll(props) {
  const {bars, musicKey, frame} = props;
  const {tonic, mode, spellFlats} = musicKey;
  const pitchNames = useMemo(
    () => namePitches({tonic, mode, spellFlats}),
    [tonic, mode, spellFlats],
  );
  const view = viewInside(frame, bars);
  const scroll = useRollScroll(props, view);
  const editing = useNoteEditing(props);
  const gesture = useRollGestures(props, {view, scroll, editing});
  const cursor = useRollCursor(props, {view, scroll, editing, pitchNames});
  const surface = useRef(null);
  useWheel(surface, scroll.moveBy);

  const notes = (
    <>
      <Notes notes={editing.notes} draft={editing.draft} pitchNames={pitchNames} />
      {cursor.cell && <Cursor style={boxOfCell(cursor.cell)} />}
    </>
  );

  return (
    <Slots notes={notes}>
      <GestureDetector gesture={gesture}>
        <Fill ref={surface} testID="piano-roll" collapsable={false} {...cursor.viewProps}>
          <Windows x={scroll.x} y={scroll.y} {...view} {...{bars, tonic, mode, pitchNames}} />
        </Fill>
      </GestureDetector>
      {cursor.cell && <CursorStatus description={cursor.description} />}
    </Slots>
  );
}

function CursorStatus({description}) {
  const {t} = useTranslation();
  return (
    <Status>
      <Symbols aria-live="polite">{description}</Symbols>
      {Platform.OS === 'web' && <KeyboardHint>{t('melody.keyboardHint')}</KeyboardHint>}
    </Status>
  );
}

const Frame = styled.View`
  flex: 1;
  overflow: hidden;
  border-radius: ${radii.control}px;
  background-color: ${colors.field};
`;

const Cursor = styled.View`
  position: absolute;
  border: 3px solid ${colors.ink};
  border-radius: 6px;
`;

const Status = styled.View`
  position: absolute;
  right: 0;
  top: 0;
  flex-direction: row;
  align-items: center;
  gap: ${space.gap}px;
  max-width: 100%;
  min-height: ${RULER_HEIGHT}px;
  padding: 0 ${space.gap}px;
  background-color: ${colors.field};
  pointer-events: none;
`;

const KeyboardHint = styled(Caption).attrs({numberOfLines: 1})`
  flex-shrink: 1;
`;

const Hint = styled(Caption)`
  margin-top: ${space.tight}px;
  text-align: center;
`;
