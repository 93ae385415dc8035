import {useMemo, useRef, useState} from 'react';
import {useScrollTarget} from '~/common/useScrollTarget';

// The drawn stretch moves in steps, so scrolling seldom renders.
const STEP = 160;

export function useLaneScroll(laneWidth) {
  const view = useScrollTarget();
  const offset = useRef(0);
  const [step, setStep] = useState(0);

  const scroller = useMemo(() => {
    const track = x => {
      offset.current = x;
      setStep(Math.floor(x / STEP));
    };
    const scrollTo = x => {
      view.scrollTo({x, animated: false});
      track(x);
    };
    return {
      onScroll: event => track(event.nativeEvent.contentOffset.x),
      onContentSizeChange: view.repeat,
      offset: () => offset.current,
      scrollTo,
      // Turns the page when the slot is out of sight.
      reveal({left, width}, contentWidth) {
        const isInSight = left >= offset.current && left + width <= offset.current + laneWidth;
        if (!isInSight) scrollTo(Math.max(0, Math.min(left, contentWidth - laneWidth)));
      },
    };
  }, [laneWidth, view]);

  // When the lane shrinks, its scroll event comes only after the next paint.
  const drawnOf = contentWidth => {
    const left = Math.min(step * STEP, Math.max(0, contentWidth - laneWidth));
    return {from: left - STEP, to: left + laneWidth + 2 * STEP};
  };
  return {scrollRef: view.ref, scroller, drawnOf};
}
