import {strToU8} from 'fflate';
import {spellKey} from '../music/theory/key.js';
import {cleanText} from './cleanText.js';

const EXTENSIONS = {midi: 'mid', musicxml: 'musicxml'};
const MODE_WORDS = {ionian: 'major', aeolian: 'minor', harmonicMinor: 'harmonic-minor'};
const MAX_BYTES = 255;
const FALLBACK_NAME = 'Untitled';

// Spaces, the punctuation that a file system or URL refuses or reads, and controls.
const UNSAFE = /[\s"#$%&*+/:;<=>?@[\\\]^`{|}~\u007f-\u009f]|\.{2,}/g;
// These can make one extension look like another.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// Windows takes these for devices, whatever follows the dot.
const DEVICE_NAME = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])\./i;

function withinBytes(text, room) {
  let used = 0;
  return [...text].filter(character => (used += strToU8(character).length) <= room).join('');
}

function safeStem(name, room) {
  const safe = cleanText(name)
    .normalize('NFC')
    .replace(DIRECTION_MARKS, '')
    .replace(UNSAFE, '-')
    .replace(/-{2,}/g, '-')
    .replace(/^[-.]+/, '')
    .replace(DEVICE_NAME, '$1-');
  return withinBytes(safe, room).replace(/[-.]+$/, '') || FALLBACK_NAME;
}

// 'R&B <demo>' in F♯ Dorian gives 'R-B-demo-Fsharp-dorian.mid'. `format` is 'midi' or 'musicxml'.
export function exportFileName(name, key, format) {
  const tonic = spellKey(key).tonicName.replace('#', 'sharp');
  const ending = `-${tonic}-${MODE_WORDS[key.mode] ?? key.mode}.${EXTENSIONS[format]}`;
  return safeStem(name, MAX_BYTES - ending.length) + ending;
}
