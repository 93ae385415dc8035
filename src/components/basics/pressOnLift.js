const SETTLING_MS = 150;

let lastScroll = -Infinity;
let isPlainTap = false;

function begin({touches, timeStamp}) {
  const mayStopFling = timeStamp - lastScroll < SETTLING_MS;
  const endsTyping = document.activeElement.tagName === 'INPUT';
  isPlainTap = touches.length === 1 && !mayStopFling && !endsTyping;
}

function lift(event) {
  const control = event.target.closest('[data-touchable]');
  if (!control || !isPlainTap || !event.cancelable) return;
  event.preventDefault();
  control.click();
}

// A device presses a control as the finger lifts. A browser first paints, and then acts out a mouse,
// which takes a quarter of a tap's time. Any touch that is not a plain tap is left to the browser.
export function pressOnLift() {
  const watching = {capture: true, passive: true};
  window.addEventListener('scroll', event => (lastScroll = event.timeStamp), watching);
  window.addEventListener('touchstart', begin, watching);
  window.addEventListener('touchmove', () => (isPlainTap = false), watching);
  window.addEventListener('touchend', lift);
}
