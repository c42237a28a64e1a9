const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo(-google-fonts)?',
  '@shopify/flash-list',
  'standard-navigation',
  'nativewind',
  'three',
  'uuid',
];

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/server/'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/', '<rootDir>/test/(integration|outages)/'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyModule.js', ...moduleNameMapper },
    modulePathIgnorePatterns,
  };
}

/** The app's services over real SQLite and real HTTP, against the real server on PostgreSQL. */
const integrationProject = {
  displayName: 'integration',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

/** Kills the server and restarts a PostgreSQL cluster of its own, so it needs `initdb` and `pg_ctl`. */
const outagesProject = {
  ...integrationProject,
  displayName: 'outages',
  testMatch: ['<rootDir>/test/outages/**/*.test.ts'],
};

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android'), integrationProject, outagesProject],
  testTimeout: 120_000,
};
