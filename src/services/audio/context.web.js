export const createContext = sampleRate => new AudioContext({sampleRate});

// A browser's first context holds the page while it looks for the speakers.
export const findSpeakers = async () => new AudioContext().close();

export function setEndedHandler(source, handler) {
  source.onended = handler;
}

export function startLooping(_, source) {
  source.loop = true;
}
