const listeners = new Set();

// Gives the function that ends the watching.
export function watchInterruptions(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function interrupt() {
  for (const listener of listeners) listener();
}
