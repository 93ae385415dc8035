import {useMemo, useState} from 'react';
import {Gesture, PointerType} from 'react-native-gesture-handler';
import {useStableActions} from '~/common/useLatestCallback';
import {noteAt} from '~/music/editing/melodyEdits';
import {SIXTEENTH} from '~/music/limits';
import {locate} from './geometry';

const SLOP = 8;
const HOLD_MS = 400;

// What each touch means is settled once, as it starts to move:
//   tap                    draws or deletes a note; on the keys, sounds the pitch
//   drag a note sideways   its end follows the finger
//   hold, then drag        draws a note and sets its length (a mouse need not hold)
//   any other drag         scrolls
// A touch that stops a glide never edits.
function touchHandlers({melody, onSound}, {view, scroll, editing}, touch) {
  function land(event) {
    const wasGliding = scroll.halt();
    const cell = locate(event, scroll.position(), view);
    Object.assign(touch, {
      cell: wasGliding ? {zone: 'margin'} : cell,
      first: event,
      last: event,
      note: null,
    });
  }

  function grab(mayDraw) {
    if (touch.cell.zone !== 'grid') return;
    touch.note = noteAt(melody, touch.cell) ?? (mayDraw ? editing.draw(touch.cell) : null);
    touch.beats = touch.note?.durationBeats;
    if (touch.note) editing.preview(touch.note, touch.beats);
  }

  function startDrag(event) {
    const isSideways = Math.abs(event.x - touch.first.x) > Math.abs(event.y - touch.first.y);
    if (isSideways) grab(event.pointerType === PointerType.MOUSE);
    follow(event);
  }

  function follow(event) {
    if (!touch.note) {
      scroll.moveBy({x: touch.last.x - event.x, y: touch.last.y - event.y});
      touch.last = event;
    } else if (touch.last !== touch.first || Math.abs(event.x - touch.first.x) > SLOP / 2) {
      // Until then, a held finger is only trembling.
      touch.last = event;
      touch.beats = locate(event, scroll.position(), view).beat + SIXTEENTH - touch.note.startBeat;
      editing.preview(touch.note, touch.beats);
    }
  }

  function release({velocityX, velocityY}, isFinished) {
    editing.endPreview();
    if (!isFinished) return;
    if (touch.note) editing.setLength(touch.note, touch.beats);
    else scroll.glide({x: -velocityX, y: -velocityY});
  }

  function tap() {
    if (touch.cell.zone === 'grid') editing.toggle(touch.cell);
    if (touch.cell.zone === 'keys') onSound(touch.cell.pitch);
  }

  return {land, startDrag, hold: () => grab(true), follow, release, tap};
}

function rollGesture({land, startDrag, hold, follow, release, tap}) {
  const pan = () => Gesture.Pan().runOnJS(true).maxPointers(1).onUpdate(follow).onEnd(release);
  return Gesture.Race(
    pan().withTestId('roll-drag').minDistance(SLOP).onBegin(land).onStart(startDrag),
    pan().activateAfterLongPress(HOLD_MS).onStart(hold),
    Gesture.Tap().withTestId('roll-tap').runOnJS(true).maxDistance(SLOP).onStart(tap),
  );
}

export function useRollGestures(props, roll) {
  // The touch in progress, which outlasts the renders that it causes.
  const [touch] = useState({});
  const handlers = useStableActions(touchHandlers(props, roll, touch));
  return useMemo(() => rollGesture(handlers), [handlers]);
}
