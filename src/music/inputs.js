// Where the Generator starts.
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

// With sevenths allowed, the strong-beat rule picks them just to hold a passing note.
export const startingInputs = kind =>
  kind === 'harmonization' ? {...DEFAULT_INPUTS, tension: 0} : DEFAULT_INPUTS;
