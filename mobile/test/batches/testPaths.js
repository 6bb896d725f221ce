const { listSourcePaths, readSource } = require('../sourceFiles');

const RENDERING_TEST_PATTERN = /^src\/(navigation|screens|features|components)\/.+\.test\.js$/;

// Such a mock would stay in effect for the next files of the batch.
const MOCK_PATTERN = /\bjest\.(mock|doMock|spyOn|replaceProperty)\(/;

/** Lists the test files that run in a batch rather than on their own. */
function listBatchedTestPaths() {
  return listSourcePaths()
    .filter((filePath) => RENDERING_TEST_PATTERN.test(filePath))
    .filter((filePath) => !MOCK_PATTERN.test(readSource(filePath)));
}

module.exports = { listBatchedTestPaths };
