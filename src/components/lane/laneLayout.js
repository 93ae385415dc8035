import {clamp} from '~/music/limits';

export const TILE_GAP = 8;
export const tileHeight = scale => Math.ceil(104 * scale);

const BEAT_WIDTH = {min: 28, max: 64};
// Room for the function letter beside the menu button.
const NARROWEST_SLOT = 88;

// A slot is a tile's place, {left, width}, gap included. A short piece stretches to fill the lane.
export function layOutLane(chords, totalBeats, laneWidth) {
  const shortest = Math.min(...chords.map(chord => chord.durationBeats));
  const filling = clamp(Math.floor((4 * laneWidth) / totalBeats) / 4, BEAT_WIDTH);
  const beatWidth = Math.max(filling, Math.ceil(NARROWEST_SLOT / shortest));
  const xOfBeat = beat => beat * beatWidth;
  const slots = chords.map(chord => ({
    left: xOfBeat(chord.startBeat),
    width: xOfBeat(chord.durationBeats),
  }));
  return {slots, width: xOfBeat(totalBeats), xOfBeat};
}

export const slotAt = (slots, x) => slots.findIndex(({left, width}) => x < left + width);

// A dragged tile passes a neighbour when its leading edge crosses that neighbour's middle.
export function dropIndex(slots, from, left) {
  const right = left + slots[from].width;
  const middle = slot => slot.left + slot.width / 2;
  const passedLeft = slots.slice(0, from).filter(slot => left < middle(slot)).length;
  const passedRight = slots.slice(from + 1).filter(slot => right > middle(slot)).length;
  return from - passedLeft + passedRight;
}

// How far a tile moves to make room while the one at `from` hovers over `to`.
export function shiftDuringDrag(slots, index, {from, to}) {
  const [dragged, target] = [slots[from], slots[to]];
  if (index === from)
    return target.left - dragged.left + (to > from ? target.width - dragged.width : 0);
  if (from < index && index <= to) return -dragged.width;
  if (to <= index && index < from) return dragged.width;
  return 0;
}
