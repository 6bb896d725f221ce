const { availableParallelism } = require('node:os');
const { listPlatformTestPaths, PLATFORM_DIRECTORIES } = require('./test/platformModules');
const { createTransform } = require('./test/transform');

// The workers inherit this, so no test depends on the time zone of the machine.
process.env.TZ = 'Europe/Paris';

// Name prefixes of the packages that ship ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

// Large files of those packages that are already plain CommonJS.
const PREBUILT_FILE_PATTERNS = ['/expo/virtual/streams', '/react-native/Libraries/Renderer/implementations/'];

const TEST_PATTERNS_BY_PLATFORM = {
  ios: ['**/*.test.js'],
  android: [
    ...PLATFORM_DIRECTORIES.map((directory) => `${directory}/**/*.test.js`),
    ...listPlatformTestPaths(),
  ],
};

// A worker that renders the app takes up to 1 GB of memory.
const MAX_WORKER_COUNT = 4;

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: TEST_PATTERNS_BY_PLATFORM[platform].map((pattern) => `<rootDir>/${pattern}`),
    transform: createTransform(platform),
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...PREBUILT_FILE_PATTERNS,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockLibraries.js'],
    setupFilesAfterEnv: ['<rootDir>/test/failOnConsole.js', '<rootDir>/test/resetTimers.js'],
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/mocks/lucideIcon.js' },
    // Reading a global is slow in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    clearMocks: true,
    // waitFor() advances these timers, so neither the date nor a busy machine changes a result.
    fakeTimers: {
      enableGlobally: true,
      now: Date.parse('2027-01-13T10:00:00+01:00'),
      // React's scheduler and promises use these.
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // Jest gives a worker 500 ms to exit, and a larger heap can take longer to free.
  workerIdleMemoryLimit: '600MB',
  // The first test of a file also loads the app.
  testTimeout: 60_000,
};
