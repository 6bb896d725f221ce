// A module loads once, so the hooks of these helpers would otherwise apply only to the first file that imports them.
import '../apiMock';
import '../device';
import '../resetState';
import '../uploadQueue';
import { listBatchedTestPaths } from './testPaths';

/** Declares the tests of each batched file whose index satisfies `isInBatch`. */
export function describeBatch(isInBatch) {
  const testPaths = listBatchedTestPaths().filter((_testPath, index) => isInBatch(index));

  describe.each(testPaths)('%s', (testPath) => {
    require(`../../${testPath}`);
  });
}
