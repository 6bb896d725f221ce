const { availableParallelism } = require('node:os');

// Name prefixes of the packages that ship ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

// Tests that neither render a view nor depend on the platform run under the iOS preset only.
const TEST_PATTERNS_BY_PLATFORM = {
  ios: ['<rootDir>/**/*.test.js'],
  android: [
    '<rootDir>/src/{adapters,components,navigation,screens}/**/*.test.js',
    '<rootDir>/src/features/{auth,files,notifications,sync}/*.test.js',
    '<rootDir>/src/features/analysis/*Controller.test.js',
    '<rootDir>/src/features/*/[A-Z]*.test.js',
  ],
};

// A worker that renders the app takes over 1 GB of memory.
const MAX_WORKER_COUNT = 4;

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: TEST_PATTERNS_BY_PLATFORM[platform],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions], '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockLibraries.js'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // The first test of a file also compiles React Native's lazily loaded modules.
  testTimeout: 180_000,
};
