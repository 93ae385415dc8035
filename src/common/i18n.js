import {getLocales} from 'expo-localization';
import {createInstance} from 'i18next';
import {useSyncExternalStore} from 'react';
import {createMemory} from '~/music/memory';
import {createSignal} from './signal';
import * as audio from './strings/audio';
import * as basics from './strings/basics';
import * as editor from './strings/editor';
import * as exportSheet from './strings/export';
import * as generator from './strings/generator';
import * as library from './strings/library';
import * as melody from './strings/melody';
import * as music from './strings/music';
import * as root from './strings/root';
import * as settings from './strings/settings';
import * as staff from './strings/staff';

const AREAS = {
  audio,
  basics,
  editor,
  export: exportSheet,
  generator,
  library,
  melody,
  music,
  root,
  settings,
  staff,
};

export const LANGUAGES = ['en', 'es'];

export const deviceLanguage = () =>
  getLocales()
    .map(locale => locale.languageCode)
    .find(code => LANGUAGES.includes(code)) ?? 'en';

const stringsIn = language =>
  Object.fromEntries(Object.entries(AREAS).map(([area, table]) => [area, table[language]]));

export const i18n = createInstance();

i18n.init({
  resources: Object.fromEntries(LANGUAGES.map(code => [code, {translation: stringsIn(code)}])),
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  nsSeparator: false,
  // React draws every value as text, so escaping would show as &amp;.
  interpolation: {escapeValue: false},
});

// A tap looks up dozens of strings, nearly all of them met before.
function translatorFor(language) {
  const recall = createMemory(400);
  const t = (key, values) =>
    recall(values ? key + JSON.stringify(values) : key, () => i18n.t(key, values));
  return {t, language};
}

let translator = translatorFor(i18n.language);
const {subscribe, notify} = createSignal();

i18n.on('languageChanged', language => {
  if (language === translator.language) return;
  translator = translatorFor(language);
  notify();
});

// Gives {t, language}.
export const useTranslation = () => useSyncExternalStore(subscribe, () => translator);
