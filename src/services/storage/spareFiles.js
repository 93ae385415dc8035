import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

// iOS sends an app's documents to iCloud, but not its cache. Android's backup is off altogether.
const folder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'spares');
const fileOf = name => new File(folder(), name);

// An id can come from a link, and must not lead out of the folder.
export const canSpare = id => /^[\w-]+$/.test(id);

// A text file for each project, named by its id.
export const spareFiles = {
  async get(id) {
    const file = fileOf(id);
    return file.exists ? file.text() : null;
  },
  // A write that stops halfway spoils only the draft.
  async set(id, text) {
    folder().create({idempotent: true});
    const draft = fileOf('next.draft');
    draft.write(text);
    draft.moveSync(fileOf(id), {overwrite: true});
  },
  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
  async ids() {
    return (folder().info().files ?? []).filter(canSpare);
  },
};
