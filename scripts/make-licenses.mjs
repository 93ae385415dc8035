// Gathers the licence texts that Settings shows into one JSON file, which Metro bundles as code.
// With --print it writes to standard output instead.
import {readFileSync, writeFileSync} from 'node:fs';

const FOLDER = 'src/assets/licenses';
const OFL = 'SIL Open Font License 1.1';
const WORKS = [
  {name: 'Rubik', use: 'text', license: OFL, file: `${FOLDER}/Rubik-OFL.txt`},
  {name: 'M PLUS 1p', use: 'symbols', license: OFL, file: `${FOLDER}/MPLUS1p-OFL.txt`},
  {name: 'Bravura', use: 'notation', license: OFL, file: `${FOLDER}/Bravura-OFL.txt`},
  {name: 'FluidR3', use: 'samples', license: 'MIT', file: `${FOLDER}/FluidR3-MIT.txt`},
  {
    name: 'Font Awesome Free',
    use: 'icons',
    license: 'CC BY 4.0',
    file: 'node_modules/@fortawesome/free-solid-svg-icons/LICENSE.txt',
  },
];

// The files are wrapped for a terminal. A line runs on into the next unless it is a heading, or
// the next is a copyright notice.
const isHeading = line => line.length < 30 && line === line.toUpperCase();
const unwrap = paragraph =>
  paragraph
    .split('\n')
    .map((line, index, lines) => {
      if (index === 0) return line;
      const breaks = isHeading(lines[index - 1]) || /^Copyright [©(\d]/.test(line);
      return (breaks ? '\n' : ' ') + line;
    })
    .join('');

const readText = file =>
  readFileSync(file, 'utf8')
    .replace(/[ \r]+$/gm, '')
    .replace(/^(-{5,}|# )/gm, '')
    .trim()
    .split(/\n{2,}/)
    .map(unwrap)
    .join('\n\n');

const licenses = WORKS.map(({file, ...work}) => ({...work, text: readText(file)}));
const json = `${JSON.stringify(licenses, null, 2)}\n`;
if (process.argv.includes('--print')) process.stdout.write(json);
else writeFileSync(`${FOLDER}/licenses.json`, json);
