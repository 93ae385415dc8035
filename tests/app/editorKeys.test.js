import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, renderRouter, screen} from 'expo-router/testing-library';
import {Platform} from 'react-native';
import {player} from '~/services/audio/player';
import {makeProject, storedLibrary} from '../fixtures/projects';
import {keyboard} from '../support/keyEventModule';
import {openMenu, press, wait} from './wholeApp';

jest.mock('~/services/audio/player', () => ({
  player: require('../support/recordingPlayer').createRecordingPlayer(),
}));

const COMMAND = Platform.OS === 'ios' ? {metaKey: true} : {ctrlKey: true};

async function type(name, held) {
  await act(async () => keyboard.press(name, held));
  await wait(50);
}

const tileCount = () => screen.queryAllByTestId('chord-tile').length;
const isPlaying = () => screen.queryByRole('button', {name: 'Stop'}) !== null;

beforeAll(() => AsyncStorage.multiSet(storedLibrary([makeProject()])));
beforeEach(async () => {
  renderRouter('./app', {initialUrl: '/editor?id=song'});
  await screen.findByTestId('chord-lane');
});

test('Space plays and stops, once however long it is held', async () => {
  await type('space');
  await type('space', {repeat: true});
  await wait(500);
  expect(isPlaying()).toBe(true);
  expect(player.heard()[0].notes).toEqual(makeProject().chords[0].voicedNotes);
  await type('space');
  expect(isPlaying()).toBe(false);
});

test('the usual keys undo and redo, also after the tempo was typed', async () => {
  await press('Clear');
  await type('z');
  expect(tileCount()).toBe(0);
  await type('z', COMMAND);
  expect(tileCount()).toBe(4);
  await type('z', {...COMMAND, shiftKey: true});
  expect(tileCount()).toBe(0);

  keyboard.focusField();
  await wait(1000);
  keyboard.blurField();
  await wait(250);
  await type('z', COMMAND);
  expect(tileCount()).toBe(4);
  await type('y', {ctrlKey: true});
  expect(tileCount()).toBe(0);
  await type('z', COMMAND);
});

test('Space is silent under a sheet, and plays again when it closes', async () => {
  await press('Add chord');
  await type('space');
  await press('Close');
  expect(isPlaying()).toBe(false);
  await type('space');
  expect(isPlaying()).toBe(true);
});

test("Escape closes a chord's menu, and the Editor still hears Space", async () => {
  await openMenu('Options for C');
  expect(screen.getByText('Duplicate')).toBeOnTheScreen();
  await type('escape');
  await wait(1000);
  expect(screen.queryByText('Duplicate')).toBeNull();
  await type('space');
  expect(isPlaying()).toBe(true);
});
