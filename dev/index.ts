import '@expo/metro-runtime';

import { Platform } from 'react-native';

declare const CanvasKitInit: () => Promise<unknown>;

if (Platform.OS === 'web') {
  // Skia reads the CanvasKit global on import, so the app is imported only once it exists.
  void CanvasKitInit().then((canvasKit) => {
    Object.assign(globalThis, { CanvasKit: canvasKit });
    (require('./startPreview') as typeof import('./startPreview')).startPreview();
  });
} else {
  (require('./startOnPhone') as typeof import('./startOnPhone')).startOnPhone();
}
