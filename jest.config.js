const { availableParallelism } = require('node:os');

const SCREEN_TESTS = ['<rootDir>/test/screens/**/*.test.js', '<rootDir>/src/device/**/*.test.js'];
const ES_MODULES = 'postgrator|react-localization';

const shared = { modulePathIgnorePatterns: ['<rootDir>/bench/node_modules', '<rootDir>/build'] };

const node = {
  ...shared,
  displayName: 'node',
  // Looking a global up through Jest's sandbox is many times slower than reading a local.
  sandboxInjectedGlobals:
    'Array Boolean DataView JSON Map Math Number Object Set String Symbol Uint8Array'.split(' '),
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/screens/', '<rootDir>/src/device/'],
  setupFilesAfterEnv: ['./test/support/jestSetup.js'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          'babel-plugin-transform-import-meta',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES}))`],
};

const phone = platform => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: SCREEN_TESTS,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/jestSetup.js', './test/support/jestNativeSetup.js'],
  moduleNameMapper: { '^(victory-[a-z-]+)/es$': '$1' },
  transformIgnorePatterns: [
    `node_modules/(?!(@?react-native|@dr.pogodin|@react-navigation|@sentry|react-redux|@reduxjs|immer|uuid|${ES_MODULES}))`,
  ],
});

module.exports = {
  // Jest's own choice on two cores is a single worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120000,
  projects: [node, phone('android'), phone('ios')],
};
