// What a test that renders the whole app needs. Importing this file sets it up.
import {act, fireEvent, screen, within} from 'expo-router/testing-library';
import {Dimensions, View} from 'react-native';
import {MenuProvider} from 'react-native-popup-menu';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// The presets' own screen has text of twice the size.
const TABLET = {width: 820, height: 1180, scale: 2, fontScale: 1};
Dimensions.set({window: TABLET, screen: TABLET});

// A device has no Buffer. Seeing Node's, this library would take Expo's TextDecoder for Node's too.
beforeAll(() => {
  const {Buffer} = globalThis;
  globalThis.Buffer = undefined;
  require('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
});

export const tileSymbols = () =>
  screen.getAllByTestId('chord-tile').map(tile => within(tile).getAllByText(/./)[0].props.children);

export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

export const press = async name => {
  const button = await screen.findByRole('button', {name});
  await act(async () => void fireEvent.press(button));
  // A slow action starts a frame after its tap.
  await wait(50);
};

// Jest measures nothing, and the library places a menu by three measurements.
export async function openMenu(name) {
  const layOut = (view, width, height) =>
    fireEvent(view, 'layout', {nativeEvent: {layout: {x: 0, y: 0, width, height}}});
  const provider = screen.UNSAFE_getByType(MenuProvider);
  layOut(provider.children[0], TABLET.width, TABLET.height);
  View.prototype.measure.mockImplementation(tell => tell(0, 0, 44, 44, 100, 100));
  await press(name);
  layOut(provider.find(view => view.props.layouts).children[0], 220, 232);
  await wait(50);
}
