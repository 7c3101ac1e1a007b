const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'dev/testing/**', 'e2e/acceptance/**', '**/*Contract.js'];

const DEV_CODE = { group: ['**/dev/**'], message: 'Only dev/ and tests import dev/.' };
const ADAPTERS = { group: ['**/adapters/*'], message: 'Only entry points import adapters.' };
const SCREENS = { group: ['**/screens/*'], message: 'Only navigation imports screens.' };
const SERVICES = { group: ['**/services/**'], message: 'The domain imports no service.' };
const UI_CODE = {
  regex: '^(react|react-native.*|expo.*)$|/(components|contexts|hooks)/',
  message: 'Services and the domain import no UI code.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(?!linear-gradient|status-bar|font)|react-native-ble-plx|@react-native-async-storage|@react-native-community/(netinfo|datetimepicker))',
  message: 'Only src/adapters imports a device library.',
};
const PACKAGES = { regex: '^[^.]', message: 'The server embeds this code: import no package.' };

const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [ICON_BARREL] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/build/', 'server/', '**/*.generated.*', '**/*.d.ts', '**/.expo/']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**', 'scripts/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'navigator',
        'localStorage',
        'structuredClone',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  restrictImports(['index.js', 'src/adapters/**'], [DEV_CODE]),
  restrictImports(
    ['App.js', 'src/{screens,navigation}/**'],
    [DEV_CODE, ADAPTERS, DEVICE_LIBRARIES]
  ),
  restrictImports(
    ['src/{components,contexts,hooks,constants,utils,content}/**'],
    [DEV_CODE, ADAPTERS, DEVICE_LIBRARIES, SCREENS]
  ),
  restrictImports(['src/services/**'], [DEV_CODE, ADAPTERS, DEVICE_LIBRARIES, SCREENS, UI_CODE]),
  restrictImports(['src/domain/**'], [DEV_CODE, ADAPTERS, SCREENS, UI_CODE, SERVICES]),
  restrictImports(
    ['src/domain/{arrangement,music,rhythm}/**'],
    [DEV_CODE, ADAPTERS, SCREENS, SERVICES, PACKAGES]
  ),
]);
