import {MAX_CHORDS} from '~/music/limits';
import {FORMAT_VERSION, isText, oneOf, orAbsent, parseRecord, shaped, within} from './checks';
import {HEADING_CHECKS} from './projectRecord';

// Android writes a value over 2 MB but cannot read it back. Projects past this count are left out,
// and so are read at start like any other that the index lacks.
const MOST_ENTRIES = 3500;

const isReadable = shaped({
  ...HEADING_CHECKS,
  id: isText,
  chordCount: within({min: 0, max: MAX_CHORDS}),
  problem: problem => problem === undefined,
});
const isUnreadable = shaped({
  id: isText,
  name: orAbsent(isText),
  updatedAt: orAbsent(HEADING_CHECKS.updatedAt),
  problem: oneOf(['damaged', 'newer']),
});

// An entry is what a Library row shows.
export function entryOfProject({id, name, kind, tonic, spellFlats, mode, chords, updatedAt}) {
  return {id, name, kind, tonic, spellFlats, mode, chordCount: chords.length, updatedAt};
}

// An unreadable project keeps the name and date of its `last` entry, so the user can tell which.
export function entryOfReading({id, project, problem, name}, last) {
  if (project) return entryOfProject(project);
  return {id, name: last?.name ?? name, updatedAt: last?.updatedAt, problem};
}

export function newestFirst(a, b) {
  const dateA = a.updatedAt ?? '';
  const dateB = b.updatedAt ?? '';
  if (dateA !== dateB) return dateA < dateB ? 1 : -1;
  return a.id < b.id ? -1 : 1;
}

export const encodeIndex = entries =>
  JSON.stringify({version: FORMAT_VERSION, projects: entries.slice(0, MOST_ENTRIES)});

// Gives the sound entries only. The projects hold everything that the rest said.
export function decodeIndex(text) {
  const {version, projects} = parseRecord(text);
  if (version !== FORMAT_VERSION || !Array.isArray(projects)) return [];
  return projects.filter(entry => isReadable(entry) || isUnreadable(entry));
}
