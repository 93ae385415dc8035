import {readFileSync} from 'node:fs';
import path from 'node:path';

// Public test data lies outside the repository, since its licences keep it out of ours.
export const corpusPath = (...parts) =>
  path.resolve(process.env.CORPUS_DIR ?? '../shared/data', ...parts);

// [{id, title, tonic, mode, melody: [[midi, start, length]], chords: [[root, pitchClasses, start, length]]}]
export const readLeadSheets = () =>
  readFileSync(corpusPath('leadsheets', 'leadsheets.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
