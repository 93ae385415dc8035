import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

const MAX_NAME_LENGTH = 120;

export const decodeText = bytes => legacyHookDecode(bytes);

// A part's name on one line, or null.
export function tidyName(text) {
  const words = text.replace(/[\s\0-\x1f]+/g, ' ').trim();
  return [...words.slice(0, 2 * MAX_NAME_LENGTH)].slice(0, MAX_NAME_LENGTH).join('') || null;
}

export function hasMark(bytes, at, mark) {
  for (let index = 0; index < mark.length; index++) {
    if (bytes[at + index] !== mark.charCodeAt(index)) return false;
  }
  return true;
}

// Runs `steps`, whose own progress goes from 0 to 1, as one stretch of a longer job.
export function* asStretch(steps, from, to) {
  for (;;) {
    const {done, value} = steps.next();
    if (done) return value;
    yield from + value * (to - from);
  }
}
