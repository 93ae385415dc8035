import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {clearOldFiles, pickFile, shareFile} from './files';

// The file system is Expo's own in-memory mock, under the library's real path handling.
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const HOUR = 60 * 60 * 1000;
const BYTES = Uint8Array.of(77, 84, 104, 100);

const wait = ms => jest.setSystemTime(Date.now() + ms);
const filesIn = folder =>
  folder.list().flatMap(entry => (entry instanceof Directory ? filesIn(entry) : entry));

async function share(fields) {
  await shareFile({name: 'Song-C-major.mid', bytes: BYTES, format: 'midi', ...fields});
  return new File(shareAsync.mock.lastCall[0]);
}

function offer(details) {
  const file = new File(Paths.document, 'tune.mid');
  file.write(BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{uri: file.uri, name: 'tune.mid', size: BYTES.length, ...details}],
  });
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2026-03-01')});
  getDocumentAsync.mockReset();
  shareAsync.mockReset();
  [...Paths.cache.list(), ...Paths.document.list()].forEach(entry => entry.delete());
});

describe('shareFile', () => {
  test.each([
    ['midi', 'audio/midi', 'public.midi-audio'],
    ['musicxml', 'application/vnd.recordare.musicxml+xml', 'com.recordare.musicxml.uncompressed'],
  ])('offers %s from the cache as %s', async (format, mimeType, UTI) => {
    const file = await share({format});
    expect(shareAsync).toHaveBeenCalledWith(file.uri, {mimeType, UTI});
    expect(file.uri.startsWith(Paths.cache.uri)).toBe(true);
    expect(await file.bytes()).toEqual(BYTES);
  });

  test.each(['My song.mid', '100% #1?.mid', '%20.mid', '小星星.mid', 'Verse [A] ^|{x}.mid'])(
    'keeps the name %s, in an address that java.net.URI accepts',
    async name => {
      const file = await share({name});
      expect(file.name).toBe(name);
      expect(file.uri).toMatch(/^file:\/(\/([\w.!~*'()-]|%[\dA-F]{2})*)+$/);
      expect(await file.bytes()).toEqual(BYTES);
    },
  );

  test('leaves an earlier export of the same name as it was', async () => {
    const first = await share();
    wait(1000);
    const second = await share({bytes: Uint8Array.of(1)});
    expect(await first.bytes()).toEqual(BYTES);
    expect(await second.bytes()).toEqual(Uint8Array.of(1));
  });

  test('opens one sheet for a double tap', async () => {
    await Promise.all([share(), share()]);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('reports a failed write, offers nothing, and works the next time', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await expect(share()).rejects.toThrow('No space left');
    expect(shareAsync).not.toHaveBeenCalled();
    expect((await share()).exists).toBe(true);
  });
});

describe('pickFile', () => {
  test('asks for any type, and gives the size before reading', async () => {
    offer();
    const reading = jest.spyOn(File.prototype, 'bytes').mockClear();
    const picked = await pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith({type: '*/*', copyToCacheDirectory: false});
    expect(picked).toMatchObject({name: 'tune.mid', size: 4});
    expect(reading).not.toHaveBeenCalled();
    expect(await picked.read()).toEqual(BYTES);
  });

  test('measures a file whose provider gives no size', async () => {
    offer({size: null});
    expect((await pickFile()).size).toBe(4);
  });

  test('gives null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({canceled: true, assets: null});
    expect(await pickFile()).toBeNull();
  });

  test('opens one picker for a double tap', async () => {
    offer();
    const [first, second] = await Promise.all([pickFile(), pickFile()]);
    expect([first.name, second]).toEqual(['tune.mid', null]);
    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  });

  test('picks the same file twice', async () => {
    offer();
    await pickFile();
    offer();
    expect(await (await pickFile()).read()).toEqual(BYTES);
  });
});

describe('clearOldFiles', () => {
  test('keeps an export for a day, since its receiver may read it late', async () => {
    const file = await share();
    wait(23 * HOUR);
    clearOldFiles();
    expect(file.exists).toBe(true);
    wait(2 * HOUR);
    clearOldFiles();
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test('is not needed in an app that never restarts', async () => {
    const old = await share();
    wait(25 * HOUR);
    const recent = await share();
    expect([old.exists, recent.exists]).toEqual([false, true]);
  });

  test("removes iOS's picked copy, but not Android's original or other cached files", async () => {
    new File(Paths.cache, 'font.ttf').write(BYTES);
    offer();
    await pickFile();
    clearOldFiles();
    expect(filesIn(Paths.cache).map(file => file.name)).toEqual(['font.ttf']);
    expect(filesIn(Paths.document)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });
});
