import {useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {keepInGrid, openingScroll} from './geometry';

const GLIDE = {duration: 600, easing: Easing.out(Easing.cubic)};
// A cubic ease-out over this much travel leaves at the finger's speed.
const GLIDE_SECONDS = GLIDE.duration / 1000 / 3;
// Nearer to its end than this, a glide looks as if it had stopped.
const SETTLED = 12;

// The roll scrolls itself: scroll views go one way at a time, and would compete for its drags.
// It goes to the tune's opening at first, and whenever `tuneNumber` changes.
export function useRollScroll({melody, bars, tuneNumber}, view) {
  const findOpening = () => keepInGrid(openingScroll(melody, view), view, bars);
  const [opening] = useState(findOpening);
  const x = useSharedValue(opening.x);
  const y = useSharedValue(opening.y);
  const goal = useRef(opening);

  const position = () => ({x: x.get(), y: y.get()});

  function moveTo(point, animate = value => value) {
    goal.current = keepInGrid(point, view, bars);
    x.set(animate(goal.current.x));
    y.set(animate(goal.current.y));
  }

  const moveBy = (step, animate) =>
    moveTo({x: goal.current.x + step.x, y: goal.current.y + step.y}, animate);

  const glide = velocity =>
    moveBy({x: velocity.x * GLIDE_SECONDS, y: velocity.y * GLIDE_SECONDS}, value =>
      withTiming(value, GLIDE),
    );

  // Stops a glide, and says whether there was one.
  function halt() {
    const now = position();
    const wasGliding = Math.hypot(goal.current.x - now.x, goal.current.y - now.y) > SETTLED;
    moveTo(now);
    return wasGliding;
  }

  const showOpening = useEffectEvent(() => moveTo(findOpening()));
  const stayInGrid = useEffectEvent(() => moveTo(goal.current));
  useLayoutEffect(() => showOpening(), [tuneNumber]);
  useLayoutEffect(() => stayInGrid(), [bars, view.width, view.height]);

  return {x, y, position, moveTo, moveBy, glide, halt};
}
