import {damaged, Refusal} from '../refusal.js';
import {skipPast, unescapeXml} from './xmlText.js';

const MAX_DEPTH = 100;
const CHARACTERS_PER_STEP = 32768;
const MAX_REMEMBERED_TAGS = 4096;
const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';
const [BANG, SLASH, QUESTION_MARK] = [...'!/?'].map(mark => mark.charCodeAt(0));
const TAG_NAME = /^<((?:[^\s<>/="':]+:)?([^\s<>/="':]+))[\s/>]/;
const PLAIN_TAG = /^<[^"'<]*(?:"[^"<]*"[^"'<]*){0,16}$/;
const TAG_MARKS = /["'<>]/g;
const DECLARATION_MARKS = /["'[>]/g;

// The offset after the first of `marks` that lies outside quotes.
function skipPastUnquoted(xml, marks, from) {
  marks.lastIndex = from;
  while (marks.test(xml)) {
    const mark = xml[marks.lastIndex - 1];
    if (mark !== '"' && mark !== "'") return marks.lastIndex;
    marks.lastIndex = skipPast(xml, mark, marks.lastIndex);
  }
  throw damaged('The XML ends inside a tag');
}

// Skips a comment, an instruction or a declaration. A DOCTYPE is skipped up to its "[", and then
// each declaration inside it in turn, so that none is ever acted on.
function skipAside(xml, at) {
  if (xml.startsWith('<!--', at)) return skipPast(xml, '-->', at + 4);
  if (xml.startsWith('<?', at)) return skipPast(xml, '?>', at + 2);
  return skipPastUnquoted(xml, DECLARATION_MARKS, at);
}

function describeTag(source, handlers) {
  const [, fullName, name] = TAG_NAME.exec(source) ?? [];
  if (!name) throw damaged('A tag has no name');
  const {open, text, close} = handlers.get(name) ?? {};
  return {
    source,
    name,
    endTag: `</${fullName}>`,
    isEmpty: source.endsWith('/>'),
    open,
    text,
    close,
  };
}

// Describes a start tag not seen before. `source` runs to the first ">", which may be in quotes.
function learnTag(scan, source, at) {
  const {xml, handlers, knownTags} = scan;
  if (PLAIN_TAG.test(source)) {
    if (knownTags.size >= MAX_REMEMBERED_TAGS) knownTags.clear();
    const tag = describeTag(source, handlers);
    knownTags.set(source, tag);
    return tag;
  }
  const end = skipPastUnquoted(xml, TAG_MARKS, at + 1);
  if (xml[end - 1] !== '>') throw damaged('A tag does not end');
  return describeTag(xml.slice(at, end), handlers);
}

function skipSpacedEndTag(xml, at, {endTag}) {
  const end = skipPast(xml, '>', at);
  if (`${xml.slice(at, end - 1).trimEnd()}>` !== endTag) throw damaged(`${endTag} is missing`);
  return end;
}

// Reads on to the offset `stop`. This is the hot loop: the engine's own string searches do the
// work, and a tag that recurs is taken apart only once.
function readElements(scan, stop) {
  const {xml, knownTags, parents, declaresEntities} = scan;
  let {at, current, text} = scan;
  do {
    const start = xml.indexOf('<', at);
    if (start < 0) throw damaged('The XML is cut short');
    if (current.text) text += unescapeXml(xml.slice(at, start));
    const mark = xml.charCodeAt(start + 1);

    if (mark === BANG || mark === QUESTION_MARK) {
      const isData = xml.startsWith(CDATA_START, start);
      at = isData ? skipPast(xml, CDATA_END, start) : skipAside(xml, start);
      if (isData) text += xml.slice(start + CDATA_START.length, at - CDATA_END.length);
      continue;
    }
    // An entity among elements may stand for notes, which would go missing unseen.
    if (declaresEntities && current.open && xml.slice(at, start).includes('&')) {
      throw damaged('The music depends on an entity');
    }

    if (mark === SLASH) {
      const {endTag} = current;
      at = xml.startsWith(endTag, start)
        ? start + endTag.length
        : skipSpacedEndTag(xml, start, current);
    } else {
      const source = xml.slice(start, xml.indexOf('>', start) + 1);
      if (parents.push(current) > MAX_DEPTH) throw damaged('The XML is nested too deeply');
      current = knownTags.get(source) ?? learnTag(scan, source, start);
      at = start + current.source.length;
      text = '';
      if (current.open) current.open(current.source);
      if (!current.isEmpty) continue;
    }
    if (current.text) current.text(text);
    if (current.close) current.close();
    current = parents.pop();
    if (parents.length === 0) break;
  } while (at < stop);
  Object.assign(scan, {at, current, text});
}

function* findRoot(xml, roots) {
  let declaresEntities = false;
  let at = xml.search(/\S/);
  for (let count = 1; xml[at] === '<' && '!?'.includes(xml[at + 1]); count++) {
    declaresEntities ||= xml.startsWith('<!ENTITY', at);
    at = xml.indexOf('<', skipAside(xml, at));
    if (at < 0) throw damaged('The XML has no elements');
    if (count % 1024 === 0) yield at / xml.length;
  }
  const name = TAG_NAME.exec(xml.slice(at, at + 100))?.[2];
  if (!roots.includes(name)) throw new Refusal('notMusic', 'The file is not MIDI or MusicXML');
  return {at, declaresEntities};
}

// Walks a document whose root is one of `roots`, checking that its tags match, and yields progress.
// `elements` maps a name to its handlers, each optional: open(startTag), text(content), close().
export function* scanXml(xml, roots, elements) {
  const scan = {
    ...(yield* findRoot(xml, roots)),
    xml,
    handlers: new Map(Object.entries(elements)),
    knownTags: new Map(),
    parents: [],
    current: {},
    text: '',
  };
  do {
    yield scan.at / xml.length;
    readElements(scan, scan.at + CHARACTERS_PER_STEP);
  } while (scan.parents.length > 0);
}
