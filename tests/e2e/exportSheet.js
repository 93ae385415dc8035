import {readFileSync} from 'node:fs';
import {expect} from './fixtures';

export async function openExport(page) {
  await page.getByRole('button', {name: 'Export', exact: true}).tap();
  await expect(page.getByTestId('export-confirm')).toBeVisible();
}

// Confirms the open sheet, and gives the downloaded file as {name, bytes}.
export async function confirmExport(page) {
  const downloading = page.waitForEvent('download');
  await page.getByTestId('export-confirm').tap();
  const download = await downloading;
  await expect(page.getByTestId('export-confirm')).toBeHidden();
  return {name: download.suggestedFilename(), bytes: readFileSync(await download.path())};
}
