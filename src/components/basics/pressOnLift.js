const SETTLING_MS = 150;
// No control listens for these, but React would look for listeners on every tap.
const UNHEARD = ['gotpointercapture', 'lostpointercapture', 'pointerout'];

let lastScroll = -Infinity;
// The control under a finger that has not moved.
let held = null;

// Not every browser shows `:active` under a finger.
function hold(control) {
  held?.removeAttribute('data-held');
  held = control;
  held?.setAttribute('data-held', '');
}

function begin({target, touches, timeStamp}) {
  const mayStopFling = timeStamp - lastScroll < SETTLING_MS;
  hold(touches.length === 1 && !mayStopFling ? target.closest('button') : null);
}

function lift(event) {
  const control = held;
  hold(null);
  if (!control || !event.cancelable) return;
  event.preventDefault();
  if (document.activeElement.tagName === 'INPUT') document.activeElement.blur();
  // React first renders what the end of the typing changed.
  queueMicrotask(() => control.click());
}

// A device presses a control as the finger lifts. A browser first paints, and then acts out a mouse,
// which takes a quarter of a tap's time. Any touch that is not a plain tap is left to the browser.
export function pressOnLift() {
  const watching = {capture: true, passive: true};
  window.addEventListener('scroll', event => (lastScroll = event.timeStamp), watching);
  window.addEventListener('touchstart', begin, watching);
  window.addEventListener('touchmove', () => hold(null), watching);
  window.addEventListener('touchcancel', () => hold(null), watching);
  window.addEventListener('touchend', lift);
  for (const type of UNHEARD) {
    window.addEventListener(type, event => held && event.stopPropagation(), watching);
  }
}
