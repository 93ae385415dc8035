const NO_LOCK = {ref: undefined, lock() {}, unlock() {}};

// On devices an active gesture stops the scroll view by itself; see the web twin.
export const useScrollLock = () => NO_LOCK;
