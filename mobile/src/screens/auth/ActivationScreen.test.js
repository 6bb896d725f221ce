import { fireEvent, screen } from '@testing-library/react-native';
import { listRequests, mockData, mockError } from '../../../test/apiMock';
import { typeText } from '../../../test/fields';
import { pressText } from '../../../test/press';
import { buildAccount } from '../../../test/records';
import { mockBackgroundRoutes, renderApp } from '../../../test/renderApp';

const url = 'tamis://activate?token=link-token';

function mockInvitation() {
  const account = buildAccount({ display_name: 'Moussa Diallo', email: 'moussa@example.org' });
  mockData('POST /auth/invitation', {
    display_name: account.display_name,
    email: account.email,
    organisation_name: account.organisation.name,
  });
  mockData('POST /auth/activate', { token: 'new-token', account });
  return account;
}

async function submitForm({ password = 'ten-letters', acceptsNotice = true } = {}) {
  await typeText('Password', password);
  if (acceptsNotice) {
    fireEvent.press(screen.getByRole('checkbox'));
  }
  fireEvent.press(screen.getByRole('button', { name: 'Activate my account' }));
}

it('signs in by activating the account', async () => {
  mockBackgroundRoutes(mockInvitation());
  await renderApp({ url });

  await submitForm();

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  expect(listRequests('POST /auth/activate')[0].body).toEqual({
    token: 'link-token',
    password: 'ten-letters',
    accepts_data_notice: true,
  });
});

it.each([
  [{ password: '123456789' }, 'Use at least 10 characters.'],
  [{ acceptsNotice: false }, 'Accept the data notice to continue.'],
])('refuses %j', async (values, expectedMessage) => {
  mockInvitation();
  await renderApp({ url });

  await submitForm(values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('opens from the mailed address as an app link', async () => {
  mockInvitation();

  await renderApp({ url: 'https://tamis.test/activate?token=link-token' });

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(listRequests('POST /auth/invitation')[0].body).toEqual({ token: 'link-token' });
});

it('names the organisation in the data notice', async () => {
  mockInvitation();
  await renderApp({ url });

  await pressText('Data notice');

  expect(screen.getByText(/^TC Les Tilleuls is responsible for your data/)).toBeOnTheScreen();
});

it.each([url, 'tamis://activate'])('leads from the unusable link %s to sign-in', async (unusableUrl) => {
  mockError('POST /auth/invitation', 409, 'LINK_INVALID');
  await renderApp({ url: unusableUrl });
  await screen.findByText('This link no longer works');

  fireEvent.press(screen.getByRole('button', { name: 'Back to sign-in' }));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('replaces the account that is signed in', async () => {
  const invitedAccount = mockInvitation();
  const { realtime } = await renderApp({ account: buildAccount(), url });
  await screen.findByText('Claire Martin is signed in on this phone and will be signed out.');
  mockData('GET /me', invitedAccount);

  await submitForm();

  await screen.findByLabelText('Profile');
  expect(listRequests('POST /auth/logout')[0].authorization).toBe('Bearer test-token');
  expect(realtime.listConnectedTokens()).toEqual(['new-token']);
});

it('stays open when the signed-in account’s token has expired', async () => {
  mockInvitation();
  mockError('GET /me', 401, 'UNAUTHENTICATED');

  await renderApp({ account: buildAccount(), url });

  expect(await screen.findByText('Welcome, Moussa Diallo')).toBeOnTheScreen();
});
