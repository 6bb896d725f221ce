import { existsSync } from 'node:fs';
import path from 'node:path';
import { listPlatformTestPaths } from './platformModules';
import { APP_DIRECTORY } from './sourceFiles';

it('selects the test of a module that reads Platform', () => {
  expect(listPlatformTestPaths()).toContain('src/components/Sheet.test.js');
});

it('finds a test file beside each module that depends on the platform', () => {
  const missingPaths = listPlatformTestPaths().filter(
    (testPath) => !existsSync(path.join(APP_DIRECTORY, testPath)),
  );

  expect(missingPaths).toEqual([]);
});
