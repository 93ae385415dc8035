import {SIXTEENTH} from '../limits.js';

// Times here count sixteenths. A slot is a whole number of them.
const SLOTS_PER_BEAT = 1 / SIXTEENTH;
const ON_GRID = 0.05;

// Sequencers and players let go early: by up to this share of the note, and this many slots.
const EARLY_RELEASE = {share: 0.21, slots: 2};

// A note halfway between two slots takes the earlier, as the later is likely to have its own.
const nearestSlot = time => Math.max(0, Math.ceil(time - 0.5 - 1e-6));

// Of two notes for one slot, a much longer one wins, and otherwise the one nearer to it.
function winsSlot(note, holder) {
  const [length, heldLength] = [note, holder].map(({start, end}) => end - start);
  if (length > 2 * heldLength || heldLength > 2 * length) return length > heldLength;
  return Math.abs(note.start - holder.slot) < Math.abs(holder.start - holder.slot);
}

// Gives each note a slot. When two want the same, one moves to a free slot on its own side.
function assignSlots(notes, slotCount) {
  const placed = [];
  notes.forEach((note, index) => {
    const slot = nearestSlot(note.start);
    const holder = placed.at(-1);
    if (slot >= slotCount) return;
    if (!holder || holder.slot < slot) {
      placed.push({...note, slot});
      return;
    }
    const isFreeBefore = (placed.at(-2)?.slot ?? -1) < holder.slot - 1;
    const nextWanted = index + 1 < notes.length ? nearestSlot(notes[index + 1].start) : slotCount;
    const isFreeAfter = Math.min(nextWanted, slotCount) > holder.slot + 1;
    const earlyBy = isFreeBefore ? holder.slot - holder.start : 0;
    const lateBy = isFreeAfter ? note.start - holder.slot : 0;
    if (lateBy > 0 && lateBy >= earlyBy) {
      placed.push({...note, slot: holder.slot + 1});
    } else if (earlyBy > 0) {
      placed.push({...note, slot: holder.slot--});
    } else if (winsSlot(note, holder)) {
      placed[placed.length - 1] = {...note, slot: holder.slot};
    }
  });
  return placed;
}

function endSlot({slot, end}, nextSlot) {
  const nearest = Math.round(end);
  const fullEnd = Math.min(nextSlot, Math.ceil(end / SLOTS_PER_BEAT) * SLOTS_PER_BEAT);
  const isReleasedEarly =
    Math.abs(end - nearest) > ON_GRID &&
    fullEnd - end <= Math.min(EARLY_RELEASE.slots, EARLY_RELEASE.share * (fullEnd - slot));
  return Math.min(nextSlot, Math.max(slot + 1, isReleasedEarly ? fullEnd : nearest));
}

// Snaps [{pitch, velocity, start, end}], in beats, to melody notes that never overlap.
export function snapLine(line, totalBeats) {
  const slotCount = totalBeats * SLOTS_PER_BEAT;
  const inSlots = line.map(note => ({
    ...note,
    start: note.start * SLOTS_PER_BEAT,
    end: note.end * SLOTS_PER_BEAT,
  }));
  const placed = assignSlots(inSlots, slotCount);
  return placed.map((note, index) => ({
    pitch: note.pitch,
    startBeat: note.slot * SIXTEENTH,
    durationBeats: (endSlot(note, placed[index + 1]?.slot ?? slotCount) - note.slot) * SIXTEENTH,
    velocity: note.velocity,
  }));
}
