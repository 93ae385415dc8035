import {decodeText, tidyName} from '../reading.js';
import {damaged} from '../refusal.js';
import {attributeElements} from './readAttributes.js';
import {noteElements} from './readNotes.js';
import {tempoElements} from './readTempo.js';
import {scanXml} from './scanXml.js';
import {closeBar, createPart, finishPart} from './scorePart.js';
import {attribute} from './xmlText.js';

const ROOTS = ['score-partwise', 'score-timewise'];
const DRUM_CHANNEL = 10;

// Handlers for the part list, parts and measures. A partwise score has measures inside parts and a
// timewise one the reverse; in both, the inner of the two is one bar of one part.
function structureElements(score) {
  const listed = new Map();
  let entry = {};
  let part, isInMeasure, isImplicit;

  function choosePart(tag) {
    const id = attribute(tag, 'id') ?? listed.keys().next().value;
    if (!score.parts.has(id)) score.parts.set(id, Object.assign(createPart(), listed.get(id)));
    part = score.parts.get(id);
  }

  function beginBar() {
    if (!part || !isInMeasure) return;
    if (score.part) throw damaged('A bar lies inside another');
    score.part = part;
    part.isImplicitBar = isImplicit;
  }

  function endBar() {
    if (score.part) closeBar(score.part);
    score.part = null;
  }

  return {
    'score-part': {open: tag => listed.set(attribute(tag, 'id'), (entry = {}))},
    'part-name': {text: text => (entry.name = tidyName(text))},
    'midi-channel': {
      text: text => (entry.isOnDrumChannel ||= !part && Number(text) === DRUM_CHANNEL),
    },
    part: {
      open(tag) {
        choosePart(tag);
        beginBar();
      },
      close() {
        endBar();
        part = null;
      },
    },
    measure: {
      open(tag) {
        isInMeasure = true;
        isImplicit = attribute(tag, 'implicit') === 'yes';
        beginBar();
      },
      close() {
        endBar();
        isInMeasure = false;
      },
    },
  };
}

export function* readMusicXml(bytes) {
  // `part` is the part whose bar is being read. `divisions` serves parts that state none.
  const score = {
    parts: new Map(),
    part: null,
    divisions: 1,
    tempo: null,
    keySignature: null,
    currentPart() {
      if (!score.part) throw damaged('There is music outside any bar');
      return score.part;
    },
  };
  yield* scanXml(decodeText(bytes), ROOTS, {
    ...structureElements(score),
    ...attributeElements(score),
    ...noteElements(score),
    ...tempoElements(score),
  });
  const parts = [...score.parts.values()].filter(part => part.notes.length > 0).map(finishPart);
  return {parts, tempo: score.tempo, keySignature: score.keySignature};
}
