import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError } from '../../../test/apiMock';
import { buildAccount } from '../../../test/records';
import { mockBackgroundRoutes, renderApp } from '../../../test/renderApp';
import { submitSignInForm } from '../../../test/signIn';

function mockSuccessfulLogin() {
  const account = buildAccount();
  mockBackgroundRoutes(account);
  mockData('POST /auth/login', { token: 'new-token', account });
}

it('offers no sign-up', async () => {
  await renderApp();

  const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

  expect(labels).toEqual(['Show password', 'Forgot your password?', 'Sign in']);
});

it('opens the home tabs after signing in', async () => {
  mockSuccessfulLogin();
  await renderApp();

  submitSignInForm();

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

it('registers the device after a sign-in that prompts for the push permission', async () => {
  mockSuccessfulLogin();
  await renderApp({ pushPermission: 'undetermined' });

  submitSignInForm();

  await waitFor(() =>
    expect(listRequests('POST /devices')).toEqual([
      { body: { token: 'device-token', platform: 'ios' }, authorization: 'Bearer new-token' },
    ]),
  );
});

it.each([
  [401, 'INVALID_CREDENTIALS', 'Invalid credentials'],
  [403, 'ACCOUNT_SUSPENDED', 'Account suspended'],
])('explains %i %s', async (status, code, expectedMessage) => {
  mockError('POST /auth/login', status, code);
  await renderApp();

  submitSignInForm();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('refuses a malformed address without a request', async () => {
  await renderApp();

  submitSignInForm({ email: 'claire' });

  expect(await screen.findByText('Enter an address such as name@example.org.')).toBeOnTheScreen();
  expect(listRequests('POST /auth/login')).toEqual([]);
});

it('signs in to the organisation that the user chooses', async () => {
  const organisations = [
    { id: 'club-id', name: 'TC Les Tilleuls', type: 'club' },
    { id: 'committee-id', name: 'Comité du Rhône', type: 'committee' },
  ];
  mockError('POST /auth/login', 409, 'ORGANISATION_REQUIRED', { organisations });
  await renderApp();
  submitSignInForm();
  const committeeRow = await screen.findByText('Comité du Rhône');

  mockSuccessfulLogin();
  fireEvent.press(committeeRow);

  await screen.findByLabelText('Profile');
  expect(listRequests('POST /auth/login')[1].body.org_id).toBe('committee-id');
});

it('requests a reset link for the address already typed', async () => {
  mockData('POST /auth/forgot-password');
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'claire@example.org ');

  fireEvent.press(screen.getByRole('button', { name: 'Forgot your password?' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send link' }));

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(listRequests('POST /auth/forgot-password')[0].body).toEqual({ email: 'claire@example.org' });
});
