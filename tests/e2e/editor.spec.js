import {plainChords} from '../fixtures/projects';
import {
  button,
  chooseFromMenu,
  confirmPalette,
  expectTiles,
  gripOf,
  openSong,
  pickChord,
  radio,
  swapChord,
  tiles,
} from './chordPages';
import {expect, test} from './fixtures';
import {storedProjects} from './seedStorage';
import {centreOf, drag, touchDown} from './touch';

const storedChords = async page => (await storedProjects(page))[0]?.chords;
const staffInk = page =>
  page
    .getByTestId('staff')
    .locator('path')
    .evaluateAll(paths => paths.map(path => path.getAttribute('d')).join());

async function dragToFront(page, index) {
  const from = await gripOf(page, index);
  const {x} = await page.getByTestId('chord-lane').boundingBox();
  await drag(page, from, {x: x + 20, y: from.y}, {longPress: true});
}

function recordStartTimes() {
  const {start} = AudioBufferSourceNode.prototype;
  window.startTimes = new Set();
  AudioBufferSourceNode.prototype.start = function (time) {
    window.startTimes.add(time);
    start.call(this, time);
  };
}

test('acceptance check 5: a swap changes the tile and the staff, and can be undone', async ({
  page,
}) => {
  await openSong(page);
  await expect(page.getByTestId('staff')).toContainText('Am');
  const ink = await staffInk(page);
  await swapChord(page, 1, 'A7');
  await expectTiles(page, 'C A7 F G');
  await expect(page.getByTestId('staff')).toContainText('A7');
  expect(await staffInk(page)).not.toBe(ink);

  await button(page, 'Undo').tap();
  await expectTiles(page, 'C Am F G');
  await expect.poll(() => staffInk(page)).toBe(ink);
});

test('acceptance check 6: chords added by hand last through a restart', async ({page}) => {
  await page.goto('/generator');
  await button(page, 'Build by hand').tap();
  await expect(page.getByText('No chords yet')).toBeVisible();
  for (const symbol of ['Dm7', 'G7', 'Cmaj7']) {
    await button(page, 'Add chord').tap();
    await pickChord(page, symbol);
    await confirmPalette(page, 'Add');
  }
  await expectTiles(page, 'Dm7 G7 Cmaj7');
  await expect.poll(() => storedChords(page)).toHaveLength(3);

  await page.goto('/');
  await page.getByTestId('project-row').tap();
  await expectTiles(page, 'Dm7 G7 Cmaj7');
});

test('acceptance check 7: a drag reorders tiles and playback, as one undo step', async ({page}) => {
  // G is the one short chord, so the rhythm tells where it is played.
  const chords = [...plainChords(3), {root: 7, quality: 'maj', durationBeats: 2}];
  await page.addInitScript(recordStartTimes);
  await openSong(page, {chords, tempo: 240});
  await dragToFront(page, 3);
  await expectTiles(page, 'G C Am F');
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Play').tap();
  const startsInMs = async () =>
    (await page.evaluate(() => [...window.startTimes])).map((time, _, [first]) =>
      Math.round((time - first) * 1000),
    );
  await expect.poll(startsInMs).toEqual([0, 500, 1500, 2500]);

  await button(page, 'Undo').tap();
  await expectTiles(page, 'C Am F G');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a tile held at the edge scrolls a long lane to its end', async ({page}) => {
  await openSong(page, {chords: [{root: 2, quality: 'm7'}, ...plainChords(31)]});
  const lane = page.getByTestId('chord-lane');
  const from = await gripOf(page, 0);
  const {x, width} = await lane.boundingBox();
  expect(await tiles(page).count()).toBeLessThan(20);

  const finger = await touchDown(page, from);
  await finger.hold();
  await finger.moveTo({x: x + width - 4, y: from.y});
  await expect
    .poll(() => lane.evaluate(view => view.scrollWidth - view.clientWidth - view.scrollLeft), {
      timeout: 30000,
    })
    .toBeLessThan(2);
  await finger.lift();
  await expect(tiles(page).last()).toContainText('Dm7');
  await expect
    .poll(async () => (await storedChords(page)).findIndex(({root}) => root === 2))
    .toBe(31);
});

test('a button takes the tap that follows a tile drag', async ({page}) => {
  await openSong(page);
  const target = await centreOf(button(page, 'Add chord'));
  await dragToFront(page, 3);
  await page.touchscreen.tap(target.x, target.y);
  await expect(page.getByText('New chord')).toBeVisible();
  await expectTiles(page, 'G C Am F');
});

test('the tile menu duplicates, moves, deletes and resizes', async ({page}) => {
  await openSong(page);
  for (const [index, item, symbols] of [
    [1, 'Duplicate', 'C Am Am F G'],
    [0, 'Move right', 'Am C Am F G'],
    [4, 'Move left', 'Am C Am G F'],
    [2, 'Delete', 'Am C G F'],
  ]) {
    await chooseFromMenu(page, index, item);
    await expectTiles(page, symbols);
  }
  await chooseFromMenu(page, 0, 'Change duration');
  await radio(page, '2 bars').tap();
  await expect
    .poll(async () => (await storedChords(page)).map(chord => chord.startBeat))
    .toEqual([0, 8, 12, 16]);
});

test('Clear empties the lane, and can be undone', async ({page}) => {
  await openSong(page);
  await button(page, 'Clear').tap();
  await expect(page.getByText('No chords yet')).toBeVisible();
  await expect(button(page, 'Play')).toBeDisabled();
  await button(page, 'Undo').tap();
  await expectTiles(page, 'C Am F G');
});

test('a new tonic transposes, and a new mode keeps the chords', async ({page}) => {
  await openSong(page);
  await button(page, 'Key: C Ionian').tap();
  await radio(page, 'D').tap();
  await expectTiles(page, 'D Bm G A');
  await radio(page, 'Aeolian').tap();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Key: D Aeolian')).toBeVisible();
  await expectTiles(page, 'D Bm G A');
  await button(page, 'Add chord').tap();
  await expect(button(page.getByRole('group', {name: 'Diatonic'}), 'Gm')).toBeVisible();
});

test('a bass note makes a slash chord, and is its lowest note', async ({page}) => {
  await openSong(page);
  await tiles(page).first().tap();
  await radio(page, 'Bass E').tap();
  await confirmPalette(page, 'Replace');
  await expectTiles(page, 'C/E Am F G');
  await expect
    .poll(async () => Math.min(...(await storedChords(page))[0].voicedNotes) % 12)
    .toBe(4);
});

test('a 65th chord is refused', async ({page}) => {
  await openSong(page, {chords: plainChords(64)});
  await button(page, 'Add chord').tap();
  await expect(page.getByText('A progression holds up to 64 chords.')).toBeInViewport();
  await expect(page.getByRole('dialog')).toBeHidden();
  await chooseFromMenu(page, 0, 'Duplicate');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('the keyboard undoes, redoes, plays and stops', async ({page}) => {
  await openSong(page, {tempo: 40});
  await swapChord(page, 1, 'A7');
  await page.keyboard.press('Control+z');
  await expectTiles(page, 'C Am F G');
  await page.keyboard.press('Control+Shift+Z');
  await expectTiles(page, 'C A7 F G');
  await page.keyboard.press('Space');
  await expect(button(page, 'Stop')).toBeVisible();
  await page.keyboard.press('Space');
  await expect(button(page, 'Play')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a crash saves the work and leads back to the Library', async ({page}) => {
  await openSong(page);
  // Only the Palette flattens groups of chords.
  await page.evaluate(() => {
    const {flatMap} = Array.prototype;
    // eslint-disable-next-line no-extend-native
    Array.prototype.flatMap = function (...args) {
      if (this[0]?.name === 'diatonic') throw new Error('Broken on purpose');
      return flatMap.apply(this, args);
    };
  });
  await chooseFromMenu(page, 0, 'Delete');
  await button(page, 'Add chord').tap();
  await expect(page.getByText('Your work is saved.')).toBeVisible();
  await expect.poll(() => storedChords(page)).toHaveLength(3);
  await button(page, 'Back to Library').tap();
  await page.getByTestId('project-row').tap();
  await expectTiles(page, 'Am F G');
});

test('the chord in the Palette stays in sight while the music plays on', async ({page}) => {
  const chords = plainChords(16).map(chord => ({...chord, durationBeats: 2}));
  await openSong(page, {chords, tempo: 240});
  await button(page, 'Play').tap();
  await tiles(page)
    .first()
    .tap({position: {x: 20, y: 20}});
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible({timeout: 30000});
  expect(await page.getByTestId('chord-lane').evaluate(lane => lane.scrollLeft)).toBe(0);
});

test('a chord added to a long piece comes into sight, in the lane and on the staff', async ({
  page,
}) => {
  await openSong(page, {chords: plainChords(60)});
  await button(page, 'Add chord').tap();
  await pickChord(page, 'A7');
  await confirmPalette(page, 'Add');
  await expect(tiles(page).getByText('A7')).toBeInViewport();
  await expect(page.getByTestId('staff').getByText('A7')).toBeInViewport();
});

test('a link to a missing project leads to the Library', async ({page}) => {
  for (const link of [
    '/editor?id=gone',
    '/editor?id=a&id=b',
    '/melody?id=gone',
    '/export?id=gone',
  ]) {
    await page.goto(link);
    await expect(page.getByText('No projects yet')).toBeVisible();
    await expect(page).toHaveURL('/');
  }
});

test('a warning leaves the symbol of a narrow tile whole', async ({page}) => {
  await openSong(page, {
    chords: Array(16).fill({root: 5, quality: 'm7', durationBeats: 2}),
    melody: [{pitch: 66, startBeat: 0, durationBeats: 2, velocity: 96}],
  });
  const tile = tiles(page).first();
  const topOfLetters = await tile.getByText('Fm7').evaluate(symbol => {
    const range = new Range();
    range.selectNodeContents(symbol);
    const pen = new OffscreenCanvas(1, 1).getContext('2d');
    pen.font = getComputedStyle(symbol).font;
    const {fontBoundingBoxAscent, actualBoundingBoxAscent} = pen.measureText(symbol.textContent);
    return range.getBoundingClientRect().top + fontBoundingBoxAscent - actualBoundingBoxAscent;
  });
  const {y, height} = await tile.getByText('!').boundingBox();
  expect(y + height).toBeLessThanOrEqual(topOfLetters);
  await expect(tile.getByText('!')).toBeInViewport({ratio: 1});
});
