import {i18n, LANGUAGES} from './i18n';

const flatten = (value, path) =>
  typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value).flatMap(([key, inner]) => flatten(inner, [...path, key]));

const stringsOf = language => flatten(i18n.getResourceBundle(language, 'translation'), []);

// Languages differ in their plural forms, so those count as one key.
const placeholdersOf = language =>
  Object.fromEntries(
    stringsOf(language)
      .filter(([key]) => !/_(zero|two|few|many)$/.test(key))
      .map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );

test.each(LANGUAGES.filter(code => code !== 'en'))(
  '%s has the keys and placeholders of English',
  language => {
    expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
  },
);

test.each(LANGUAGES)('%s has no blank string', language => {
  expect(stringsOf(language).filter(([, text]) => text.trim() === '')).toEqual([]);
});
