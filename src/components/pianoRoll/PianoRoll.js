import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import styled from 'styled-components/native';
import {Note} from 'tonal';
import {useTranslation} from '~/common/i18n';
import {colors, radii, space} from '~/common/theme';
import {useScrollLock} from '~/common/useScrollLock';
import {Fill} from '~/components/basics/Layout';
import {Caption, Symbols} from '~/components/basics/Text';
import {SIXTEENTH} from '~/music/limits';
import {spellLoneNote} from '~/music/theory/describe';
import {withAccidentalSigns} from '~/music/theory/pitch';
import {BarNumbers, Keys} from './Edges';
import {
  BAR_WIDTH,
  boxOf,
  KEYS_WIDTH,
  OCTAVE_HEIGHT,
  PITCHES,
  RULER_HEIGHT,
  viewInside,
} from './geometry';
import {Grid} from './Grid';
import {Notes} from './Notes';
import {useNoteEditing} from './useNoteEditing';
import {useRollCursor} from './useRollCursor';
import {useRollGestures} from './useRollGestures';
import {useRollScroll} from './useRollScroll';
import {useWheel} from './useWheel';

function namePitches(key) {
  const name = pitch => Note.enharmonic(Note.fromMidi(pitch), spellLoneNote(key, pitch));
  return Object.fromEntries(PITCHES.map(pitch => [pitch, withAccidentalSigns(name(pitch))]));
}

function shift(x, y) {
  'worklet';
  return {transform: [{translateX: -x}, {translateY: -y}]};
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

  const {x, y} = scroll;
  const across = useAnimatedStyle(() => shift(x.get(), 0));
  const down = useAnimatedStyle(() => shift(0, y.get()));
  const both = useAnimatedStyle(() => shift(x.get(), y.get()));
  const repeating = useAnimatedStyle(() => shift(x.get() % BAR_WIDTH, y.get() % OCTAVE_HEIGHT));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <Fill ref={surface} testID="piano-roll" collapsable={false} {...cursor.viewProps}>
          <Window style={{left: KEYS_WIDTH, width: view.width, height: RULER_HEIGHT}}>
            <Layer style={across}>
              <BarNumbers bars={bars} />
            </Layer>
          </Window>
          <Window style={{top: RULER_HEIGHT, width: KEYS_WIDTH, height: view.height}}>
            <Layer style={down}>
              <Keys pitchNames={pitchNames} />
            </Layer>
          </Window>
          <GridWindow style={view}>
            <Layer style={repeating}>
              <Grid viewWidth={view.width} viewHeight={view.height} tonic={tonic} mode={mode} />
            </Layer>
            <Layer style={both}>
              <Notes notes={editing.notes} draft={editing.draft} pitchNames={pitchNames} />
              {cursor.cell && <Cursor style={boxOfCell(cursor.cell)} />}
            </Layer>
          </GridWindow>
        </Fill>
      </GestureDetector>
      {cursor.cell && <CursorStatus description={cursor.description} />}
    </>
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

// Touches go to the surface, whose children may come and go under the finger.
const Window = styled.View.attrs({'aria-hidden': true})`
  position: absolute;
  overflow: hidden;
  pointer-events: none;
`;

const GridWindow = styled(Window)`
  left: ${KEYS_WIDTH}px;
  top: ${RULER_HEIGHT}px;
  background-color: ${colors.page};
`;

const Layer = styled(Animated.View)`
  position: absolute;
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
