import { listBatchedTestPaths } from './testPaths';

it('includes the test file of a screen', () => {
  expect(listBatchedTestPaths()).toContain('src/screens/auth/SignInScreen.test.js');
});

it('leaves out a test file that mocks a module', () => {
  expect(listBatchedTestPaths()).not.toContain('src/screens/staff/RosterScreen.test.js');
});
