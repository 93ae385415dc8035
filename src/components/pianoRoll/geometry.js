import {sizes} from '~/common/theme';
import {BEATS_PER_BAR, clamp, MELODY_PITCH_RANGE, SIXTEENTH} from '~/music/limits';

// The one transform between music and pixels, for drawing and for touches alike.
//   a cell   {pitch, beat}, where the beat starts a sixteenth
//   a point  {x, y} from the grid's top left; a scroll is the point at the view's top left
//   a view   {width, height} of the part of the grid in sight, beside the keys and under the ruler
export const ROW_HEIGHT = sizes.touch;
export const STEP_WIDTH = 20;
export const KEYS_WIDTH = 48;
export const RULER_HEIGHT = 28;

const {min: LOWEST, max: HIGHEST} = MELODY_PITCH_RANGE;
const MIDDLE_OCTAVE = [60, 72];

export const xOfBeat = beat => (beat / SIXTEENTH) * STEP_WIDTH;
const yOfPitch = pitch => (HIGHEST - pitch) * ROW_HEIGHT;
const beatAt = x => Math.floor(x / STEP_WIDTH) * SIXTEENTH;
export const pitchAt = y => HIGHEST - Math.floor(y / ROW_HEIGHT);

export const BAR_WIDTH = xOfBeat(BEATS_PER_BAR);
export const OCTAVE_HEIGHT = 12 * ROW_HEIGHT;
const GRID_HEIGHT = yOfPitch(LOWEST) + ROW_HEIGHT;
export const PITCHES = Array.from({length: HIGHEST - LOWEST + 1}, (_, row) => HIGHEST - row);

export const boxOf = ({pitch, startBeat, durationBeats}) => ({
  left: xOfBeat(startBeat),
  top: yOfPitch(pitch),
  width: xOfBeat(durationBeats),
  height: ROW_HEIGHT,
});

export const viewInside = (frame, bars) => ({
  width: Math.min(frame.width - KEYS_WIDTH, bars * BAR_WIDTH),
  height: Math.min(frame.height - RULER_HEIGHT, GRID_HEIGHT),
});

export const keepInGrid = ({x, y}, view, bars) => ({
  x: clamp(x, {min: 0, max: bars * BAR_WIDTH - view.width}),
  y: clamp(y, {min: 0, max: GRID_HEIGHT - view.height}),
});

// What a touch on the frame lands on: {zone: 'grid' | 'keys' | 'margin', pitch, beat}.
export function locate(touch, scroll, view) {
  const x = touch.x - KEYS_WIDTH;
  const y = touch.y - RULER_HEIGHT;
  const isMargin = y < 0 || y >= view.height || x >= view.width;
  const zone = isMargin ? 'margin' : x < 0 ? 'keys' : 'grid';
  return {zone, pitch: pitchAt(y + scroll.y), beat: beatAt(x + scroll.x)};
}

// The nearest scroll that has the cell in sight, and the beat after it.
export function scrollToShow({pitch, beat}, scroll, view) {
  const [x, y] = [xOfBeat(beat), yOfPitch(pitch)];
  return {
    x: clamp(scroll.x, {min: xOfBeat(beat + 1) - view.width, max: x}),
    y: clamp(scroll.y, {min: y + ROW_HEIGHT - view.height, max: y}),
  };
}

// Centres the tune's opening notes, or the octave above middle C on a blank grid.
export function openingScroll(melody, view) {
  const [first] = melody;
  const opening = melody.filter(note => xOfBeat(note.startBeat - first.startBeat) < view.width);
  const pitches = first ? opening.map(note => note.pitch) : MIDDLE_OCTAVE;
  const middle = (Math.min(...pitches) + Math.max(...pitches)) / 2;
  const centred = {x: 0, y: yOfPitch(middle) + (ROW_HEIGHT - view.height) / 2};
  return scrollToShow({pitch: pitches[0], beat: first?.startBeat ?? 0}, centred, view);
}
