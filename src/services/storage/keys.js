export const INDEX_KEY = 'chords:index';
export const SETTINGS_KEY = 'chords:settings';

const family = prefix => ({
  keyOf: id => prefix + id,
  idsIn: keys => keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length)),
});

export const projectKeys = family('chords:project:');

// A mark says that the index may be behind on this project.
export const markKeys = family('chords:changed:');
