import {meta, midiFile, noteEvents, tempoEvent, track} from '../support/importFiles';
import {readMidiBack, readScoreBack} from '../support/readExports';
import {button, confirmPalette, pickChord, radio} from './chordPages';
import {expect, test} from './fixtures';
import {
  chordTiles,
  dial,
  expectToSound,
  exportAs,
  noteStarts,
  staffChords,
  turnDial,
} from './journeySteps';
import {listenIn} from './listening';

const SCREENS = [
  {width: 1180, height: 820},
  {width: 820, height: 1180},
  {width: 390, height: 844},
];
const BEAT = 480;
const BAR = 4 * BEAT;

// Four bars in G major, as [pitch, beats].
const TUNE = [
  [67, 2],
  [71, 1],
  [74, 1],
  [76, 2],
  [72, 2],
  [69, 2],
  [66, 2],
  [67, 4],
];
const ONE_SHARP = meta(0, 0x59, [1, 0]);

const TENSION_BANDS = [
  [30, 'adds sevenths', /7/],
  [50, 'adds secondary dominants', /secondary dominant/],
  [70, 'adds borrowed chords', /borrowed/],
  [95, 'adds tritone substitutions', /tritone sub/],
];

const pitchClassesInBar = (notes, bar) =>
  new Set(notes.filter(({start}) => start === bar * BAR).map(({pitch}) => pitch % 12));

// Gives the chord's index, as the Palette's title tells it.
async function replaceChord(page, tile, symbol) {
  await tile.tap();
  const title = await page.getByRole('dialog', {name: /^Chord \d/}).getAttribute('aria-label');
  await expectToSound(page, () => pickChord(page, symbol));
  await confirmPalette(page, 'Replace');
  return Number(title.match(/\d+/)[0]) - 1;
}

async function producer({page}) {
  await button(page, 'New Progression').tap();
  await radio(page, 'F').tap();
  await radio(page, 'Aeolian').tap();
  for (let bars = 4; bars < 8; bars++) await button(page, 'Increase Length').tap();
  await page.getByRole('textbox', {name: 'Tempo'}).fill('240');
  await radio(page, 'Spread').tap();
  await turnDial(page, 'Tension', 75);
  await button(page, 'Generate').tap();
  const generated = await staffChords(page);
  expect(generated.join(' ')).toMatch(/^Fm\S*( \S+){6} Fm\S*$/);
  expect(generated.join(' ')).toContain('7');

  await button(page, 'Keep').tap();
  await expect(button(page, 'Add chord')).toBeVisible();
  await page.getByRole('switch', {name: 'Loop'}).tap();
  await expectToSound(page, () => button(page, 'Play').tap());
  // A bar lasts a second at this tempo, so the ninth chord opens the second pass.
  const barsHeard = async () => {
    const starts = await noteStarts(page);
    return [...new Set(starts.map(time => Math.round((time - starts[0]) * 1000) / 1000))];
  };
  await expect
    .poll(async () => (await barsHeard()).slice(0, 9), {intervals: [250], timeout: 30000})
    .toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
  await button(page, 'Stop').tap();

  // A narrow lane has followed the playhead, so take two neighbours from wherever it stopped.
  // This Tension offers neither new chord.
  const bar = await replaceChord(page, chordTiles(page).nth(1), 'G♭7');
  const drawn = await chordTiles(page).allInnerTexts();
  const next = drawn.findIndex(text => text.startsWith('G♭7')) + 1;
  await replaceChord(page, chordTiles(page).nth(next), 'A7');
  const edited = generated.toSpliced(bar, 2, 'G♭7', 'A7');
  await expect.poll(() => staffChords(page)).toEqual(edited);

  const {name, bytes} = await exportAs(page, 'MIDI');
  const {tempo, tracks} = readMidiBack(bytes);
  const [{notes, all}] = tracks;
  expect(name).toBe('Progression-F-minor.mid');
  expect(tempo).toBe(240);
  expect(tracks).toHaveLength(1);
  expect(all('keySignature')).toMatchObject([{key: -4, scale: 1}]);
  expect(all('marker').map(({text, tick}) => [text, tick])).toEqual(
    edited.map((symbol, at) => [symbol.replaceAll('♭', 'b'), at * BAR]),
  );
  expect(pitchClassesInBar(notes, bar)).toEqual(new Set([6, 10, 1, 4]));
  expect(pitchClassesInBar(notes, bar + 1)).toEqual(new Set([9, 1, 4, 7]));
  expect(notes.at(-1).end).toBe(8 * BAR);
}

async function songwriter({page}) {
  const events = TUNE.flatMap(([pitch, beats]) => noteEvents(pitch, beats * BEAT));
  const buffer = Buffer.from(midiFile([track([tempoEvent(0, 96), ONE_SHARP, ...events])]));
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import File').tap();
  await (await choosing).setFiles({name: 'Morning song.mid', mimeType: 'audio/midi', buffer});
  await expect(button(page, 'Key: G Ionian')).toBeVisible();

  await button(page, 'Harmonize').tap();
  await expect(page.getByRole('img', {name: 'Melody lane'})).toBeVisible();
  expect((await staffChords(page)).join(' ')).toMatch(/^G (C|Am) D G$/);
  await expectToSound(page, () => button(page, 'Play').tap());
  await button(page, 'Stop').tap();
  await replaceChord(page, chordTiles(page).nth(1), 'Am7');
  await expect.poll(() => staffChords(page)).toEqual(['G', 'Am7', 'D', 'G']);

  const {name, bytes} = await exportAs(page, 'MusicXML');
  const {score, parts} = readScoreBack(bytes);
  const [melody, chords] = parts;
  expect(name).toBe('Morning-song-G-major.musicxml');
  expect(score.one('work').one('work-title').text).toBe('Morning song');
  expect(melody.measures[0].one('attributes').one('key').one('fifths').text).toBe('1');
  expect(melody.notes.map(({pitch, start, end}) => [pitch, (end - start) / BEAT])).toEqual(TUNE);
  const harmonies = parts
    .flatMap(part => part.harmonies)
    .map(({node, at}) => [at / BAR, node.one('root').one('root-step').text, node.one('kind').text]);
  expect(harmonies).toEqual([
    [0, 'G', 'major'],
    [1, 'A', 'minor-seventh'],
    [2, 'D', 'major'],
    [3, 'G', 'major'],
  ]);
  expect(pitchClassesInBar(chords.notes, 1)).toEqual(new Set([9, 0, 4, 7]));
}

async function learner({page}) {
  const chords = async () => (await staffChords(page)).join(' ');
  async function sweep(name, value, caption) {
    await turnDial(page, name, value);
    await expect(page.getByText(caption, {exact: true})).toBeInViewport();
    await expect(dial(page, name)).toHaveAttribute('aria-valuetext', new RegExp(caption));
    await button(page, 'Generate').tap();
  }
  const hearTile = name =>
    expectToSound(page, () => chordTiles(page).and(page.getByRole('button', {name})).first().tap());

  await button(page, 'New Progression').tap();
  await sweep('Tension', 5, 'diatonic triads only');
  await expect.poll(chords).toMatch(/^C( [A-G]m?){2} C$/);

  await sweep('Brightness', 5, 'minor and modal colour');
  await hearTile(/^[DEA]m,/);
  await sweep('Brightness', 95, 'major colour');
  await expect.poll(chords).toMatch(/^C( [CFG]){3}$/);

  for (const [value, caption, newColour] of TENSION_BANDS) {
    await expect(chordTiles(page).and(page.getByRole('button', {name: newColour}))).toHaveCount(0);
    await sweep('Tension', value, caption);
    await hearTile(newColour);
  }
}

for (const viewport of SCREENS) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({viewport});
    test.beforeEach(async ({page}) => {
      await page.addInitScript(listenIn);
      await page.goto('/');
    });

    test('a producer loops eight lush bars in F minor, changes two and exports MIDI', producer);
    test('a songwriter harmonizes a tune, corrects a chord and exports MusicXML', songwriter);
    test('a learner sweeps each dial, and reads and hears what changed', learner);
  });
}
