import { existsSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, listPlatformTestPaths } from './platformModules';

it('selects the test of a module that reads Platform', () => {
  expect(listPlatformTestPaths()).toContain('src/components/Sheet.test.js');
});

it('finds a test file beside each module that depends on the platform', () => {
  const missingPaths = listPlatformTestPaths().filter(
    (testPath) => !existsSync(path.join(APP_DIRECTORY, testPath)),
  );

  expect(missingPaths).toEqual([]);
});
