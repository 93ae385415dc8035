import {damaged} from '../refusal.js';

const PREDEFINED = {amp: '&', lt: '<', gt: '>', quot: '"', apos: "'"};
const REFERENCE = /&(?:(amp|lt|gt|quot|apos)|#(\d{1,8})|#x([\da-fA-F]{1,8}));/g;
const LAST_CODE_POINT = 0x10ffff;

function resolve(reference, name, decimal, hex) {
  if (name) return PREDEFINED[name];
  const codePoint = decimal ? Number(decimal) : parseInt(hex, 16);
  return codePoint <= LAST_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
}

// Resolves XML's own references. An entity that the file declares stays as it is written.
export const unescapeXml = text => (text.includes('&') ? text.replace(REFERENCE, resolve) : text);

export function readNumber(text) {
  const number = Number(text);
  if (Number.isFinite(number) && (number !== 0 || text.includes('0'))) return number;
  throw damaged('A number is garbled');
}

export function skipPast(xml, ending, from) {
  const at = xml.indexOf(ending, from);
  if (at < 0) throw damaged(`The XML ends before "${ending}"`);
  return at + ending.length;
}

// The value of an attribute in a start tag's source, or undefined.
export function attribute(tag, name) {
  if (!tag.includes(name)) return undefined;
  for (let at = 0, equals; (equals = tag.indexOf('=', at)) >= 0;) {
    let open = equals + 1;
    while (tag.charCodeAt(open) <= 32) open++;
    if (tag[open] !== '"' && tag[open] !== "'") throw damaged('An attribute has no quotes');
    const end = skipPast(tag, tag[open], open + 1);
    const before = tag.slice(at, equals).trimEnd();
    if (before.endsWith(name) && before.charCodeAt(before.length - name.length - 1) <= 32) {
      return unescapeXml(tag.slice(open + 1, end - 1)).trim();
    }
    at = end;
  }
  return undefined;
}
