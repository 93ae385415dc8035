import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Dial} from './Dial';

test('a screen reader steps the dial, and only TalkBack is given the steps as actions', () => {
  const onChange = jest.fn();
  render(<Dial label="Tension" value={95} marks={[]} describe={String} onChange={onChange} />, {
    wrapper: GestureHandlerRootView,
  });
  const dial = screen.getByRole('adjustable', {name: 'Tension'});
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(dial, 'accessibilityAction', {nativeEvent: {actionName}});
  }
  expect(onChange.mock.calls).toEqual([[100], [85]]);
  expect(dial.props.accessibilityActions).toEqual(
    Platform.OS === 'android' ? [{name: 'increment'}, {name: 'decrement'}] : undefined,
  );
});
