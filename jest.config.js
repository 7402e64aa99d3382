// These packages publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      // Metro gives phones the library's src/, which behaves differently from its lib/.
      '^react-native-render-html$': '<rootDir>/node_modules/react-native-render-html/src',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first test of a worker also transforms React Native's lazy modules.
  testTimeout: 300_000,
  // A worker's heap grows with each test file, and a large heap delays its exit.
  workerIdleMemoryLimit: '700MB',
};
