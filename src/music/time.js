import {BEATS_PER_BAR} from './limits.js';

// A span is a chord or a note: {startBeat, durationBeats}. A beat is a quarter note, from 0.
export const endBeat = span => span.startBeat + span.durationBeats;

export const byStart = (a, b) => a.startBeat - b.startBeat;

export const soundsAt = (span, beat) => span.startBeat <= beat && beat < endBeat(span);

export const overlaps = (a, b) => a.startBeat < endBeat(b) && b.startBeat < endBeat(a);

export const barsNeeded = spans =>
  Math.ceil(spans.reduce((last, span) => Math.max(last, endBeat(span)), 0) / BEATS_PER_BAR);
