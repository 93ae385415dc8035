import {VOICINGS} from '../../src/music/limits.js';
import {pitchClass} from '../../src/music/theory/pitch.js';
import {isSameChord} from '../../src/music/theory/qualities.js';
import {overlaps} from '../../src/music/time.js';
import {motionBetween} from '../../src/music/voicing/motion.js';
import {voiceChords} from '../../src/music/voicing/voiceChords.js';
import {seededProjects} from '../../tests/support/seededProjects.js';
import {readTunes} from '../support/leadSheets.mjs';
import {mean, report} from '../support/measure.mjs';

const MOTION_LIMIT = 3.45;

function mergeRepeats(chords) {
  const merged = [];
  for (const chord of chords) {
    const last = merged.at(-1);
    if (last && isSameChord(last, chord)) last.durationBeats += chord.durationBeats;
    else merged.push({...chord});
  }
  return merged;
}

const changesIn = chords =>
  chords.slice(1).map((chord, index) => [chords[index].voicedNotes, chord.voicedNotes]);

const outerInterval = notes => pitchClass(notes.at(-1) - notes[0]);

const isParallel = ([from, to]) =>
  from[0] !== to[0] &&
  from.at(-1) !== to.at(-1) &&
  outerInterval(from) === outerInterval(to) &&
  [0, 7].includes(outerInterval(to));

const meanMotion = changes =>
  mean(changes.map(([from, to]) => motionBetween(from.slice(1), to.slice(1))));

const clearShare = pieces =>
  mean(
    pieces.flatMap(({chords, melody}) =>
      melody.map(note =>
        chords.every(chord => !overlaps(chord, note) || chord.voicedNotes.at(-1) < note.pitch),
      ),
    ),
  );

const tunes = readTunes().map(({chords, melody}) => ({chords: mergeRepeats(chords), melody}));
const allChanges = seededProjects(1000, Date.now()).flatMap(({chords}) => changesIn(chords));

for (const voicing of VOICINGS) {
  const changes = tunes.flatMap(({chords}) => changesIn(voiceChords(chords, {voicing})));
  const motion = meanMotion(changes);
  const target = voicing === 'close' ? [`≤ ${MOTION_LIMIT}`, motion <= MOTION_LIMIT] : [];
  report(`Lead sheets, ${voicing}: semitones per change`, motion.toFixed(2), ...target);

  const underTunes = tunes.map(({chords, melody}) => ({
    melody,
    chords: voiceChords(chords, {voicing, melody}),
  }));
  const clear = `${(100 * clearShare(underTunes)).toFixed(1)}%`;
  report(`Lead sheets, ${voicing}: tune notes above the chords`, clear);
  allChanges.push(...changes, ...underTunes.flatMap(({chords}) => changesIn(chords)));
}

const parallels = allChanges.filter(isParallel).length;
report(`Outer parallels in ${allChanges.length} changes`, parallels, '0', parallels === 0);
