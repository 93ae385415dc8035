import {cleanText} from '../cleanText.js';

const ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};

export const escapeText = text => cleanText(text).replace(/[&<>"]/g, sign => ESCAPES[sign]);

// `content` and `attributes` are markup already: a user's words go through escapeText first.
export function element(name, content = '', attributes = '') {
  const opening = attributes ? `${name} ${attributes}` : name;
  return content === '' ? `<${opening}/>` : `<${opening}>${content}</${name}>`;
}

// An element with each child on a line of its own.
export const block = (name, children, attributes) =>
  element(name, `\n${children.join('\n')}\n`, attributes);
