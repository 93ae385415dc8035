export {generateCandidates} from './generation/generateCandidates.js';
export {detectKey} from './melody/detectKey.js';
export {harmonizeMelody} from './melody/harmonizeMelody.js';
export {voiceChords} from './voicing/voiceChords.js';
