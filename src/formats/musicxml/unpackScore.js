import {Unzip, UnzipInflate, unzipSync, ZipPassThrough} from 'fflate';
import {asStretch, decodeText, hasMark} from '../reading.js';
import {damaged, Refusal} from '../refusal.js';
import {scanXml} from './scanXml.js';
import {attribute} from './xmlText.js';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const CONTAINER = 'META-INF/container.xml';
const SCORE_NAME = /\.(musicxml|xml)$/i;
const SIDE_FILE = /(^|\/)(META-INF\/|__MACOSX\/|\.)/;

// Deflate expands a thousandfold at most, so a small piece bounds both a step and an overshoot.
const BYTES_PER_STEP = 512;
const CHECKED_BYTES_PER_STEP = 32768;

// Bars that differ only by their numbers pack about a hundredfold. Only filler packs tighter than
// this for megabytes on end.
const FILLER = {ratio: 400, bytes: 2 * 1024 * 1024};

export const isZip = bytes => hasMark(bytes, 0, 'PK\x03\x04');

function unzipping(work) {
  try {
    work();
  } catch (cause) {
    throw cause instanceof Refusal ? cause : damaged('The archive cannot be unpacked', {cause});
  }
}

// What the archive claims of each entry, by name: {name, size, packedSize}. Nothing is unpacked.
function listEntries(zip) {
  const entries = new Map();
  let total = 0;
  const filter = ({name, size: packedSize, originalSize}) => {
    entries.set(name, {name, size: originalSize, packedSize});
    total += originalSize;
    if (total > MAX_UNPACKED_BYTES) throw new Refusal('tooLarge', 'It would unpack past 50 MB');
    return false;
  };
  unzipping(() => unzipSync(zip, {filter}));
  return entries;
}

// fflate neither checks an entry's CRC nor tells it, and a flipped bit can unpack to other notes.
// So the CRC of what came out must be found in the archive.
function recordsChecksum(zip, crc) {
  const mark = String.fromCharCode(...[0, 8, 16, 24].map(shift => (crc >>> shift) & 0xff));
  for (let at = zip.length; at > 0;) {
    at = zip.lastIndexOf(crc & 0xff, at - 1);
    if (hasMark(zip, at, mark)) return true;
  }
  return false;
}

function* checksumOf(content) {
  const counter = Object.assign(new ZipPassThrough(''), {ondata() {}});
  for (let at = 0; at < content.length; at += CHECKED_BYTES_PER_STEP) {
    counter.push(content.subarray(at, at + CHECKED_BYTES_PER_STEP));
    yield at / content.length;
  }
  counter.push(new Uint8Array(0), true);
  return counter.crc;
}

// Filler that is on course to pass the limit need not be unpacked to prove it.
function isRunaway(filled, taken, packedSize) {
  const ratio = filled / taken;
  return filled > FILLER.bytes && ratio > FILLER.ratio && ratio * packedSize > MAX_UNPACKED_BYTES;
}

const outgrown = () => damaged('An entry is larger than it claims');

// Streams one entry out, and never past the size that it claims.
function* inflateEntry(zip, {name, size, packedSize}) {
  const content = new Uint8Array(size);
  let filled = 0;
  let taken = 0;
  const unzip = new Unzip(entry => {
    if (entry.name !== name || filled > 0) return;
    // The entry's own header may state a size too.
    if (entry.originalSize > size) throw outgrown();
    taken = 0;
    entry.ondata = (error, piece) => {
      if (error) throw error;
      if (filled + piece.length > size) throw outgrown();
      content.set(piece, filled);
      filled += piece.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; filled < size; at += BYTES_PER_STEP) {
    if (at >= zip.length) throw damaged('An entry is smaller than it claims');
    unzipping(() => unzip.push(zip.subarray(at, at + BYTES_PER_STEP)));
    taken += BYTES_PER_STEP;
    if (isRunaway(filled, taken, packedSize)) throw outgrown();
    yield filled / size;
  }
  return content;
}

function* unpackEntry(zip, entry) {
  const content = yield* asStretch(inflateEntry(zip, entry), 0, 0.5);
  const crc = yield* asStretch(checksumOf(content), 0.5, 1);
  if (!recordsChecksum(zip, crc)) throw damaged('An entry fails its checksum');
  return content;
}

// The scores that the container names. It may also name a PDF or a recording.
function* readContainer(zip, entry) {
  const xml = decodeText(yield* asStretch(unpackEntry(zip, entry), 0, 0.5));
  const paths = [];
  const open = tag => {
    const type = attribute(tag, 'media-type');
    if (!type || type.includes('xml')) paths.push(attribute(tag, 'full-path'));
  };
  yield* asStretch(scanXml(xml, ['container'], {rootfile: {open}}), 0.5, 1);
  return paths;
}

// The bytes of the score in an .mxl archive. Without a container that names it (a zipped folder,
// or a name in another encoding), it is the first XML file.
export function* unpackScore(zip) {
  const entries = listEntries(zip);
  const named = entries.has(CONTAINER)
    ? yield* asStretch(readContainer(zip, entries.get(CONTAINER)), 0, 0.1)
    : [];
  const name =
    named.find(path => entries.has(path)) ??
    [...entries.keys()].find(path => SCORE_NAME.test(path) && !SIDE_FILE.test(path));
  if (name) return yield* asStretch(unpackEntry(zip, entries.get(name)), 0.1, 1);
  if (named.length > 0) throw damaged('The archive lacks the score that it names');
  throw new Refusal('notMusic', 'The archive holds no score');
}
