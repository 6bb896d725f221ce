// Jest loads the app anew for each test file, and V8 optimises it anew, which doubles the time of a screen's
// tests. This configuration runs the same tests as jest.config.js, with most files joined into two batches.
const config = require('./jest.config');
const { listBatchedTestPaths } = require('./test/batches/testPaths');

const [iosProject, androidProject] = config.projects;

const batchedIosProject = {
  ...iosProject,
  testMatch: [...iosProject.testMatch, '<rootDir>/test/batches/*.batch.js'],
  testPathIgnorePatterns: ['/node_modules/', ...listBatchedTestPaths()],
};

module.exports = { ...config, projects: [batchedIosProject, androidProject] };
