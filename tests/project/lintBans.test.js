// A ban that a change to eslint.config.js has switched off fails silently, so each is tried here.
import {ESLint} from 'eslint';
import config from '../../eslint.config';

// Given in place of its path, since Jest cannot run the import() that ESLint would load it with.
const eslint = new ESLint({overrideConfigFile: true, overrideConfig: config});

async function bansOn(code, filePath) {
  const [{messages}] = await eslint.lintText(code, {filePath});
  expect(messages.filter(message => message.fatal)).toEqual([]);
  return messages
    .filter(({ruleId, severity}) => severity === 2 && ruleId.includes('no-restricted'))
    .map(({message}) => message)
    .join('\n');
}

const EVERY_KIND_OF_FILE = [
  'app/sample.js',
  'src/hooks/sample.js',
  'src/services/files/sample.web.js',
  'src/formats/sample.js',
  'src/music/sample.js',
];

describe.each(EVERY_KIND_OF_FILE)('in %s', file => {
  test.each([
    'fetch(address);',
    'globalThis.fetch(address);',
    'const {fetch: get} = window;',
    'new XMLHttpRequest();',
    'new WebSocket(address);',
    'new EventSource(address);',
    'new RTCPeerConnection();',
    'navigator.sendBeacon(address);',
    'Linking.openURL(address);',
    'File.downloadFileAsync(address, folder);',
    'file.upload(address);',
    "image({uri: 'https://example.invalid/a.png'});",
  ])('the network is banned: %s', async code => {
    expect(await bansOn(code, file)).toContain('no network calls');
  });

  test.each(['expo/fetch', 'expo-file-system/legacy'])('%s cannot be imported', async name => {
    expect(await bansOn(`import '${name}';`, file)).toContain('import is restricted');
  });

  test.each([
    'notes.toSorted();',
    'Object.groupBy(notes, pitchOf);',
    'notes.values().map(pitchOf);',
    'new DOMParser();',
    'new Intl.PluralRules();',
  ])('what Hermes lacks is banned: %s', async code => {
    expect(await bansOn(code, file)).toContain('Hermes');
  });

  test.each(["<Row>{' '}<Icon /></Row>;", '<Row><Icon /> <Icon /></Row>;'])(
    'a loose space is banned: %s',
    async code => expect(await bansOn(code, file)).toContain('inside a Text'),
  );

  test('ordinary code passes', async () => {
    expect(await bansOn('Object.values(notes).map(pitchOf).sort();', file)).toBe('');
  });
});

test('only the loader of bundled samples on the web may fetch', async () => {
  expect(await bansOn('fetch(asset);', 'src/services/audio/loadSample.web.js')).toBe('');
  expect(await bansOn('fetch(asset);', 'src/services/audio/loadSample.js')).not.toBe('');
});

test.each([
  ['hooks', '~/pages/settings/Settings'],
  ['redux', '~/hooks/useSettings'],
  ['services', '~/redux/settings'],
  ['services', '~/components/basics/Button'],
  ['formats', '../services/files/fileTypes.js'],
  ['music', '../formats/fileName.js'],
  ['music', '../common/theme.js'],
  ['components', '~/redux/settings'],
  ['common', '~/components/basics/Button'],
])('%s cannot import %s', async (layer, name) => {
  expect(await bansOn(`import '${name}';`, `src/${layer}/sample.js`)).toContain('restricted zone');
});

test('a layer can import those after it', async () => {
  expect(await bansOn("import '~/redux/settings';", 'src/hooks/sample.js')).toBe('');
});

test.each(['Math.random();', 'Date.now();', "import 'react';"])(
  'the engine is kept pure: %s',
  async code => {
    expect(await bansOn(code, 'src/music/sample.js')).not.toBe('');
  },
);
