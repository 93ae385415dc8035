import {renderHook} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {keyboard} from '../../tests/support/keyEventModule';
import {useKeyDown} from './useKeyDown';

function listen({takes = false, enabled = true} = {}) {
  const events = [];
  const onKey = event => {
    events.push(event);
    return takes;
  };
  const hook = renderHook(isOn => useKeyDown(onKey, isOn), {initialProps: enabled});
  return {...hook, events, keys: () => events.map(event => event.key)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.restoreAllMocks();
});

test('keys and modifiers are named as in a browser', () => {
  const {events, keys} = listen();
  keyboard.press('z', {ctrlKey: true, shiftKey: true, repeat: true});
  expect(events).toEqual([
    {key: 'z', ctrlKey: true, metaKey: false, shiftKey: true, altKey: false, repeat: true},
  ]);
  keyboard.press('z', {shiftKey: true});
  for (const name of ['space', 'escape', 'unmapped']) keyboard.press(name);
  expect(keys().slice(1)).toEqual(['Z', ' ', 'Escape', 'Unidentified']);
});

test.each(['ctrlKey', 'metaKey'])('with %s, Z is Z on German and Dvorak keyboards', modifier => {
  const {keys} = listen();
  for (const place of ['y', 'slash']) keyboard.press('z', {place, [modifier]: true});
  expect(keys()).toEqual(['z', 'z']);
});

test('listeners come and go without deafening one another, or leaving a view behind', () => {
  const page = listen();
  const menu = listen();
  keyboard.press('escape');
  expect(keyboard.viewCount()).toBe(1);
  menu.unmount();
  keyboard.press('space');
  expect(menu.keys()).toEqual(['Escape']);
  expect(page.keys()).toEqual(['Escape', ' ']);

  page.rerender(false);
  keyboard.press('space');
  expect(page.keys()).toHaveLength(2);
  expect(keyboard.viewCount()).toBe(0);
});

test('a text field keeps the keys until it is left', () => {
  const page = listen();
  keyboard.focusField();
  const menu = listen();
  jest.advanceTimersByTime(5000);
  keyboard.press('space');
  expect(keyboard.isInField()).toBe(true);

  keyboard.blurField();
  jest.advanceTimersByTime(250);
  keyboard.press('z');
  expect([page.keys(), menu.keys()]).toEqual([['z'], ['z']]);
});

test('Back is held off only just after an Escape that was taken', () => {
  const remove = jest.fn();
  const guard = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({remove});
  listen();
  keyboard.press('escape');
  listen({takes: true});
  keyboard.press('space');
  expect(guard).not.toHaveBeenCalled();

  keyboard.press('escape');
  const [[, onBack]] = guard.mock.calls;
  expect(onBack()).toBe(true);
  jest.advanceTimersByTime(500);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('in Expo Go, which lacks the module, nothing is heard and nothing fails', () => {
  jest.replaceProperty(globalThis.expo, 'modules', {});
  jest.isolateModules(() => {
    const stop = require('./hardwareKeys').hearKeys(() => true);
    expect(keyboard.viewCount()).toBe(0);
    stop();
  });
});
