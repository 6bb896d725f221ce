import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError } from '../../../test/apiMock';
import { buildAccount, buildPlayer } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';

async function renderAccountScreen(overrides) {
  const account = buildAccount(overrides);
  mockData('PATCH /me', { ...account, locale: account.locale === 'en' ? 'fr' : 'en' });
  mockData('POST /me/email-confirmation', { ...account, is_email_confirmed: true });
  const adapters = await renderApp({ account });
  navigateTo('Account');
  return adapters;
}

function listSavedLocales() {
  return listRequests('PATCH /me').map((request) => request.body.locale);
}

function submitPasswordChange() {
  fireEvent.press(screen.getByText('Change password'));
  fireEvent.changeText(screen.getByLabelText('Current password'), 'old-password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'new-password');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('saves the device’s language to an account that has another', async () => {
  await renderAccountScreen({ locale: 'fr' });

  await waitFor(() => expect(listSavedLocales()).toEqual(['en']));
});

it('saves the chosen language to the account', async () => {
  await renderAccountScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

  await waitFor(() => expect(listSavedLocales()).toEqual(['fr']));
});

it('keeps the chosen language after a restart', async () => {
  const adapters = await renderAccountScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

  await restartApp(adapters);
  navigateTo('Account');

  expect(screen.getByText('Mon compte')).toBeOnTheScreen();
});

it('keeps a coach in the family view after a restart', async () => {
  const adapters = await renderAccountScreen({ role: 'coach', players: [buildPlayer()] });
  fireEvent.press(screen.getByText('Switch to family view'));

  await restartApp(adapters);
  navigateTo('Account');

  expect(screen.getByText('Switch to staff view')).toBeOnTheScreen();
});

it('offers no family view to a coach without children', async () => {
  await renderAccountScreen({ role: 'coach' });

  expect(screen.queryByText('Switch to family view')).not.toBeOnTheScreen();
});

it('shows a change that an admin made to the account', async () => {
  const { realtime } = await renderAccountScreen({ id: 'first' });
  mockData('GET /me', buildAccount({ id: 'first', display_name: 'Claire Durand' }));

  realtime.emitEvent('account.changed');

  expect(await screen.findByText('Claire Durand')).toBeOnTheScreen();
});

it('changes the password', async () => {
  mockData('POST /me/password');
  await renderAccountScreen();

  submitPasswordChange();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(listRequests('POST /me/password')[0].body).toEqual({
    current_password: 'old-password',
    new_password: 'new-password',
  });
});

it('explains a wrong current password', async () => {
  mockError('POST /me/password', 409, 'CURRENT_PASSWORD_INVALID');
  await renderAccountScreen();

  submitPasswordChange();

  expect(await screen.findByText('This isn’t your current password.')).toBeOnTheScreen();
});

it('prompts for a corrected address until the holder confirms it', async () => {
  await renderAccountScreen({ is_email_confirmed: false });

  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'claire.martin@example.org');
  fireEvent.press(screen.getByRole('button', { name: 'Confirm my address' }));

  await screen.findByText('Address confirmed');
  expect(screen.queryByText('Your e-mail address was changed')).not.toBeOnTheScreen();
});
