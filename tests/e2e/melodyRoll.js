import {button} from './chordPages';
import {drag} from './touch';

const BEAT_WIDTH = 80;
const ROW_HEIGHT = 44;

export async function openBlankMelody(page) {
  await page.goto('/');
  await button(page, 'New Harmonization').first().click();
  await page.getByTestId('piano-roll').waitFor();
}

// The middle of a sixteenth, found as a user finds it: by the keys and the bar numbers.
export async function cell(page, pitch, beat) {
  await page.getByTestId('piano-roll').waitFor();
  const key = await page.getByTestId(`roll-key-${pitch}`).boundingBox();
  const bar = await page.getByTestId('roll-bar-1').boundingBox();
  return {x: bar.x + (beat + 0.125) * BEAT_WIDTH, y: key.y + key.height / 2};
}

export async function tapCell(page, pitch, beat) {
  const {x, y} = await cell(page, pitch, beat);
  await page.touchscreen.tap(x, y);
}

export async function drawBeats(page, pitches) {
  for (const [beat, pitch] of pitches.entries()) await tapCell(page, pitch, beat);
}

export async function dragAlong(page, pitch, [from, to], options) {
  await drag(page, await cell(page, pitch, from), await cell(page, pitch, to), options);
}

// What the roll shows, as [pitch, startBeat, durationBeats] for each note.
export async function shownNotes(page) {
  await page.getByTestId('piano-roll').waitFor();
  const boxes = await page
    .getByTestId('roll-note')
    .evaluateAll(notes => notes.map(note => [note.offsetTop, note.offsetLeft, note.offsetWidth]));
  return boxes.map(([top, left, width]) => [
    84 - top / ROW_HEIGHT,
    left / BEAT_WIDTH,
    width / BEAT_WIDTH,
  ]);
}

// `file` is a path, or a file as Playwright describes one.
export async function pickForImport(page, file, control = 'Import MIDI/MusicXML') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).first().click();
  await (await chooser).setFiles(file);
}

export function importFile(page, name, bytes, control) {
  const file = {name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes)};
  return pickForImport(page, file, control);
}
