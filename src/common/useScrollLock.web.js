import {useState} from 'react';

function createLock() {
  let isLocked = false;
  const holdStill = event => isLocked && event.cancelable && event.preventDefault();
  return {
    ref(element) {
      for (const type of ['touchmove', 'touchend', 'contextmenu']) {
        element?.addEventListener(type, holdStill, {passive: false});
      }
    },
    lock() {
      isLocked = true;
    },
    unlock() {
      isLocked = false;
    },
  };
}

// Stops the browser from scrolling, opening its menu or acting out a mouse, for a touch that starts
// inside the view given `ref`.
export const useScrollLock = () => useState(createLock)[0];
