import {useEffect, useEffectEvent} from 'react';

// Tells `onWheel` how far {x, y} a wheel or trackpad turned over the view. Shift turns it sideways.
export function useWheel(viewRef, onWheel) {
  const hear = useEffectEvent(event => {
    // Ctrl is the browser's zoom.
    if (event.ctrlKey) return;
    // A sideways swipe would otherwise go back a page.
    event.preventDefault();
    const {deltaX, deltaY, shiftKey} = event;
    onWheel(shiftKey ? {x: deltaX + deltaY, y: 0} : {x: deltaX, y: deltaY});
  });
  useEffect(() => {
    const view = viewRef.current;
    const listener = event => hear(event);
    view.addEventListener('wheel', listener, {passive: false});
    return () => view.removeEventListener('wheel', listener);
  }, [viewRef]);
}
