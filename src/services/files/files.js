import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {FILE_TYPES} from './fileTypes';

// Android's share sheet closes before the receiver has read the file, and a mail or cloud app may
// read it hours later. So nothing but age says that an export is no longer needed.
const EXPORT_LIFETIME_MS = 24 * 60 * 60 * 1000;

const exportsFolder = () => new Directory(Paths.cache, 'exports');
const pickedFolder = () => new Directory(Paths.cache, 'picked');

// While a system sheet is open, asking for another throws or never answers. Such a call is a
// double tap, and ends as a cancelled one does.
function oneAtATime(openSheet) {
  let isOpen = false;
  return async (...args) => {
    if (isOpen) return null;
    isOpen = true;
    try {
      return await openSheet(...args);
    } finally {
      isOpen = false;
    }
  };
}

function clearPickedCopy() {
  const folder = pickedFolder();
  if (folder.exists) folder.delete();
}

function clearOldExports() {
  const folder = exportsFolder();
  if (!folder.exists) return;
  for (const entry of folder.list()) {
    // A clock that was set back leaves folders dated in the future.
    const age = Math.abs(Date.now() - Number(entry.name));
    if (age > EXPORT_LIFETIME_MS) entry.delete();
  }
}

// Gives null if cancelled, or {name, size, read}. The size is known before any byte is read.
export const pickFile = oneAtATime(async () => {
  // A filter by type would grey out .musicxml and .mxl, and a copy would read the whole file.
  const {canceled, assets} = await getDocumentAsync({type: '*/*', copyToCacheDirectory: false});
  if (canceled) return null;

  const [{uri, name, size}] = assets;
  const file = new File(uri);
  // Android lends the original. iOS hands over a copy, which goes where it will be cleared.
  if (Platform.OS === 'ios') {
    clearPickedCopy();
    pickedFolder().create();
    await file.move(pickedFolder());
  }
  return {name, size: size ?? file.size, read: () => file.bytes()};
});

// Resolves when the share sheet closes, whether or not anything was chosen in it.
export const shareFile = oneAtATime(async ({name, bytes, format}) => {
  clearOldExports();
  // A folder for each export, so that the same name never replaces a file still being read.
  const folder = new Directory(exportsFolder(), String(Date.now()));
  folder.create({intermediates: true, idempotent: true});
  // The library leaves [ ] ^ and | in a name unescaped, and Android then refuses the address.
  const file = new File(`${folder.uri}/${encodeURIComponent(name)}`);
  file.write(bytes);
  await shareAsync(file.uri, FILE_TYPES[format]);
});

export function clearOldFiles() {
  clearPickedCopy();
  clearOldExports();
}
