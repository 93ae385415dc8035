import 'react-native-gesture-handler/jestSetup';

// The stock mock gives `undefined` for every id.
jest.mock('expo-crypto', () => {
  const {randomUUID, webcrypto} = require('node:crypto');
  return {randomUUID, getRandomValues: array => webcrypto.getRandomValues(array)};
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
