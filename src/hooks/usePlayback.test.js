import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {showToast} from '~/common/toast';
import {changeSettings} from '~/redux/settings';
import {createAppStore} from '~/redux/store';
import {reportOutputWorking} from '~/services/audio/outputNotice';
import {interrupt} from '~/services/audio/interruptions';
import {player} from '~/services/audio/player';
import {playableTimeline} from '../../tests/support/recordingPlayer';
import {useAudition} from './useAudition';
import {usePlayback} from './usePlayback';

let mockIsFocused;
jest.mock('expo-router', () => ({
  useFocusEffect(effect) {
    const isFocused = mockIsFocused;
    require('react').useEffect(() => (isFocused ? effect() : undefined), [effect, isFocused]);
  },
}));
jest.mock('~/common/toast');
jest.mock('~/services/audio/player', () => ({
  player: require('../../tests/support/recordingPlayer').createRecordingPlayer(),
}));

const [A, B, C, D] = [57, 59, 60, 62].map(root => [root, root + 7]);
const bars = (...chords) => playableTimeline(chords.map(notes => [notes, 4]));
const wait = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const begun = () => player.heard().filter(({start}) => start <= Date.now() / 1000);
const heardNotes = () => begun().map(({notes}) => notes);
const isSilent = () => player.heard().every(({end}) => end <= Date.now() / 1000);

function mount(timeline, options) {
  const store = createAppStore();
  const wrapper = ({children}) => <Provider store={store}>{children}</Provider>;
  const useBoth = jest.fn(shown => ({...usePlayback(shown, options), audition: useAudition()}));
  const hook = renderHook(useBoth, {wrapper, initialProps: timeline});
  const press = (name, ...args) => act(async () => hook.result.current[name](...args));
  return {...hook, store, press, renders: useBoth.mock.calls};
}

async function playing(timeline, options) {
  const hook = mount(timeline, options);
  await hook.press('togglePlay');
  await wait(1);
  return hook;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  Object.assign(player, {calls: [], failure: null});
  mockIsFocused = true;
  reportOutputWorking();
});

afterEach(() => jest.useRealTimers());

test('follows the chords to the end, rendering once for each, with stable callbacks', async () => {
  const {result, renders} = await playing(bars(A, B));
  const {soundingIndex, isPlaying, ...controls} = result.current;
  expect([isPlaying, soundingIndex]).toEqual([true, 0]);
  const rendersBefore = renders.length;
  for (let step = 0; step < 20; step++) await wait(0.1);
  expect([result.current.soundingIndex, renders.length]).toEqual([1, rendersBefore + 1]);
  await wait(2);
  expect(result.current).toEqual({...controls, isPlaying: false, soundingIndex: null});
  expect(heardNotes()).toEqual([A, B]);
});

test('follows a new order, the loop and the metronome', async () => {
  const {press, rerender} = await playing(bars(A, B, C));
  rerender(bars(A, C, B));
  await press('toggleLoop');
  await wait(6);
  expect(heardNotes()).toEqual([A, C, B, A]);
  await press('toggleMetronome');
  await wait(0.5);
  expect(begun().at(-1).sound).toBe('click');
});

test('restartOnChange plays a new timeline from its top, but not for a toggle', async () => {
  const {press, rerender} = await playing(bars(A, B), {restartOnChange: true});
  await press('toggleLoop');
  await wait(1.5);
  rerender(bars(C, D));
  await wait(0.2);
  expect(heardNotes()).toEqual([A, B, C]);
  expect(begun()[1].end).toBeLessThan(begun()[2].start);
});

test.each([
  ['Stop', hook => hook.press('togglePlay')],
  ['an emptied timeline', hook => hook.rerender(bars())],
  ['no timeline', hook => hook.rerender(null)],
  [
    'leaving the page',
    (hook, timeline) => {
      mockIsFocused = false;
      hook.rerender(timeline);
    },
  ],
  ['the background', () => act(() => AppState.addEventListener.mock.calls.at(-1)[1]('background'))],
  ['pulling out headphones', () => act(interrupt)],
])('%s stops it', async (_, disturb) => {
  const timeline = bars(A, B);
  const hook = await playing(timeline);
  await disturb(hook, timeline);
  expect([hook.result.current.isPlaying, isSilent()]).toEqual([false, true]);
  await wait(3);
  expect(heardNotes()).toEqual([A]);
});

test('a stop while the output is still waking wins', async () => {
  const {result} = mount(bars(A));
  act(() => {
    result.current.togglePlay();
    result.current.togglePlay();
  });
  await wait(1);
  expect([result.current.isPlaying, player.calls]).toEqual([false, []]);
});

test('an audition sounds within the tap when the output is awake', () => {
  mount(null).result.current.audition(C);
  expect(heardNotes()).toEqual([C]);
});

test('an audition releases the one before, and leaves playback alone', async () => {
  const {press, result} = await playing(bars(A));
  await press('audition', C);
  await wait(0.25);
  await press('audition', D);
  const [chord, first, second] = player.heard();
  expect(first.end).toBe(second.start);
  expect(chord.end - chord.start).toBeCloseTo(2);
  expect(result.current.isPlaying).toBe(true);
});

test('both use the sound in Settings, unless an audition names one', async () => {
  const {press, store} = await playing(bars(A, B));
  await act(() => store.dispatch(changeSettings({sound: 'pad'})));
  await wait(1.5);
  await press('audition', C);
  await wait(0.1);
  await press('audition', D, 'electricPiano');
  expect(begun().map(({sound}) => sound)).toEqual(['piano', 'pad', 'pad', 'electricPiano']);
});

test('failed output shows one toast, and another only after it has worked again', async () => {
  const {press, result} = mount(bars(A));
  player.failure = new Error('No device');
  for (const name of ['audition', 'audition', 'togglePlay', 'togglePlay']) await press(name, A);
  expect(showToast.mock.calls).toEqual([['Couldn’t play sound', expect.any(String)]]);
  expect(result.current.isPlaying).toBe(false);

  player.failure = null;
  await press('togglePlay');
  await wait(0.5);
  player.failure = new Error('Unplugged');
  await wait(0.1);
  expect(showToast).toHaveBeenCalledTimes(2);
  expect(result.current.isPlaying).toBe(false);
});

test('an audio clock that stands still counts as failed output', async () => {
  const {result} = await playing(bars(A, B));
  const frozen = jest.spyOn(player, 'now').mockReturnValue(player.now());
  await wait(2.5);
  frozen.mockRestore();
  expect(showToast).toHaveBeenCalledTimes(1);
  expect(result.current.isPlaying).toBe(false);
});
