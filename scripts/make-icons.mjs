// Draws the app's icon, a triad, in each form that app.json names. Needs Chromium.
import {chromium} from '@playwright/test';
import {colors} from '../src/common/theme.js';
import {launchOptions} from '../tests/support/chromium.js';

// Everything is drawn on a square from -50 to 50.
const noteHead = y => `<ellipse rx="14" ry="8.6" transform="translate(0 ${y}) rotate(-22)" />`;
const triad = scale => `
  <g fill="${colors.onPrimary}" transform="scale(${scale})">
    ${[-9.25, 9.25, 27.75].map(noteHead).join('')}
    <rect x="9.6" y="-40" width="3.8" height="66" rx="1.9" />
  </g>`;
const staffLines = [-37, -18.5, 0, 18.5, 37]
  .map(y => `<rect x="-50" y="${y * 0.85 - 0.7}" width="100" height="1.4" />`)
  .join('');
const ground = radius =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${colors.primaryStrong}" />`;

const PICTURES = {
  icon: [
    1024,
    `${ground(0)}<g fill="${colors.onPrimary}" opacity="0.3">${staffLines}</g>${triad(0.85)}`,
  ],
  // Launchers may crop all but the middle 61%.
  'adaptive-icon': [1024, triad(0.62)],
  splash: [512, ground(50) + triad(0.85)],
  favicon: [48, ground(22) + triad(1.1)],
};

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${shapes}</svg>`,
  );
  await page.screenshot({path: `src/assets/icon/${name}.png`, omitBackground: true});
}
await browser.close();
