import {writeFile} from 'node:fs/promises';
import {writeMidi} from 'midi-file';
import {button} from './chordPages';
import {expect, test} from './fixtures';
import {drawBeats, importFile, openBlankMelody, pickForImport, shownNotes} from './melodyRoll';

const TICKS = 480;

const expectNotes = (page, notes) => expect.poll(() => shownNotes(page)).toEqual(notes);
const onBeats = pitches => pitches.map((pitch, beat) => [pitch, beat, 1]);

// One quarter note after another in each part. `parts` is {name: pitches}.
function midiFile(parts, {beatsPerBar = 4, tempo = 120} = {}) {
  const event = (type, fields) => ({deltaTime: 0, type, ...fields});
  const tracks = Object.entries(parts).map(([text, pitches], channel) => [
    event('trackName', {text}),
    event('setTempo', {microsecondsPerBeat: Math.round(60e6 / tempo)}),
    event('timeSignature', {numerator: beatsPerBar, denominator: 4}),
    ...pitches.flatMap(noteNumber => [
      event('noteOn', {channel, noteNumber, velocity: 90}),
      event('noteOff', {channel, noteNumber, velocity: 0, deltaTime: TICKS}),
    ]),
    event('endOfTrack'),
  ]);
  return writeMidi({header: {format: 1, numTracks: tracks.length, ticksPerBeat: TICKS}, tracks});
}

// In G major, with a pickup of one beat and a tie over the barline.
function pickupScore() {
  const note = (step, octave, eighths, extra = '') =>
    `<note><pitch><step>${step}</step>${step === 'F' ? '<alter>1</alter>' : ''}` +
    `<octave>${octave}</octave></pitch><duration>${eighths}</duration>${extra}</note>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
    <score-partwise version="3.1">
      <part-list><score-part id="P1"><part-name>Voice</part-name></score-part></part-list>
      <part id="P1">
        <measure number="0" implicit="yes">
          <attributes>
            <divisions>2</divisions><key><fifths>1</fifths></key>
            <time><beats>4</beats><beat-type>4</beat-type></time>
          </attributes>
          <sound tempo="84"/>${note('D', 4, 2)}
        </measure>
        <measure number="1">
          ${note('G', 4, 3)}${note('A', 4, 1)}${note('B', 4, 2)}
          ${note('D', 5, 2, '<tie type="start"/>')}
        </measure>
        <measure number="2">
          ${note('D', 5, 2, '<tie type="stop"/>')}${note('C', 5, 2)}
          ${note('A', 4, 2)}${note('F', 4, 2)}
        </measure>
        <measure number="3">${note('G', 4, 8)}</measure>
      </part>
    </score-partwise>`;
}
const PICKUP_TUNE = [
  [62, 3, 1],
  [67, 4, 1.5],
  [69, 5.5, 0.5],
  [71, 6, 1],
  [74, 7, 2],
  [72, 9, 1],
  [69, 10, 1],
  [66, 11, 1],
  [67, 12, 4],
];

async function expectRefusal(page, cause) {
  const alert = page.getByRole('alert');
  await expect(alert.getByText("Couldn't read this file", {exact: true})).toBeInViewport();
  await expect(alert).toContainText(cause);
}

test('acceptance check 9: a text file renamed .mid is refused', async ({page}) => {
  await openBlankMelody(page);
  await drawBeats(page, [60, 64]);
  await importFile(page, 'list.mid', 'Eggs, milk and guitar strings');
  await expectRefusal(page, 'It is not MIDI or MusicXML.');
  await expectNotes(page, onBeats([60, 64]));
  // The last undo step is still the last note drawn.
  await button(page, 'Undo').click();
  await expectNotes(page, onBeats([60]));
});

test('each refusal names its cause, and makes no project', async ({page}) => {
  await page.goto('/');
  for (const [bytes, cause] of [
    [Buffer.alloc(5 * 1024 * 1024 + 1), 'It is over 5 MB.'],
    [midiFile({Silence: []}), 'It has no notes.'],
    [pickupScore().slice(0, 700), 'It is damaged.'],
  ]) {
    await importFile(page, 'tune.mid', bytes, 'Import File');
    await expectRefusal(page, cause);
  }
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a chosen part replaces the tune as one undo step', async ({page}) => {
  const duet = midiFile({Bass: [48, 55], Flute: [79, 81, 83]});
  await openBlankMelody(page);
  await drawBeats(page, [60]);

  await importFile(page, 'duet.mid', duet);
  await button(page, 'Cancel').click();
  await expectNotes(page, onBeats([60]));

  await importFile(page, 'duet.mid', duet);
  await expect(button(page, 'Bass, Notes: 2')).toBeVisible();
  await button(page, 'Flute, Notes: 3').click();
  await expectNotes(page, onBeats([79, 81, 83]));
  await expect(page.getByTestId('roll-note').first()).toBeInViewport();
  await button(page, 'Undo').click();
  await expectNotes(page, onBeats([60]));
});

test('a long waltz comes with both notices, its name and its tempo', async ({page}) => {
  const pitches = Array.from({length: 60}, (_, index) => [60, 64, 67][index % 3]);
  const waltz = midiFile({Violin: pitches, Cello: [48]}, {beatsPerBar: 3, tempo: 150});
  await page.goto('/');
  await importFile(page, 'Long waltz.mid', waltz, 'Import File');
  await button(page, 'Violin, Notes: 60').click();

  await expect(page.getByRole('alert')).toContainText('trimmed to its first 16 bars');
  await expect(page.getByRole('alert')).toContainText('quantized to 4/4');
  await expect(page.getByRole('heading', {name: 'Long waltz'})).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Tempo'})).toHaveValue('150');
  await expect(page.getByTestId('roll-note')).toHaveCount(48);
});

test('a large file shows progress, and can be cancelled', async ({page}, testInfo) => {
  await page.goto('/');
  const bytes = pickupScore().replace(/<measure number="3">.*/, bar => bar.repeat(35000));
  const path = testInfo.outputPath('long.musicxml');
  await writeFile(path, bytes);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {rate: 20});
  await pickForImport(page, path, 'Import File');
  await page.getByRole('dialog').getByRole('progressbar').waitFor({state: 'attached'});
  await page.keyboard.press('Escape');
  await session.send('Emulation.setCPUThrottlingRate', {rate: 1});

  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // Long enough for a read that went on to have ended.
  await page.waitForTimeout(2000);
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a tune with a pickup is harmonized, exported both ways and imported back', async ({page}) => {
  await page.goto('/');
  await importFile(page, 'Pickup.musicxml', pickupScore(), 'Import File');
  await expectNotes(page, PICKUP_TUNE);
  await expect(button(page, 'Key: G Ionian')).toBeVisible();
  await button(page, 'Harmonize').click();

  const exported = [];
  for (const format of [/^MIDI/, /^MusicXML/]) {
    await button(page, 'Export').click();
    await page.getByRole('radio', {name: format}).click();
    const download = page.waitForEvent('download');
    await page.getByTestId('export-confirm').click();
    exported.push(await download);
    await expect(page).toHaveURL(/\/editor/);
  }

  for (const file of exported) {
    await page.goto('/');
    await pickForImport(page, await file.path(), 'Import File');
    await page.getByRole('button', {name: /^Melody, Notes/}).click();
    await expectNotes(page, PICKUP_TUNE);
    await expect(page.getByRole('textbox', {name: 'Tempo'})).toHaveValue('84');
  }
});
