export {writeMidi} from './midi/writeMidi.js';
export {writeMusicXml} from './musicxml/writeMusicXml.js';
export {readMusicFile} from './readMusicFile.js';
