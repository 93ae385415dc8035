import {useEffect, useEffectEvent, useRef} from 'react';
import {afterPaint} from '~/common/afterPaint';
import './focusRing.css';

const TABBABLE = 'input, button:enabled, [tabindex="0"]';

const setPointing = isOn => document.documentElement.toggleAttribute('data-pointing', isOn);
window.addEventListener('keydown', () => setPointing(false), true);
window.addEventListener('pointerdown', () => setPointing(true), true);

let cancelMove;

// Focusing lays the page out, which costs least just after a frame has done so.
export function moveFocus(element) {
  cancelMove?.();
  cancelMove = afterPaint(() => element?.focus({preventScroll: true}));
}

export const focusField = field => moveFocus(field);

// The sheet's `aria-modal` covers the page. `inert` would have the browser style all of it again.
export const coveredProps = () => null;

// Props for a sheet's view, which holds the focus and gives it back. Escape calls `onClose`.
export function useModalFocus(onClose) {
  const ref = useRef(null);
  const hear = useEffectEvent(event => {
    if (event.key === 'Escape') onClose();
    if (event.key !== 'Tab') return;
    const stops = [...ref.current.querySelectorAll(TABBABLE)];
    if (event.shiftKey) stops.reverse();
    const place = stops.indexOf(document.activeElement);
    if (place >= 0 && place < stops.length - 1) return;
    event.preventDefault();
    stops[0]?.focus();
  });
  useEffect(() => {
    const opener = document.activeElement;
    const listener = event => hear(event);
    moveFocus(ref.current);
    window.addEventListener('keydown', listener, true);
    return () => {
      window.removeEventListener('keydown', listener, true);
      moveFocus(opener);
    };
  }, []);
  return {ref, tabIndex: -1};
}
