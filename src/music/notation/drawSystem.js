import {BEATS_PER_BAR} from '../limits.js';
import {
  drawBarline,
  drawEnding,
  drawOpening,
  drawStaffLines,
  FINAL_BARLINE_WIDTH,
  openingWidth,
} from './drawFrame.js';
import {drawBeam, drawNote} from './drawNotes.js';
import {drawTies} from './drawTies.js';
import {createMemory} from '../memory.js';
import {OPENING, SPACING, VERTICAL} from './metrics.js';
import {justify} from './spacing.js';

const recallSystem = createMemory(24);
const drawings = new WeakMap();
const recallOpening = createMemory(8);
const recallLines = createMemory(8);
// A tie that crosses to another system stops this far before the barline.
const TIE_INSET = 0.4;

function placeNotes({shapes, beats}, {left, right, xs}) {
  return shapes.map((shape, index) => ({
    shape,
    x: shape.centred ? (left + right - shape.box.right) / 2 : xs.get(beats[index]),
  }));
}

function drawStaff(voices, places, top) {
  let ink = '';
  const notes = voices.flatMap((voice, bar) => {
    const inBar = placeNotes(voice, places[bar]);
    for (const note of inBar) ink += drawNote(note, top);
    for (const beam of voice.beams) ink += drawBeam(beam, inBar, top);
    return inBar;
  });
  const right = places[places.length - 1].right;
  return ink + drawTies(notes, top, places[0].left - TIE_INSET, right - TIE_INSET);
}

// Where one beat's share of the system ends and the next begins.
function beatEdges(bars, places, firstBar) {
  const edges = bars.flatMap(({columns}, bar) =>
    columns.map(({beat, overhang}) => ({
      beat: (firstBar + bar) * BEATS_PER_BAR + beat,
      x: beat === 0 ? places[bar].left : places[bar].xs.get(beat) - overhang - SPACING.bandLead,
    })),
  );
  const end = (firstBar + bars.length) * BEATS_PER_BAR;
  return [...edges, {beat: end, x: places[places.length - 1].right}];
}

function draw(score, {tops, height}, {firstBar, width, isLast}, bars) {
  const hasEnding = isLast && !score.isEmpty;
  const right = width - (hasEnding ? FINAL_BARLINE_WIDTH : 0);
  const places = justify(bars, openingWidth(score.fifths, firstBar === 0), right);

  let ink = '';
  for (const place of places) ink += drawBarline(tops, place.right);
  if (hasEnding) ink += drawEnding(tops, right);
  tops.forEach((top, staff) => {
    const voices = bars.map(bar => bar.voices[staff]);
    ink += drawStaff(voices, places, top);
  });

  const reach = Math.max(VERTICAL.above, ...bars.map(({voices}) => voices[0].above));
  const baseline = tops[0] - Math.ceil(reach) - VERTICAL.symbolRise;
  const number = {text: `${firstBar + 1}`, x: OPENING.brace, y: tops[0] - VERTICAL.barNumberRise};
  return {
    width,
    height,
    lines: recallLines(`${tops} ${width}`, () => drawStaffLines(tops, width)),
    opening: recallOpening(`${score.fifths} ${tops} ${firstBar === 0}`, () =>
      drawOpening(score, tops, firstBar === 0),
    ),
    ink,
    symbols: bars.flatMap(({symbols}, bar) =>
      symbols.map(({beat, text}) => ({text, x: places[bar].xs.get(beat), y: baseline})),
    ),
    barNumber: firstBar > 0 ? number : null,
    edges: beatEdges(bars, places, firstBar),
  };
}

// One system of a page (see layOutPage), ready to paint:
//   {width, height, lines, opening, ink: path data, symbols: [{text, x, y}],
//    barNumber: {text, x, y} | null, edges: [{beat, x}]}
// The clefs and key signature can be half of the path data and seldom change, so they stand apart.
// A system that has not changed is the same object as before, so painting can skip it.
export function drawSystem({score, frame, systems}, index) {
  const system = systems[index];
  if (drawings.has(system)) return drawings.get(system);
  const {firstBar, count, width, isLast} = system;
  const bars = score.barsBetween(firstBar, firstBar + count);
  const where = `${score.fifths} ${firstBar} ${width} ${isLast} ${frame.tops} ${frame.height}`;
  const id = `${where} ${bars.map(bar => bar.id)}`;
  const drawing = recallSystem(id, () => draw(score, frame, system, bars));
  drawings.set(system, drawing);
  return drawing;
}

// The stretch {left, right} of a drawn system in which a span of beats sounds, or null.
export function stretchOf({edges}, {startBeat, durationBeats}) {
  const end = edges[edges.length - 1];
  const edgeAt = beat => edges.find(edge => edge.beat >= beat) ?? end;
  const left = edgeAt(startBeat).x;
  const right = edgeAt(startBeat + durationBeats).x;
  return left < right ? {left, right} : null;
}
