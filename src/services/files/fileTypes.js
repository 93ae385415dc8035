// What other apps know each export format by. iOS learns MusicXML's UTI from app.json.
export const FILE_TYPES = {
  midi: {mimeType: 'audio/midi', UTI: 'public.midi-audio'},
  musicxml: {
    mimeType: 'application/vnd.recordare.musicxml+xml',
    UTI: 'com.recordare.musicxml.uncompressed',
  },
};
