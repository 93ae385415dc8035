// The device side, against a fake that is as strict as react-native-audio-api's source.
import {SAMPLES} from '~/assets/samples/samples';
import {SOUNDS} from './sounds';

const param = () => ({
  value: 1,
  setValueAtTime: jest.fn(),
  linearRampToValueAtTime: jest.fn(),
  setTargetAtTime: jest.fn(),
  cancelScheduledValues: jest.fn(),
});

class FakeNode {
  output = null;
  connect = node => (this.output = node);
  disconnect = () => (this.output = null);
}

class FakeSource extends FakeNode {
  playbackRate = param();
  loop = false;
  loopStart = 0;
  loopEnd = 0;
  buffer = null;
  onEnded = null;
  startTime = null;
  stopTime = Infinity;
  start = time => (this.startTime = time);
  stop = time => {
    if (this.startTime === null) throw new Error('Cannot call stop without calling start first');
    this.stopTime = time;
  };
}

class FakeContext {
  state = 'suspended';
  currentTime = 0;
  destination = {};
  sources = [];
  constructor({sampleRate}) {
    this.sampleRate = sampleRate;
    contexts.push(this);
  }
  createGain = () => Object.seal(Object.assign(new FakeNode(), {gain: param()}));
  // Sealed, so that a browser's name such as `onended` throws.
  createBufferSource = () => this.sources[this.sources.push(Object.seal(new FakeSource())) - 1];
  resume = async () => {
    await library.driverStarts();
    this.state = 'running';
  };
  suspend = async () => void (await null, (this.state = 'suspended'));
  close = async () => void (this.state = 'closed');
  // Only a source that the output still pulls on can end.
  runTo(time) {
    this.currentTime = time;
    for (const source of this.sources) {
      const isPulled = source.output?.output?.output === this.destination;
      if (isPulled && Math.max(source.startTime, source.stopTime) < time) source.onEnded();
    }
  }
}

let contexts, library, player, hasNativeModule, changeAppState;

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  contexts = [];
  hasNativeModule = true;
  library = {
    imported: jest.fn(),
    driverStarts: jest.fn(),
    AudioContext: FakeContext,
    AudioManager: {setAudioSessionOptions: jest.fn(), addSystemEventListener: jest.fn()},
    decodeAudioData: jest.fn(async (asset, sampleRate) => ({duration: 3, sampleRate})),
  };
  jest.doMock('react-native-audio-api', () => (library.imported(), library));
  jest.doMock('react-native', () => ({
    TurboModuleRegistry: {get: name => (name === 'AudioAPIModule' && hasNativeModule ? {} : null)},
    AppState: {addEventListener: (_, listener) => (changeAppState = listener)},
  }));
  ({player} = require('./player'));
});

afterEach(() => jest.useRealTimers());

test('without the native module, output fails and the library is never imported', async () => {
  hasNativeModule = false;
  await player.preload();
  await expect(player.prepare('piano')).rejects.toThrow('development or release build');
  expect(() => player.play([60], 1, 'piano')).toThrow();
  expect(library.imported).not.toHaveBeenCalled();
});

test('preload decodes every bundled sample once, and opens no output', async () => {
  await Promise.all([player.preload(), player.preload()]);
  expect(library.decodeAudioData).toHaveBeenCalledTimes(Object.values(SAMPLES).flat().length);
  expect(contexts).toEqual([]);
});

test('a note loops the nearest sample, decoded at the rate of the output', async () => {
  await player.prepare('pad');
  player.play([40, 92], 24, 'pad', 2);
  const [{sources, sampleRate}] = contexts;
  const [low, high] = [SAMPLES.pad[0], SAMPLES.pad.at(-1)];
  expect(sources).toMatchObject([
    {loopEnd: 3, startTime: 2, buffer: {sampleRate}},
    {loopEnd: 3, startTime: 2, buffer: {sampleRate}},
  ]);
  const loopFrames = sources.map(({loopStart}) => Math.floor(loopStart * sampleRate));
  expect(loopFrames).toEqual([low.loopFrame, high.loopFrame]);
  expect(sources[0].playbackRate.value).toBeCloseTo(2 ** ((40 - low.pitch) / 12));
  expect(sources[0].stopTime).toBeGreaterThan(26);
});

test.each(SOUNDS)(
  'a %s note plays its attack, and loops well before its sample ends',
  async sound => {
    await player.prepare(sound);
    player.play(
      Array.from({length: 61}, (_, step) => 36 + step),
      24,
      sound,
      1,
    );
    const [context] = contexts;
    for (let time = 0; time < 6; time += 0.05) {
      context.runTo(time);
      jest.advanceTimersByTime(50);
      for (const {loop, loopStart, loopEnd, startTime, playbackRate} of context.sources) {
        const position = (time - startTime) * playbackRate.value;
        if (position < loopStart) expect(loop).toBe(false);
        if (position > loopEnd - 0.5) expect(loop).toBe(true);
      }
    }
  },
);

test('pulling out headphones interrupts, and plugging them in does not', async () => {
  const heard = jest.fn();
  require('./interruptions').watchInterruptions(heard);
  await player.prepare('piano');
  const [[name, tell]] = library.AudioManager.addSystemEventListener.mock.calls;
  tell({reason: 'NewDeviceAvailable'});
  tell({reason: 'OldDeviceUnavailable'});
  expect([name, heard.mock.calls.length]).toEqual(['routeChange', 1]);
});

test('a resting output that will not wake is replaced within the same tap', async () => {
  await player.prepare('piano');
  changeAppState('background');
  library.driverStarts.mockRejectedValueOnce(new Error('Failed to resume audio context.'));
  await player.prepare('piano');
  expect(contexts.map(({state}) => state)).toEqual(['closed', 'running']);
});

test('the silent switch does not mute it', async () => {
  await player.prepare('piano');
  expect(library.AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({iosCategory: 'playback'}),
  );
});

test('played and cancelled notes let go of their samples, handlers and connections', async () => {
  await player.prepare('piano');
  player.play([48, 64, 67], 1, 'piano');
  player.play([50, 65, 69], 1, 'piano', 1).stop();
  contexts[0].runTo(2);
  expect(contexts[0].sources).toMatchObject(
    Array(6).fill({buffer: null, onEnded: null, output: null}),
  );
});

test('samples that failed to load are tried again', async () => {
  library.decodeAudioData.mockRejectedValueOnce(new Error('Failed to decode audio data.'));
  await expect(player.prepare('piano')).rejects.toThrow('decode');
  await player.prepare('piano');
  player.play([60], 1, 'piano');
  expect(contexts[0].sources).toHaveLength(1);
});

test.each([
  ['refuses', () => Promise.reject(new Error('Failed to resume audio context.'))],
  ['never answers', () => new Promise(() => {})],
])('an output that %s is replaced at the next try', async (_, driver) => {
  library.driverStarts.mockImplementationOnce(driver);
  const failed = expect(player.prepare('piano')).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(5000);
  await failed;
  await player.prepare('piano');
  expect(contexts.map(({state}) => state)).toEqual(['closed', 'running']);
});

test('the output stays open through a long rest, and is suspended when idle', async () => {
  await player.prepare('piano');
  for (let second = 0; second < 100; second++) {
    player.now();
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(contexts[0].state).toBe('running');
  await jest.advanceTimersByTimeAsync(60000);
  expect([contexts[0].state, jest.getTimerCount()]).toEqual(['suspended', 0]);
});

test('in the background, notes fade and the output is suspended without a timer', async () => {
  await player.prepare('pad');
  player.play([60], 24, 'pad');
  const [context] = contexts;
  context.runTo(1);
  changeAppState('background');
  expect(context.state).toBe('running');
  context.runTo(3);
  await jest.advanceTimersByTimeAsync(0);
  expect(context.state).toBe('suspended');
});

test('a tap while the output is being suspended still wakes it', async () => {
  await player.prepare('piano');
  expect([player.isReady('piano'), player.isReady('pad')]).toEqual([true, false]);
  changeAppState('background');
  expect(player.isReady('piano')).toBe(false);
  await player.prepare('piano');
  await jest.advanceTimersByTimeAsync(0);
  expect(contexts[0].state).toBe('running');
});
