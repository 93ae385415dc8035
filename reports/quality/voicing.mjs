import {VOICINGS} from '../../src/music/limits.js';
import {pitchClass} from '../../src/music/theory/pitch.js';
import {isSameChord} from '../../src/music/theory/qualities.js';
import {overlaps} from '../../src/music/time.js';
import {motionBetween} from '../../src/music/voicing/motion.js';
import {voiceChords} from '../../src/music/voicing/voiceChords.js';
import {readLeadSheets} from '../../tests/support/corpus.js';
import {seededProjects} from '../../tests/support/seededProjects.js';
import {report} from '../support/measure.mjs';

const MOTION_LIMIT = 3.45;

function triadOf(root, pitchClasses) {
  const has = semitones => pitchClasses.includes(pitchClass(root + semitones));
  if (has(4)) return has(8) && !has(7) ? 'aug' : 'maj';
  if (has(3)) return has(6) && !has(7) ? 'dim' : 'min';
  return has(5) ? 'sus4' : 'maj';
}

function triadsOf(tune) {
  const triads = [];
  for (const [root, pitchClasses, startBeat, durationBeats] of tune.chords) {
    const triad = {root, quality: triadOf(root, pitchClasses), startBeat, durationBeats};
    const last = triads.at(-1);
    if (last && isSameChord(last, triad)) last.durationBeats += durationBeats;
    else triads.push(triad);
  }
  return triads;
}

const changesIn = chords =>
  chords.slice(1).map((chord, index) => [chords[index].voicedNotes, chord.voicedNotes]);

const outerInterval = notes => pitchClass(notes.at(-1) - notes[0]);

const isParallel = ([from, to]) =>
  from[0] !== to[0] &&
  from.at(-1) !== to.at(-1) &&
  outerInterval(from) === outerInterval(to) &&
  [0, 7].includes(outerInterval(to));

const mean = values => values.reduce((sum, value) => sum + value, 0) / values.length;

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

const tunes = readLeadSheets().map(tune => ({
  chords: triadsOf(tune),
  melody: tune.melody.map(([pitch, startBeat, durationBeats]) => ({
    pitch,
    startBeat,
    durationBeats,
  })),
}));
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
