export const MAX_NAME_LENGTH = 60;

// By code point, so that an emoji counts once and is never cut in half.
const cut = (text, length) => [...text].slice(0, length).join('').trimEnd();

// Gives the key of the message in `basics`, or null for a good name.
export function nameProblem(text) {
  const name = text.trim();
  if (name === '') return 'nameEmpty';
  return [...name].length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

// Trims and shortens `text`, and numbers it if the Set `taken` has it: "Song (2)", "Song (3)".
export function uniqueName(text, taken) {
  let name = cut(text.trim(), MAX_NAME_LENGTH);
  // A copy of "Song (2)" is "Song (3)". Four digits are more likely a year.
  const [, stem = name, last = 1] = /^(.+) \(([1-9]\d{0,2})\)$/.exec(name) ?? [];
  for (let number = Number(last) + 1; taken.has(name); number++) {
    const suffix = ` (${number})`;
    name = cut(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
