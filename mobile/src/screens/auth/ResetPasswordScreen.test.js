import { fireEvent, screen } from '@testing-library/react-native';
import { listRequests, mockData, mockError } from '../../../test/apiMock';
import { buildAccount } from '../../../test/records';
import { mockBackgroundRoutes, renderApp } from '../../../test/renderApp';

async function submitNewPassword() {
  await renderApp({ url: 'tamis://reset-password?token=link-token' });
  fireEvent.changeText(screen.getByLabelText('New password'), 'ten-letters');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

it('saves the password and signs in', async () => {
  const account = buildAccount();
  mockBackgroundRoutes(account);
  mockData('POST /auth/reset-password', { token: 'new-token', account });

  await submitNewPassword();

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  expect(listRequests('POST /auth/reset-password')[0].body).toEqual({
    token: 'link-token',
    password: 'ten-letters',
  });
});

it.each([
  [409, 'LINK_INVALID', undefined],
  [422, 'VALIDATION_FAILED', [{ field: 'token' }]],
])('explains a link refused with %i %s', async (status, code, details) => {
  mockError('POST /auth/reset-password', status, code, details);

  await submitNewPassword();

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});
