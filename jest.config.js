const ESM_PACKAGES = [
  '.*react-native',
  '@?expo',
  'standard-navigation',
  '@fortawesome',
  '@gorhom',
  '@exodus',
  '@reduxjs',
  'react-redux',
  'immer',
];

const shared = {
  moduleNameMapper: {'^~/(.*)$': '<rootDir>/src/$1'},
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

const inNode = (displayName, testMatch) => ({...shared, displayName, testMatch});

const onPlatform = platform => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // As the app is built.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {caller: {name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true}},
    ],
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {'\\.flac$': '<rootDir>/tests/support/assetId.js', ...shared.moduleNameMapper},
  setupFiles: ['<rootDir>/tests/support/nativeModules.js'],
  testMatch: [
    '<rootDir>/src/{common,components,hooks,pages,redux,services}/**/*.test.js',
    '<rootDir>/tests/app/**/*.test.js',
  ],
});

module.exports = {
  // Cold transforms run inside the first test of a file.
  testTimeout: 300000,
  projects: [
    inNode('engine', [
      '<rootDir>/src/{music,formats}/**/*.test.js',
      '<rootDir>/tests/project/**/*.test.js',
    ]),
    onPlatform('ios'),
    onPlatform('android'),
    inNode('corpus', ['<rootDir>/tests/corpus/**/*.test.js']),
  ],
};
