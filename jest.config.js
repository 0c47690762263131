const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'styled-components',
];

// The tests that talk to a server use Node's fetch, which expo/fetch would replace.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/testing'],
    testMatch,
    testEnvironment: '<rootDir>/testing/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // On two cores the default is one worker, which leaves a core idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // Rules and services run once; screens and components run under both presets, unless named for one.
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx', '!**/*.android.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
