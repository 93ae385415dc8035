import {useCallback, useRef, useState} from 'react';
import {useStableActions} from '~/common/useLatestCallback';
import {useScrollTarget} from '~/common/useScrollTarget';

// Scrolling redraws once in this many pixels, and this much is drawn beyond each edge.
export const SCROLL_STEP = 64;

// The size and scroll position of a ScrollView that is given `scrollProps`.
// reveal({top, bottom}) scrolls a stretch of its content into sight, or its top if it is too tall.
export function useViewport() {
  const {ref, scrollTo, repeat} = useScrollTarget();
  const exact = useRef({offset: 0, height: 0});
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const [offset, setOffset] = useState(0);

  const reveal = useCallback(
    ({top, bottom}) => {
      const view = exact.current;
      const end = Math.min(bottom, top + view.height);
      if (top >= view.offset - 1 && end <= view.offset + view.height + 1) return;
      // Gliding a long way would draw every system on the road.
      scrollTo({y: top, animated: Math.abs(top - view.offset) <= 2 * view.height});
    },
    [scrollTo],
  );

  const handlers = useStableActions({
    onLayout: ({nativeEvent: {layout}}) => {
      exact.current.height = layout.height;
      setHeight(Math.floor(layout.height));
    },
    // The content's width leaves out a browser's scroll bar.
    onContentSizeChange: contentWidth => {
      setWidth(Math.floor(contentWidth));
      repeat();
    },
    onScroll: ({nativeEvent: {contentOffset}}) => {
      exact.current.offset = contentOffset.y;
      setOffset(Math.round(contentOffset.y / SCROLL_STEP) * SCROLL_STEP);
    },
  });
  return {width, height, offset, reveal, scrollProps: {ref, scrollEventThrottle: 16, ...handlers}};
}
