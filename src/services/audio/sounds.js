export const SOUNDS = ['piano', 'pad', 'electricPiano'];

// The metronome's wood block, which plays like any other sound.
export const CLICK = 'click';
