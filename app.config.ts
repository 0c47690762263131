import type { ExpoConfig } from 'expo/config';

const CAMERA_PERMISSION = 'Reblank uses the camera only to photograph your papers.';
const PHOTOS_PERMISSION = 'Reblank opens only the photos of papers that you choose.';
const APPLICATION_ID = 'app.reblank';

// A release build cannot send cleartext requests, and the app appends paths that start with a slash.
const API_URL_PATTERN = /^https:\/\/.*[^/]$/;

const apiUrl = process.env.API_URL;
const isReleaseBuild = process.env.EAS_BUILD && process.env.EAS_BUILD_PROFILE !== 'development';
if (isReleaseBuild && !API_URL_PATTERN.test(apiUrl ?? '')) {
  throw new Error(`API_URL must be an https URL without a trailing slash, but is ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Reblank',
  slug: 'reblank',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  locales: { 'zh-Hans': './src/assets/locales/zh-Hans.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: '#00a274' },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#f8fafc',
        dark: { backgroundColor: '#0b1220' },
      },
    ],
    'expo-font',
    'expo-mail-composer',
    'expo-sqlite',
    'expo-web-browser',
  ],
  extra: { apiUrl },
};

export default config;
