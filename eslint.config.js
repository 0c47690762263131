const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers below it.
const LAYERS = [
  ['root'],
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['services'],
  ['database', 'api', 'imaging', 'platform'],
  ['theme', 'i18n'],
  ['domain'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];

function createLayerConfig(directories, index) {
  const higherLayers = LAYERS.slice(0, index).flat();
  const patterns = [
    { regex: '^(@dev|@testing|(\\.\\./)+(dev|testing))/', message: 'src/ ships without dev/.' },
    ...higherLayers.map((name) => ({
      regex: `^(@/|(\\.\\./)+)${name}(/|$)`,
      message: `${name}/ is a higher layer than ${directories.join('/, ')}/.`,
    })),
  ];
  if (index < LAYERS.findIndex((layer) => layer.includes('services'))) {
    patterns.push({ regex: '^@/database/', message: 'Reach the database through a service.' });
  }
  return {
    files: directories.map((name) => `src/${name}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'dist/',
    'dev/dist/',
    'dev/public/',
    '**/.expo/',
    'ios/',
    'android/',
    'test-results/',
    'src/api/schema.d.ts',
    'src/database/migrations/',
  ]),
  expoConfig,
  {
    rules: {
      // The compiler and the bundler resolve imports; these rules parse every package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  ...LAYERS.map(createLayerConfig),
]);
