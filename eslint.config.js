const expo = require('eslint-config-expo/flat');
const {defineConfig} = require('eslint/config');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = ['pages', 'hooks', 'redux', 'services', 'formats', 'music'];
const folder = name => `./src/${name}`;
const zones = [
  ...LAYERS.map((layer, index) => ({
    target: folder(layer),
    from: ['./app', ...LAYERS.slice(0, index).map(folder)],
  })),
  {target: folder('components'), from: LAYERS.slice(0, -1).map(folder)},
  {target: folder('common'), from: [...LAYERS.slice(0, -1), 'components'].map(folder)},
  {target: LAYERS.slice(2).map(folder), from: folder('components')},
  {target: [folder('formats'), folder('music')], from: folder('common')},
];

const banned = (message, entries) => entries.map(entry => ({...entry, message}));
const named = names => names.map(name => ({name}));

const HERMES = 'Hermes, the engine on devices, lacks this.';
const OFFLINE = 'The app makes no network calls.';
const PURE = 'Music and formats take the seed and the time as arguments.';

const hermesGlobals = banned(HERMES, named(['DOMParser', 'Iterator']));
const networkGlobals = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
];
const restrictedProperties = [
  ...banned(HERMES, [
    {property: 'toSorted'},
    {object: 'Object', property: 'groupBy'},
    {object: 'Map', property: 'groupBy'},
    {object: 'Intl', property: 'PluralRules'},
    {object: 'Intl', property: 'Segmenter'},
    {object: 'Intl', property: 'RelativeTimeFormat'},
    {object: 'Intl', property: 'ListFormat'},
  ]),
  ...banned(
    OFFLINE,
    [
      ...networkGlobals,
      'sendBeacon',
      'openURL',
      'downloadFileAsync',
      'createDownloadTask',
      'createUploadTask',
      'upload',
    ].map(property => ({property})),
  ),
];
const iteratorHelper =
  'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|forEach|flatMap|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])';
const looseSpace =
  'JSXText[value=/^ +$/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/^ +$/]';
const networkImports = {group: ['expo/fetch', 'expo-file-system/legacy'], message: OFFLINE};
const TESTS = ['**/*.test.js'];

module.exports = defineConfig([
  {ignores: ['dist', '.expo', 'ios', 'android', 'test-results']},
  expo,
  {
    settings: {'import/resolver': {typescript: {project: './jsconfig.json'}}},
    rules: {
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      // styled-components, i18next and fast-check export the same thing by default and by name.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', {zones}],
      'no-restricted-globals': [
        'error',
        ...hermesGlobals,
        ...banned(OFFLINE, named(networkGlobals)),
      ],
      'no-restricted-imports': ['error', {patterns: [networkImports]}],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': [
        'error',
        {selector: iteratorHelper, message: HERMES},
        {selector: looseSpace, message: 'On a device, even a space must be inside a Text.'},
        {selector: 'Literal[value=/^(https?|wss?):/]', message: OFFLINE},
      ],
    },
  },
  {
    files: ['src/music/**', 'src/formats/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {group: ['react*', 'expo*', '~/*'], message: 'This code also runs in plain Node.'},
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...restrictedProperties,
        ...banned(PURE, [
          {object: 'Math', property: 'random'},
          {object: 'Date', property: 'now'},
        ]),
      ],
    },
  },
  {
    // The one place that loads bundled assets on the web.
    files: ['src/services/audio/loadSample.web.js'],
    rules: {'no-restricted-globals': ['error', ...hermesGlobals]},
  },
  {
    files: ['*.js', 'scripts/**', 'plugins/**', 'reports/**', 'tests/**', ...TESTS],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
]);
