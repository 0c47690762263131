require('@shopify/react-native-skia/jestSetup');

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { webcrypto } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

// Expo's URL creates object URLs through a native module.
const { createObjectURL, revokeObjectURL } = require('node:url').URL;
Object.assign(URL, { createObjectURL, revokeObjectURL });
