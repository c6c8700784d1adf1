// Packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  'react-native-[^/]+',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@noble/hashes',
  '@notifee',
  '@shopify/flash-list',
  'nanoid',
  'p-timeout',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: [
    '<rootDir>/(android|ios|build|screenshots|\\.dev-data)/',
    '<rootDir>/(dev/)?functions/(lib/|package\\.json)',
  ],
};

const reactNativeConfig = {
  ...sharedConfig,
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/tests/support/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/set-up-react-native.ts'],
};

const nodeConfig = { ...sharedConfig, testEnvironment: 'node' };
const setUpEmulators = '<rootDir>/tests/support/jest/set-up-emulators.ts';

module.exports = {
  // A limit for tests that hang. It leaves room for a cold transform cache on two cores.
  testTimeout: 180_000,
  watchman: false,
  projects: [
    {
      ...reactNativeConfig,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{src,admin,functions,dev,benchmarks,scripts}/**/*.test.{ts,tsx}',
        '<rootDir>/tests/indexes/*.test.ts',
      ],
    },
    {
      ...reactNativeConfig,
      displayName: 'app',
      testMatch: ['<rootDir>/tests/{acceptance,app}/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: [
        ...reactNativeConfig.setupFilesAfterEnv,
        setUpEmulators,
      ],
    },
    {
      ...nodeConfig,
      displayName: 'server',
      testMatch: ['<rootDir>/tests/{rules,functions,admin}/**/*.test.ts'],
      setupFilesAfterEnv: [setUpEmulators],
    },
    {
      ...nodeConfig,
      displayName: 'browser',
      testMatch: ['<rootDir>/tests/browser/**/*.test.ts'],
      setupFilesAfterEnv: [setUpEmulators],
    },
  ],
};
