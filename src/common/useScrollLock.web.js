import {useState} from 'react';

function createLock() {
  let isLocked = false;
  const holdStill = event => isLocked && event.cancelable && event.preventDefault();
  return {
    ref(element) {
      element?.addEventListener('touchmove', holdStill, {passive: false});
      element?.addEventListener('contextmenu', holdStill);
    },
    lock() {
      isLocked = true;
    },
    unlock() {
      isLocked = false;
    },
  };
}

// Stops the browser from scrolling, or opening its menu, under a drag that starts inside the view given `ref`.
export const useScrollLock = () => useState(createLock)[0];
