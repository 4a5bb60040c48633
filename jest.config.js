// A zone behind UTC exposes any calendar date that passes through an instant.
process.env.TZ = 'America/Los_Angeles';

/** Packages that ship only untranspiled or ES module code. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@open-draft',
  '@react-native',
  '@reduxjs',
  '@shopify',
  'expo',
  'gifted-charts-core',
  'immer',
  'react-native',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async',
];

function createProject(displayName, platform, testDirectory, setupFiles) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const transformer = ['<rootDir>/tests/support/babelTransformer.js', babelOptions];
  return {
    // Projects with the same id use the same cache directory.
    id: `liwan-${platform}`,
    preset: `jest-expo/${platform}`,
    displayName,
    roots: ['<rootDir>/tests'],
    testMatch: [`<rootDir>/tests/${testDirectory}/**/*.test.ts?(x)`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts', ...setupFiles],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The presets resolve React Native builds, which cannot make HTTP requests in Node.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^msw$': '<rootDir>/node_modules/msw/lib/core/index.js',
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
      '^@mswjs/interceptors/(ClientRequest|XMLHttpRequest|fetch)$':
        '<rootDir>/node_modules/@mswjs/interceptors/lib/node/interceptors/$1/index.cjs',
    },
  };
}

function createAcceptanceProject(platform) {
  return {
    ...createProject(`acceptance-${platform}`, platform, 'acceptance', []),
    // Jest runs a global hook once, however many projects name it.
    globalSetup: '<rootDir>/tests/acceptance/support/startServer.ts',
    globalTeardown: '<rootDir>/tests/acceptance/support/stopServer.ts',
  };
}

const IN_MEMORY_SERVER_SETUP = ['<rootDir>/tests/server/setup.ts'];

module.exports = {
  testTimeout: 120_000,
  // The API cache's expiry timers outlive the tests.
  forceExit: true,
  projects: [
    createProject('unit', 'ios', 'unit', []),
    createProject('ios', 'ios', 'screens', IN_MEMORY_SERVER_SETUP),
    createProject('android', 'android', 'screens', IN_MEMORY_SERVER_SETUP),
    createProject('budgets', 'ios', 'budgets', IN_MEMORY_SERVER_SETUP),
    createAcceptanceProject('ios'),
    createAcceptanceProject('android'),
  ],
};
