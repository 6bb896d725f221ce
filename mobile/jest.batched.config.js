// Jest loads the app anew for each test file, and V8 optimises it anew, which doubles the time of a screen's
// tests. This configuration runs the same tests as jest.config.js, with most files joined into two batches.
const { projects, testTimeout } = require('./jest.config');
const { listBatchedTestPaths } = require('./test/batches/testPaths');

const [iosProject, androidProject] = projects;

const batchedIosProject = {
  ...iosProject,
  testMatch: [...iosProject.testMatch, '<rootDir>/test/batches/*.batch.js'],
  testPathIgnorePatterns: ['/node_modules/', ...listBatchedTestPaths()],
};

// Each batch has its own Jest process, without workers: Jest gives a worker 500 ms to exit, too little for the
// heap of a batch.
module.exports = {
  projects: [batchedIosProject, androidProject],
  testTimeout,
  // Jest would otherwise list every test of a batch, as it does for any single file.
  verbose: false,
};
