import fc from 'fast-check';
import {dropIndex, layOutLane, shiftDuringDrag, slotAt} from './laneLayout';

const check = (...property) => fc.assert(fc.property(...property), {seed: 1});

function laneOf(durations, laneWidth, extraBeats = 0) {
  let beats = 0;
  const chords = durations.map(durationBeats => {
    beats += durationBeats;
    return {startBeat: beats - durationBeats, durationBeats};
  });
  return {chords, ...layOutLane(chords, beats + extraBeats, laneWidth)};
}

const anyDurations = fc.array(fc.constantFrom(2, 4, 6, 16), {minLength: 1, maxLength: 20});
const anyLane = fc
  .tuple(anyDurations, fc.integer({min: 280, max: 1300}))
  .map(lane => laneOf(...lane));

test('slots touch, start on their beat, and are found under a finger', () => {
  check(anyLane, ({chords, slots, width, xOfBeat}) => {
    slots.forEach((slot, index) => {
      expect(slot.left + slot.width).toBe(slots[index + 1]?.left ?? width);
      expect(xOfBeat(chords[index].startBeat)).toBe(slot.left);
      expect(slotAt(slots, slot.left)).toBe(index);
    });
    expect(slotAt(slots, width)).toBe(-1);
  });
});

test('widths are in proportion to durations, and the narrowest holds its buttons', () => {
  check(anyLane, ({chords, slots}) => {
    const perBeat = slots.map((slot, index) => slot.width / chords[index].durationBeats);
    expect(new Set(perBeat).size).toBe(1);
    expect(Math.min(...slots.map(slot => slot.width))).toBeGreaterThanOrEqual(88);
  });
});

test('a short piece fills the lane, with room for a melody that outlasts the chords', () => {
  const {slots, width} = laneOf([4, 8], 800, 4);
  expect(slots.map(slot => slot.width)).toEqual([200, 400]);
  expect(width).toBe(800);
});

test('an empty lane has no width', () => {
  expect(laneOf([], 800)).toMatchObject({slots: [], width: 0});
});

test('a drag shows the tiles where the drop will leave them', () => {
  check(anyLane, fc.nat(), fc.nat(), ({slots}, first, second) => {
    const [from, to] = [first % slots.length, second % slots.length];
    const shown = index => slots[index].left + shiftDuringDrag(slots, index, {from, to});
    const order = [...slots.keys()].filter(index => index !== from);
    order.splice(to, 0, from);

    let left = 0;
    for (const index of order) {
      expect(shown(index)).toBe(left);
      left += slots[index].width;
    }
    expect(dropIndex(slots, from, shown(from))).toBe(to);
  });
});
