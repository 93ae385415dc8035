import {writeMidi} from '../../src/formats/midi/writeMidi.js';
import {writeMusicXml} from '../../src/formats/musicxml/writeMusicXml.js';
import {MAX_CHORDS} from '../../src/music/limits.js';
import {makeProject} from '../../tests/support/seededProjects.js';
import {medianMs, report} from '../support/measure.mjs';
import {differentChords, SIXTEENTHS} from '../support/samples.mjs';

const LIMIT_MS = 50;

// The largest project: six-note chords of four bars each, under 16 bars of sixteenths.
const project = makeProject({
  voicing: 'spread',
  chords: differentChords(MAX_CHORDS, 16),
  melody: SIXTEENTHS,
});

for (const [format, write] of Object.entries({MIDI: writeMidi, MusicXML: writeMusicXml})) {
  const what = `${format}, 64 four-bar chords and a melody`;
  const ms = medianMs(() => write(project));
  report(`${what} (ms)`, ms.toFixed(1), `< ${LIMIT_MS}`, ms < LIMIT_MS);
}
