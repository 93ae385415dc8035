// Builders of small MIDI and MusicXML files, for the readers' tests and benchmark.
export const ascii = text => [...text].map(letter => letter.charCodeAt(0));
export const utf8 = text => new Uint8Array(Buffer.from(text));

const bigEndian = (value, length) =>
  Array.from({length}, (_, index) => (value >>> (8 * (length - 1 - index))) & 0xff);

function variableLength(value) {
  const bytes = [value & 0x7f];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

export const chunk = (id, body) => [...ascii(id), ...bigEndian(body.length, 4), ...body];

// An event is [delta, ...bytes].
export const meta = (delta, type, data) => [delta, 0xff, type, data.length, ...data];
export const tempoEvent = (delta, tempo) => meta(delta, 0x51, bigEndian(60e6 / tempo, 3));
export const meterEvent = (delta, beats, beatType) =>
  meta(delta, 0x58, [beats, Math.log2(beatType), 24, 8]);
export const noteEvents = (pitch, ticks, channel = 0) => [
  [0, 0x90 | channel, pitch, 100],
  [ticks, 0x80 | channel, pitch, 0],
];

export const eventBytes = events =>
  events.flatMap(([delta, ...bytes]) => [...variableLength(delta), ...bytes]);
export const track = events => chunk('MTrk', eventBytes([...events, meta(0, 0x2f, [])]));

export function midiFile(chunks, {format = 1, division = 480, trackCount = chunks.length} = {}) {
  const header = [format, trackCount, division].flatMap(field => bigEndian(field, 2));
  return Uint8Array.from(chunk('MThd', header).concat(chunks.flat()));
}

// xmlNote('F#4', 2, '<tie type="start"/>')
export function xmlNote(name, duration, extra = '') {
  const [, step, sharp, octave] = /^([A-G])(#?)(\d)$/.exec(name);
  const pitch = `<step>${step}</step>${sharp && '<alter>1</alter>'}<octave>${octave}</octave>`;
  return `<note>${extra}<pitch>${pitch}</pitch><duration>${duration}</duration></note>`;
}

export const xmlMeter = (beats, beatType) =>
  `<attributes><time><beats>${beats}</beats><beat-type>${beatType}</beat-type></time></attributes>`;

// One part with these bars, at one division to the beat.
export function xmlScore(bars, {name = 'Tune', prolog = '', partInfo = ''} = {}) {
  const divisions = '<attributes><divisions>1</divisions></attributes>';
  const measures = bars.map(
    (bar, index) => `<measure number="${index + 1}">${index ? '' : divisions}${bar}</measure>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>${prolog}
<score-partwise version="3.1">
<part-list><score-part id="P1"><part-name>${name}</part-name>${partInfo}</score-part></part-list>
<part id="P1">${measures.join('\n')}</part>
</score-partwise>`;
}

export const triples = notes => notes.map(note => [note.pitch, note.startBeat, note.durationBeats]);
export const refusedAs = reason => expect.objectContaining({reason});
