// What a user does and notices, with controls found by role and name alone.
import {readFileSync} from 'node:fs';
import {SWEEP_DEGREES} from '../../src/components/dial/geometry';
import {button} from './chordPages';
import {expect} from './fixtures';
import {expectSound} from './listening';
import {centreOf, touchDown} from './touch';

const RING_RADIUS = 41;
const TURN_STEP = 25;

export const dial = (page, name) => page.getByRole('slider', {name});

export const chordTiles = page =>
  page.getByRole('button', {name: /, (tonic|subdominant|dominant|other function)/});

// The chord symbols, as the staff reads them out.
export async function staffChords(page) {
  const staff = page.getByRole('img', {name: /^Staff with .*the chords/});
  return (await staff.getAttribute('aria-label')).split('the chords ')[1].split(', ');
}

// Takes the dial by its pointer, and follows the ring round to `target`.
export async function turnDial(page, name, target) {
  const knob = dial(page, name);
  await knob.scrollIntoViewIfNeeded();
  const centre = await centreOf(knob);
  const valueNow = async () => Number(await knob.getAttribute('aria-valuenow'));
  const pointAt = value => {
    const angle = ((value - 50) / 100) * SWEEP_DEGREES * (Math.PI / 180);
    return {
      x: centre.x + RING_RADIUS * Math.sin(angle),
      y: centre.y - RING_RADIUS * Math.cos(angle),
    };
  };

  const start = await valueNow();
  const steps = Math.ceil(Math.abs(target - start) / TURN_STEP);
  const finger = await touchDown(page, pointAt(start));
  for (let step = 1; step <= steps; step++) {
    await finger.moveTo(pointAt(start + ((target - start) * step) / steps));
  }
  await finger.lift();
  await expect.poll(async () => Math.abs((await valueNow()) - target)).toBeLessThanOrEqual(2);
}

// Gives the downloaded file as {name, bytes}.
export async function exportAs(page, format) {
  await button(page, 'Export').tap();
  const sheet = page.getByRole('dialog', {name: 'Export'});
  await sheet.getByRole('radio', {name: format, exact: true}).tap();
  const downloading = page.waitForEvent('download');
  await button(sheet, 'Export').tap();
  const download = await downloading;
  await expect(sheet).toBeHidden();
  return {name: download.suggestedFilename(), bytes: readFileSync(await download.path())};
}

export const noteStarts = page => page.evaluate(() => window.heard.starts);

// `act` must start new notes, and they must reach the output.
export async function expectToSound(page, act) {
  const before = (await noteStarts(page)).length;
  await act();
  await expect.poll(async () => (await noteStarts(page)).length).toBeGreaterThan(before);
  await expectSound(page);
}
