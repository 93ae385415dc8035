import {Voicing} from 'tonal';
import {chordSymbol} from '../../src/music/theory/describe.js';
import {pitchClassName} from '../../src/music/theory/key.js';
import {medianMs} from './measure.mjs';

const OPTIONS = {voices: 4, spacing: 'close', bass: 'root'};

// The time that tonal's Voicing.sequence takes to voice these lists of chords.
export function tonalVoicingMs(progressions) {
  const symbols = progressions.map(chords =>
    chords.map(({root, quality}) => chordSymbol({root: pitchClassName(root), quality}, 'ascii')),
  );
  return medianMs(() => symbols.forEach(each => Voicing.sequence(each, OPTIONS)), 5);
}
