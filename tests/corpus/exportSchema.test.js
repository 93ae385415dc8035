import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {writeMusicXml} from '../../src/formats/musicxml/writeMusicXml.js';
import {corpusPath} from '../support/corpus.js';
import {expectedNotes, readScoreBack} from '../support/readExports.js';
import {makeProject, seededProjects} from '../support/seededProjects.js';

const schemaPath = (...parts) => corpusPath('musicxml-3.1', ...parts);
const INVALID_EXIT_CODE = 3;

function xmllint(files) {
  const {error, status, stderr} = spawnSync(
    'xmllint',
    ['--nonet', '--noout', '--schema', schemaPath('musicxml.xsd'), ...files],
    {encoding: 'utf8', env: {...process.env, XML_CATALOG_FILES: schemaPath('catalog.xml')}},
  );
  if (error) throw error;
  return {status, lines: stderr.trim().split('\n')};
}

const projects = seededProjects(252, 1);
const scores = projects.map((project, index) =>
  writeMusicXml(project, {symbolStyle: index % 5 < 2 ? 'jazz' : 'text'}),
);

const folder = mkdtempSync(path.join(tmpdir(), 'exports-'));
afterAll(() => rmSync(folder, {recursive: true}));

test('xmllint refuses a score that breaks the schema', () => {
  expect(xmllint([schemaPath('examples', 'invalid.musicxml')]).status).toBe(INVALID_EXIT_CODE);
});

test('252 seeded projects, and an empty one with a broken name, are valid MusicXML 3.1', () => {
  const empty = writeMusicXml(makeProject({name: '\u0001<!--\udc00', chords: []}));
  const files = [...scores, empty].map((bytes, index) => {
    const file = path.join(folder, `${index}.musicxml`);
    writeFileSync(file, bytes);
    return file;
  });
  expect(xmllint(files)).toEqual({status: 0, lines: files.map(file => `${file} validates`)});
});

test('their bars add up, and hold the exact notes', () => {
  projects.forEach((project, index) => {
    const {parts} = readScoreBack(scores[index]);
    const {chords, melody} = expectedNotes(project);
    const barSums = parts.flatMap(part => part.barSums.flatMap(Object.values));
    expect(new Set(barSums)).toEqual(new Set([1920]));
    expect(parts.map(part => part.notes)).toEqual(melody.length ? [melody, chords] : [chords]);
  });
});
