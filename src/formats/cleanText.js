const FIRST_SURROGATE = '\ud800';
const LAST_SURROGATE = '\udfff';
const NON_CHARACTERS = '\ufffe\uffff';

// Splitting by code point leaves a surrogate alone only when its pair is missing.
function isWritable(character) {
  if (character.length > 1) return true;
  if (character >= FIRST_SURROGATE && character <= LAST_SURROGATE) return false;
  return character >= ' ' && !NON_CHARACTERS.includes(character);
}

// One line of text, without what XML forbids or UTF-8 cannot hold.
export const cleanText = text => [...text.replace(/[\t\r\n]+/g, ' ')].filter(isWritable).join('');
