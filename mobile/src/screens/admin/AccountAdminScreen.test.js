import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildAdmin, renderAdminTab } from '../../../test/admin';
import { listRequests, mockData, mockError, mockRoute } from '../../../test/apiMock';
import { pressText } from '../../../test/press';
import { buildAccount, buildPlayer } from '../../../test/records';

const lea = buildPlayer({ id: 'lea' });
const admin = { ...buildAdmin(), id: 'marc' };
const activeAccount = buildAccount({ id: 'claire' });
const invitedAccount = { ...activeAccount, status: 'invited', activated_at: null };
const suspendedAccount = { ...activeAccount, status: 'suspended' };

async function renderAccountScreen(account) {
  const adapters = await renderAdminTab({ admin, accounts: [account], players: [lea] });
  await fireEventAsync.press(await screen.findByText(account.display_name));
  return adapters;
}

/** Answers `route` with `account`, which later reads then return too. */
function mockAccountWrite(route, account) {
  mockRoute(route).reply(() => {
    mockData(`GET /accounts/${account.id}`, account);
    return [200, { data: account }];
  });
}

function submitRole(roleName) {
  fireEvent.press(screen.getByLabelText('Edit account'));
  fireEvent.press(screen.getByLabelText(roleName));
  return fireEventAsync.press(screen.getByText('Save'));
}

function submitEmail(email) {
  fireEvent.press(screen.getByText('E-mail address'));
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByText('Save'));
}

describe('an invitation', () => {
  it('is sent for the first time to an imported account', async () => {
    mockAccountWrite('POST /accounts/claire/resend-activation', invitedAccount);
    await renderAccountScreen({ ...invitedAccount, invited_at: null });
    await screen.findByText('Not invited');

    fireEvent.press(screen.getByText('Send invitation'));

    expect(await screen.findByText('Activation link sent to claire.martin@example.org')).toBeOnTheScreen();
  });

  it('is shown as expired after 14 days', async () => {
    await renderAccountScreen({ ...invitedAccount, invited_at: dayjs('2020-09-01T12:00').toISOString() });

    expect(screen.getByText(/link expired on 15 Sep 2020/)).toBeOnTheScreen();
  });

  it('cannot be resent once the holder has activated', async () => {
    await renderAccountScreen(invitedAccount);
    mockError('POST /accounts/claire/resend-activation', 409, 'ACCOUNT_NOT_INVITED');
    mockData('GET /accounts/claire', activeAccount);

    fireEvent.press(screen.getByText('Resend activation link'));

    expect(await screen.findByText('This account is no longer waiting for activation.')).toBeOnTheScreen();
    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });
});

describe('a suspension', () => {
  it('is not sent when the admin cancels the dialog', async () => {
    const { dialogs } = await renderAccountScreen(activeAccount);
    dialogs.confirm.mockResolvedValue(false);

    await fireEventAsync.press(screen.getByText('Suspend account'));

    expect(listRequests('POST /accounts/claire/suspend')).toEqual([]);
  });

  it('changes the status once confirmed', async () => {
    mockAccountWrite('POST /accounts/claire/suspend', suspendedAccount);
    await renderAccountScreen(activeAccount);

    fireEvent.press(screen.getByText('Suspend account'));

    expect(await screen.findByText('Suspended')).toBeOnTheScreen();
  });

  it('ends with a reactivation', async () => {
    mockAccountWrite('POST /accounts/claire/reactivate', activeAccount);
    await renderAccountScreen(suspendedAccount);

    fireEvent.press(screen.getByText('Reactivate account'));

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('is not offered for the own account', async () => {
    await renderAccountScreen(admin);

    expect(screen.queryByText('Suspend account')).not.toBeOnTheScreen();
  });
});

describe('an address correction', () => {
  it.each([
    ['invited', invitedAccount, 'The previous link stops working'],
    ['active', activeAccount, 'The old address is notified'],
    ['suspended before activation', { ...invitedAccount, status: 'suspended' }, 'Nothing is sent yet'],
  ])('explains its effect on an account that is %s', async (_state, account, expectedText) => {
    await renderAccountScreen(account);

    fireEvent.press(screen.getByText('E-mail address'));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves an active account waiting for confirmation', async () => {
    mockAccountWrite('PATCH /accounts/claire', { ...activeAccount, is_email_confirmed: false });
    await renderAccountScreen(activeAccount);

    submitEmail('claire@example.org');

    expect(await screen.findByText('Waiting for them to confirm it')).toBeOnTheScreen();
    expect(listRequests('PATCH /accounts/claire')[0].body).toEqual({ email: 'claire@example.org' });
  });

  it('rejects the current address in another letter case', async () => {
    await renderAccountScreen(invitedAccount);

    submitEmail('Claire.Martin@example.org ');

    expect(await screen.findByText('This is already the account’s address.')).toBeOnTheScreen();
  });
});

describe('a role change', () => {
  it('sends only the role', async () => {
    mockAccountWrite('PATCH /accounts/claire', { ...activeAccount, role: 'coach' });
    await renderAccountScreen(activeAccount);

    await submitRole('Coach');

    await screen.findByText('Account updated');
    expect(listRequests('PATCH /accounts/claire')[0].body).toEqual({ role: 'coach' });
  });

  it('explains LAST_ADMIN', async () => {
    mockError('PATCH /accounts/marc', 409, 'LAST_ADMIN');
    await renderAccountScreen(admin);

    await submitRole('Coach');

    expect(await screen.findByText(/This is the only active admin/)).toBeOnTheScreen();
  });

  it('of the own account is not sent when the admin cancels the dialog', async () => {
    const { dialogs } = await renderAccountScreen(admin);
    dialogs.confirm.mockResolvedValue(false);

    await submitRole('Coach');

    expect(listRequests('PATCH /accounts/marc')).toEqual([]);
  });

  it.each([
    ['coach', 'Today', 'Coach'],
    ['family', 'Schedule', 'Family'],
  ])('of the own account to %s opens %s', async (role, expectedTitle, roleName) => {
    mockData('PATCH /accounts/marc', { ...admin, role });
    await renderAccountScreen(admin);

    await submitRole(roleName);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('a family link', () => {
  it('is added to a staff account', async () => {
    const coach = { ...activeAccount, role: 'coach' };
    mockAccountWrite('POST /players/lea/family-links', { ...coach, players: [lea] });
    await renderAccountScreen(coach);

    fireEvent.press(screen.getByText('Link a child'));
    await pressText('Léa Martin');

    expect(await screen.findByLabelText('Unlink Léa Martin')).toBeOnTheScreen();
    expect(listRequests('POST /players/lea/family-links')[0].body).toEqual({ account_id: 'claire' });
  });

  it('is not added when the admin cancels the dialog', async () => {
    const { dialogs } = await renderAccountScreen(activeAccount);
    dialogs.confirm.mockResolvedValue(false);

    fireEvent.press(screen.getByText('Link a child'));
    await fireEventAsync.press(await screen.findByText('Léa Martin'));

    expect(listRequests('POST /players/lea/family-links')).toEqual([]);
  });

  it('is removed', async () => {
    mockAccountWrite('DELETE /players/lea/family-links/claire', activeAccount);
    await renderAccountScreen({ ...activeAccount, players: [lea] });

    fireEvent.press(screen.getByLabelText('Unlink Léa Martin'));

    await screen.findByText('Claire Martin no longer follows Léa Martin');
    await waitFor(() => expect(screen.queryByText('Léa Martin')).not.toBeOnTheScreen());
  });
});
