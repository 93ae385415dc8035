export const createContext = sampleRate => new AudioContext({sampleRate});

export function setEndedHandler(source, handler) {
  source.onended = handler;
}
