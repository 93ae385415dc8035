import {memo, useCallback, useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import styled from 'styled-components/native';
import {useScrollLock} from '~/common/useScrollLock';
import {Caption, Strong, Title} from '../basics/Text';
import {DialFace} from './DialFace';
import {DIAL_SIZE, limit} from './geometry';
import {useDialGesture} from './useDialGesture';

const KEY_STEPS = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
  End: 100,
  Home: -100,
};
const SCREEN_READER_STEPS = {increment: 10, decrement: -10};
// TalkBack needs these listed. VoiceOver adjusts without them, and would read out their bare names.
const ACTIONS = Platform.select({android: Object.keys(SCREEN_READER_STEPS).map(name => ({name}))});

// A value from 0 to 100. `describe(value)` says what it means; `onChange` comes on release.
export const Dial = memo(function Dial({label, value, marks, describe, onChange}) {
  const position = useSharedValue(value);
  const [turningTo, setTurningTo] = useState(null);
  useEffect(() => position.set(withTiming(value, {duration: 100})), [position, value]);

  const release = useCallback(
    next => {
      onChange(next);
      setTurningTo(null);
    },
    [onChange],
  );
  const gesture = useDialGesture(position, setTurningTo, release);

  // Otherwise Chromium treats a quick drag as a fling, and swallows the next tap to stop it.
  const {ref, lock} = useScrollLock();
  useEffect(() => lock(), [lock]);

  const stepByKey = event => {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    onChange(limit(value + KEY_STEPS[event.key]));
  };
  const shown = turningTo ?? value;

  return (
    <Frame>
      <GestureDetector gesture={gesture}>
        <Knob
          ref={ref}
          accessible
          collapsable={false}
          tabIndex={0}
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={shown}
          aria-valuetext={`${shown}, ${describe(shown)}`}
          // `role="slider"` gives VoiceOver no way to adjust.
          accessibilityRole="adjustable"
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            onChange(limit(value + SCREEN_READER_STEPS[nativeEvent.actionName]))
          }
          onKeyDown={stepByKey}>
          <DialFace position={position} marks={marks} />
          <Title maxFontSizeMultiplier={1.4}>{shown}</Title>
        </Knob>
      </GestureDetector>
      <Name>{label}</Name>
      <Meaning>{describe(shown)}</Meaning>
    </Frame>
  );
});

const Frame = styled.View`
  flex: 1;
  align-items: center;
`;

const Knob = styled.View`
  align-items: center;
  justify-content: center;
  width: ${DIAL_SIZE}px;
  height: ${DIAL_SIZE}px;
  border-radius: ${DIAL_SIZE}px;
  outline-offset: -8px;
`;

const Name = styled(Strong)`
  margin-top: -6px;
`;

const Meaning = styled(Caption)`
  min-height: 32px;
  margin-top: 2px;
  text-align: center;
`;
