import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import '~/common/i18n';
import {useKeyDown} from '~/common/useKeyDown';
import {PianoRoll} from './PianoRoll';

jest.mock('~/common/useKeyDown');

const C_MAJOR = {tonic: 0, mode: 'ionian', spellFlats: false};
// At this size the roll opens with C4 as its lowest row.
const FRAME = {width: 700, height: 428};
const E_AT_START = {x: 58, y: 228};

let melody;
const onSound = jest.fn();

function Tune() {
  const [notes, setNotes] = useState([]);
  const change = next => setNotes((melody = next));
  return (
    <PianoRoll melody={notes} bars={4} musicKey={C_MAJOR} onChange={change} onSound={onSound} />
  );
}

beforeEach(() => {
  melody = [];
  render(<Tune />, {wrapper: GestureHandlerRootView});
  fireEvent(screen.getByTestId('roll-frame'), 'layout', {nativeEvent: {layout: FRAME}});
});

test('a drag from an empty cell scrolls, and a drag on a note sets its length', async () => {
  const dragRight = () =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('roll-drag'), [
        {state: State.BEGAN, ...E_AT_START},
        {state: State.ACTIVE, ...E_AT_START, x: 70},
        {state: State.ACTIVE, ...E_AT_START, x: 200},
        {state: State.END, ...E_AT_START, x: 200, velocityX: 0, velocityY: 0},
      ]),
    );
  await dragRight();
  expect(melody).toEqual([]);

  await act(async () => {
    fireGestureHandler(getByGestureTestId('roll-tap'), [E_AT_START]);
  });
  await act(async () => {});
  expect(onSound).toHaveBeenCalledWith(64);
  await dragRight();
  expect(melody).toMatchObject([{pitch: 64, startBeat: 0, durationBeats: 2}]);
});

test("a screen reader's actions draw a note and describe it", () => {
  for (const actionName of ['higher', 'later', 'activate', 'shorter']) {
    fireEvent(screen.getByTestId('piano-roll'), 'accessibilityAction', {nativeEvent: {actionName}});
  }
  expect(melody).toMatchObject([{pitch: 61, startBeat: 0.25, durationBeats: 0.75}]);
  expect(screen.getByLabelText(/D♭4, bar 1, beat 1.25: note, length 0.75/)).toBeTruthy();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^D♭4, bar 1, beat 1.25: note, length 0.75/),
  );
});

test("VoiceOver's double tap draws at the cursor", () => {
  const roll = screen.getByTestId('piano-roll');
  fireEvent(roll, 'accessibilityAction', {nativeEvent: {actionName: 'higher'}});
  fireEvent(roll, 'accessibilityTap');
  expect(melody).toMatchObject([{pitch: 61, startBeat: 0}]);
});

test('on a device, focusing the roll asks for no keys, which would take the focus away', () => {
  fireEvent(screen.getByTestId('piano-roll'), 'focus');
  expect(useKeyDown).toHaveBeenLastCalledWith(expect.any(Function), false);
});
