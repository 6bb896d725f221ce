import { screen } from '@testing-library/react-native';
import { mockList } from '../../../test/apiMock';
import { pressButton } from '../../../test/press';
import { buildAccount, buildNotification } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';

it('restarts signed in after a screen crashes', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockList('GET /notifications', [buildNotification({ data: null })]);
  await renderApp({ account: buildAccount() });
  navigateTo('Inbox');

  await pressButton('Restart Tamis');

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  logError.mockRestore();
});
