// A zone with daylight saving, so that date tests meet a 23-hour day on any machine.
process.env.TZ = 'Europe/London';

const LOGIC_DIRECTORIES =
  'src/constants,src/domain,src/services,src/content,src/utils,dev,scripts,modules,bench';
const UI_DIRECTORIES =
  'src/components,src/screens,src/hooks,src/navigation,src/adapters,e2e/acceptance';

// These packages publish only ES modules or untranspiled React Native source.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@exodus',
  'lucide-react-native',
  'standard-navigation',
  'recyclerlistview',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{${UI_DIRECTORIES}}/**/*.test.js`],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/{${LOGIC_DIRECTORIES}}/**/*.test.js`],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
