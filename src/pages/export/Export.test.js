import {act, fireEvent, renderRouter, screen} from 'expo-router/testing-library';
import {router} from 'expo-router';
import {Provider} from 'react-redux';
import '~/common/i18n';
import {SheetHost} from '~/components/basics/SheetHost';
import {flushSaves, selectSaveFailed} from '~/redux/autosave';
import {loadLibrary} from '~/redux/library';
import {editProject} from '~/redux/projects';
import {createAppStore} from '~/redux/store';
import {makeProject, storedLibrary} from '../../../tests/fixtures/projects';
import {memoryFiles} from '../../../tests/support/memoryFiles';
import {createMemoryStorage} from '../../../tests/support/memoryStorage';
import {readMidiBack} from '../../../tests/support/readExports';
import {Export} from './Export';

jest.mock(
  '~/services/files/files',
  () => require('../../../tests/support/memoryFiles').memoryFiles,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

async function openSheet() {
  const storage = createMemoryStorage(new Map(storedLibrary([makeProject()])));
  const store = createAppStore({storage});
  await store.dispatch(loadLibrary());
  renderRouter(
    {index: () => null, editor: () => null, export: Export},
    {
      wrapper: ({children}) => (
        <Provider store={store}>
          <SheetHost>{children}</SheetHost>
        </Provider>
      ),
    },
  );
  act(() => router.push('/editor?id=song'));
  act(() => router.push('/export?id=song'));
  await screen.findByLabelText('File name');
  return {storage, store};
}

// The export starts a frame after the tap.
const nextFrames = () => act(() => jest.advanceTimersByTimeAsync(50));

async function confirm() {
  fireEvent.press(screen.getByTestId('export-confirm'));
  await nextFrames();
}

beforeEach(() => {
  memoryFiles.shared = [];
});

test('a failed export says why, keeps what was typed, and can be tried again', async () => {
  await openSheet();
  fireEvent.changeText(screen.getByLabelText('File name'), 'Take 2');
  memoryFiles.failure = new Error('No space left on device');
  await confirm();
  expect(screen.getByText(/Couldn't export/)).toBeOnTheScreen();
  expect(screen.getByText('No space left on device')).toBeOnTheScreen();

  await confirm();
  expect(memoryFiles.shared).toMatchObject([{name: 'Take-2-C-major.mid', format: 'midi'}]);
  expect(screen).toHavePathname('/editor');
});

test('an edit that could not be saved is in the export', async () => {
  const {storage, store} = await openSheet();
  storage.isFull = true;
  await act(async () => {
    store.dispatch(editProject('song', {tempo: 133}));
    await store.dispatch(flushSaves());
  });
  expect(selectSaveFailed(store.getState())).toBe(true);

  await confirm();
  expect(readMidiBack(memoryFiles.shared[0].bytes).tempo).toBe(133);
});

test("a blank file name gives way to the project's", async () => {
  await openSheet();
  fireEvent.changeText(screen.getByLabelText('File name'), '  ');
  expect(screen.getByText('Exports as Song-C-major.mid')).toBeOnTheScreen();
});

test('closing while the share sheet is open goes back only once', async () => {
  await openSheet();
  fireEvent.press(screen.getByTestId('export-confirm'));
  fireEvent.press(screen.getByLabelText('Close'));
  await nextFrames();
  expect(memoryFiles.shared).toHaveLength(1);
  expect(screen).toHavePathname('/editor');
});
