import {writeMidi} from '../../src/formats/midi/writeMidi.js';
import {writeMusicXml} from '../../src/formats/musicxml/writeMusicXml.js';
import {MAX_CHORDS} from '../../src/music/limits.js';
import {QUALITY_NAMES} from '../../src/music/theory/qualities.js';
import {endToEnd, makeProject} from '../../tests/support/seededProjects.js';
import {medianMs, report} from '../support/measure.mjs';

const LIMIT_MS = 50;

// The largest project: six-note chords of four bars each, under 16 bars of sixteenths.
const project = makeProject({
  voicing: 'spread',
  chords: Array.from({length: MAX_CHORDS}, (_, index) => ({
    root: (index * 5) % 12,
    quality: QUALITY_NAMES[index % QUALITY_NAMES.length],
    durationBeats: 16,
  })),
  melody: endToEnd(
    Array.from({length: 256}, (_, index) => ({
      pitch: 64 + ((index * 7) % 17),
      durationBeats: 0.25,
      velocity: 90,
    })),
  ),
});

for (const [format, write] of Object.entries({MIDI: writeMidi, MusicXML: writeMusicXml})) {
  const what = `${format}, 64 four-bar chords and a melody`;
  report(`${what}, first call (ms)`, medianMs(() => write(project), 1).toFixed(1));
  const ms = medianMs(() => write(project));
  report(`${what} (ms)`, ms.toFixed(1), `< ${LIMIT_MS}`, ms < LIMIT_MS);
}
