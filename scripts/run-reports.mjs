// Runs every report in reports/<group>, or those named after the group.
import {readdirSync} from 'node:fs';

const [group, ...wanted] = process.argv.slice(2);
const folder = new URL(`../reports/${group}/`, import.meta.url);

for (const file of readdirSync(folder)) {
  const name = file.replace(/\.mjs$/, '');
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  console.log(`\n== ${name}`);
  await import(new URL(file, folder));
}
