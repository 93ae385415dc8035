// What a test that renders the whole app needs. Importing this file sets it up.
import {act, fireEvent, screen} from 'expo-router/testing-library';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// A device has no Buffer. Seeing Node's, this library would take Expo's TextDecoder for Node's too.
beforeAll(() => {
  const {Buffer} = globalThis;
  globalThis.Buffer = undefined;
  require('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
});

export const press = async name => {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
};
