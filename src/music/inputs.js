// Where the Generator and a new project start.
export const DEFAULT_INPUTS = {
  tonic: 0,
  spellFlats: false,
  mode: 'ionian',
  bars: 4,
  chordsPerBar: 1,
  voicing: 'close',
  brightness: 50,
  tension: 30,
  tempo: 100,
};
