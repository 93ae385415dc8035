import {useEffect, useMemo, useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {useLatestCallback} from '~/common/useLatestCallback';
import {useScrollLock} from '~/common/useScrollLock';
import {clamp} from '~/music/limits';
import {dropIndex, slotAt} from './laneLayout';

const LONG_PRESS_MS = 300;

const EDGE = 72;
const TOP_SPEED = 1.2;
const LONGEST_FRAME_MS = 50;

// Pixels a millisecond: faster the deeper the finger is in either edge of the lane.
function edgeSpeed(x, laneWidth) {
  const depth = Math.min(0, x - EDGE) + Math.max(0, x - (laneWidth - EDGE));
  return clamp(depth / EDGE, {min: -1, max: 1}) * TOP_SPEED;
}

// One gesture serves the whole lane, so it outlives the tiles that scroll out of sight.
// `drag` is null or {from, to, grip, isAtEdge}; `grip` is where in its slot the tile is held.
export function useTileDrag({layout, laneWidth, scroller, onMove, onPress}) {
  const [begun, setDrag] = useState(null);
  // An undo under the finger calls the drag off.
  const drag = begun?.layout === layout ? begun : null;
  const fingerX = useSharedValue(0);
  const scrollLock = useScrollLock();
  const isHeld = useRef(false);
  // The same as `fingerX`, which on a device is written a moment later.
  const finger = useRef(0);

  const targetOf = ({from, grip}) =>
    dropIndex(layout.slots, from, scroller.offset() + finger.current - grip);

  function follow(x) {
    finger.current = x;
    fingerX.set(x);
    if (!drag) return;
    const [to, isAtEdge] = [targetOf(drag), edgeSpeed(x, laneWidth) !== 0];
    if (to !== drag.to || isAtEdge !== drag.isAtEdge) setDrag(now => now && {...now, to, isAtEdge});
  }

  const lift = useLatestCallback(({x}) => {
    const from = slotAt(layout.slots, scroller.offset() + x);
    if (from < 0) return;
    scrollLock.lock();
    isHeld.current = true;
    follow(x);
    setDrag({layout, from, to: from, grip: scroller.offset() + x - layout.slots[from].left});
  });

  const move = useLatestCallback(({x}) => follow(x));

  const drop = useLatestCallback((_, completed) => {
    scrollLock.unlock();
    setTimeout(() => (isHeld.current = false));
    // After a move, the tiles stay as they are until their new layout comes.
    if (completed && drag && targetOf(drag) !== drag.from) onMove(drag.from, targetOf(drag));
    else setDrag(null);
  });

  const scrollOn = useLatestCallback(elapsedMs => {
    const travel = edgeSpeed(finger.current, laneWidth) * Math.min(elapsedMs, LONGEST_FRAME_MS);
    const range = {min: 0, max: Math.max(0, layout.width - laneWidth)};
    scroller.scrollTo(clamp(scroller.offset() + travel, range));
    follow(finger.current);
  });

  const isScrolling = Boolean(drag?.isAtEdge);
  useEffect(() => {
    if (!isScrolling) return undefined;
    let before;
    let frame = requestAnimationFrame(function onFrame(now) {
      scrollOn(now - (before ?? now));
      before = now;
      frame = requestAnimationFrame(onFrame);
    });
    return () => cancelAnimationFrame(frame);
  }, [scrollOn, isScrolling]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(lift)
        .onUpdate(move)
        .onEnd(drop),
    [drop, lift, move],
  );

  // A mouse ends a drag with a click on the tile.
  const press = useLatestCallback(id => isHeld.current || onPress(id));

  return {gesture, press, drag, fingerX, lockRef: scrollLock.ref};
}
