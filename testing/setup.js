require('@shopify/react-native-skia/jestSetup');

// The library's mock renders a sheet in place. The app's sheets render outside their screen.
jest.mock('@gorhom/bottom-sheet', () => {
  const mock = require('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = require('@gorhom/portal');
  class BottomSheetModal extends mock.BottomSheetModal {
    render() {
      return <Portal>{super.render()}</Portal>;
    }
  }
  return { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});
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

// The library's own cleanup first yields to timers, whose updates would fall outside act().
if (expect.getState().testPath.endsWith('.tsx')) {
  afterEach(() => require('@testing-library/react-native/pure').cleanup());
}
