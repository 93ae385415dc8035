// Exported files as outside libraries read them, so that no code of ours judges its own output.
import {XMLParser} from 'fast-xml-parser';
import midiFile from 'midi-file';

const SEMITONES_OF_STEP = {C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11};
const TICKS_PER_BEAT = 480;

const inOrder = notes => notes.sort((a, b) => a.start - b.start || a.pitch - b.pitch);

// What a project's files should hold: {chords, melody}, each [{pitch, start, end}] in ticks.
export function expectedNotes({chords, melody = []}) {
  const inTicks = (pitch, {startBeat, durationBeats}) => ({
    pitch,
    start: startBeat * TICKS_PER_BEAT,
    end: (startBeat + durationBeats) * TICKS_PER_BEAT,
  });
  return {
    chords: inOrder(chords.flatMap(chord => chord.voicedNotes.map(pitch => inTicks(pitch, chord)))),
    melody: inOrder(melody.map(note => inTicks(note.pitch, note))),
  };
}

// Like a synthesizer, this ends the latest note of a pitch, so a late note-off cuts it short.
function readTrack(messages) {
  let tick = 0;
  const events = messages.map(message => ({...message, tick: (tick += message.deltaTime)}));
  const notes = [];
  for (const {type, noteNumber: pitch, velocity, tick: at} of events) {
    if (type === 'noteOn' && velocity > 0) notes.push({pitch, start: at});
    else if (type === 'noteOn' || type === 'noteOff') {
      notes.findLast(note => note.pitch === pitch && note.end === undefined).end = at;
    }
  }
  return {notes: inOrder(notes), all: type => events.filter(event => event.type === type)};
}

// {header, tempo, tracks: [{notes, all(type)}]}
export function readMidiBack(bytes) {
  const {header, tracks: messages} = midiFile.parseMidi(bytes);
  const tracks = messages.map(readTrack);
  const tempo = Math.round(60_000_000 / tracks[0].all('setTempo')[0].microsecondsPerBeat);
  return {header, tempo, tracks};
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
});

// {name, attributes, children, text, all(name), one(name)}
function toNode(entry) {
  const name = Object.keys(entry).find(key => key !== ':@');
  const children = entry[name].filter(child => !('#text' in child)).map(toNode);
  return {
    name,
    children,
    attributes: entry[':@'] ?? {},
    text: entry[name][0]?.['#text'],
    all: wanted => children.filter(child => child.name === wanted),
    one: wanted => children.find(child => child.name === wanted),
  };
}

const numberIn = (node, name) => Number(node.one(name)?.text ?? 0);

const midiOf = pitch =>
  (numberIn(pitch, 'octave') + 1) * 12 +
  SEMITONES_OF_STEP[pitch.one('step').text] +
  numberIn(pitch, 'alter');

function readPart(part) {
  const measures = part.all('measure');
  const ticks = TICKS_PER_BEAT / numberIn(measures[0].one('attributes'), 'divisions');
  const [notes, harmonies, barSums] = [[], [], []];
  const tiedOver = new Map();
  let [now, start] = [0, 0];
  for (const measure of measures) {
    const sums = {};
    barSums.push(sums);
    for (const node of measure.children) {
      const length = numberIn(node, 'duration') * ticks;
      if (node.name === 'backup') now -= length;
      if (node.name === 'harmony')
        harmonies.push({node, at: now + numberIn(node, 'offset') * ticks});
      if (node.name !== 'note') continue;
      const voice = node.one('voice').text;
      if (!node.one('chord')) {
        [start, now] = [now, now + length];
        sums[voice] = (sums[voice] ?? 0) + length;
      }
      if (node.one('rest')) continue;

      const pitch = midiOf(node.one('pitch'));
      const tieTypes = node.all('tie').map(tie => tie.attributes.type);
      const note = tieTypes.includes('stop')
        ? tiedOver.get(`${voice} ${pitch} ${start}`)
        : {pitch, start};
      note.end = now;
      if (tieTypes.includes('start')) tiedOver.set(`${voice} ${pitch} ${now}`, note);
      else notes.push(note);
    }
  }
  return {measures, notes: inOrder(notes), harmonies, barSums};
}

// {score, parts: [{measures, notes (ties joined), harmonies: [{node, at}], barSums: [{voice: ticks}]}]}
export function readScoreBack(bytes) {
  const score = toNode(parser.parse(Buffer.from(bytes).toString()).at(-1));
  return {score, parts: score.all('part').map(readPart)};
}
