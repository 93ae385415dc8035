import {getDocumentAsync} from 'expo-document-picker';
import {FILE_TYPES} from './fileTypes';

// Safari reads a download only after the user has agreed to it.
const DOWNLOAD_LIFETIME_MS = 10 * 60 * 1000;

export async function pickFile() {
  // With `base64` on, the picker would read the whole file before its size is known.
  const {canceled, assets} = await getDocumentAsync({type: '*/*', base64: false});
  if (canceled) return null;

  const [{uri, name, size, file}] = assets;
  URL.revokeObjectURL(uri);
  return {name, size, read: async () => new Uint8Array(await file.arrayBuffer())};
}

export async function shareFile({name, bytes, format}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: FILE_TYPES[format].mimeType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

// A browser keeps no copies for the app.
export function clearOldFiles() {}
