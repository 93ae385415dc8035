import {noteNamed} from '../../music/theory/pitch.js';
import {QUALITIES} from '../../music/theory/qualities.js';
import {element} from './writeElement.js';

const KINDS = {
  maj: 'major',
  min: 'minor',
  dim: 'diminished',
  aug: 'augmented',
  sus2: 'suspended-second',
  sus4: 'suspended-fourth',
  7: 'dominant',
  maj7: 'major-seventh',
  m7: 'minor-seventh',
  m7b5: 'half-diminished',
  dim7: 'diminished-seventh',
  9: 'dominant-ninth',
  add9: 'major',
};

const ADDED_NINTH = element(
  'degree',
  element('degree-value', 9) + element('degree-alter', 0) + element('degree-type', 'add'),
);

function rootOrBass(role, name) {
  const {letter, alt} = noteNamed(name);
  const alter = alt ? element(`${role}-alter`, alt) : '';
  return element(role, element(`${role}-step`, letter) + alter);
}

// `use-symbols` goes only where the styles differ: on a major triad it would ask for a triangle.
function kindAttribute(quality, symbolStyle) {
  const {text, jazz} = QUALITIES[quality];
  if (symbolStyle === 'jazz' && jazz !== text) return 'use-symbols="yes"';
  // Readers print the added degree themselves, and make a flat of b.
  return KINDS[quality] === 'major' ? '' : `text="${text.replace('♭', 'b')}"`;
}

// `offset` is how many divisions into the next note the chord begins.
export const writeHarmony = ({root, quality, bass}, symbolStyle, offset) =>
  element(
    'harmony',
    rootOrBass('root', root) +
      element('kind', KINDS[quality], kindAttribute(quality, symbolStyle)) +
      (bass ? rootOrBass('bass', bass) : '') +
      (quality === 'add9' ? ADDED_NINTH : '') +
      (offset > 0 ? element('offset', offset, 'sound="yes"') : ''),
    'placement="above"',
  );
