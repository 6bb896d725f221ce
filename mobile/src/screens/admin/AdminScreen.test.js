import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderAdminTab } from '../../../test/admin';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import { pressText } from '../../../test/press';
import { buildAccount, buildPlayer } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

function getLastAccountFilters() {
  return listRequests('GET /accounts').at(-1).params;
}

function selectFilter(name) {
  fireEvent.press(screen.getByLabelText('Filter accounts'));
  fireEvent.press(screen.getByLabelText(name));
  fireEvent.press(screen.getByText('Show accounts'));
}

function fillAccountForm() {
  fireEvent.press(screen.getByLabelText('Add an account'));
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Claire Martin');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'claire.martin@example.org');
}

it('has no tab for a section head', async () => {
  await renderApp({ account: buildAccount({ role: 'section_head' }) });

  expect(screen.queryByLabelText('Admin')).not.toBeOnTheScreen();
});

describe('the account list', () => {
  it('names the role and the children of an account', async () => {
    const players = [buildPlayer(), buildPlayer({ first_name: 'Hugo' })];
    await renderAdminTab({ accounts: [buildAccount({ players })] });

    expect(await screen.findByText('Family · Léa, Hugo')).toBeOnTheScreen();
  });

  it('combines the search with the status and role filters', async () => {
    await renderAdminTab();

    selectFilter('Suspended');
    selectFilter('Coach');
    fireEvent.changeText(screen.getByLabelText('Name or e-mail address'), 'roche');

    await waitFor(() =>
      expect(getLastAccountFilters()).toEqual({ search: 'roche', status: 'suspended', role: 'coach' }),
    );
  });

  it('filters the accounts that are not invited yet', async () => {
    await renderAdminTab();

    selectFilter('Not invited');

    await waitFor(() =>
      expect(getLastAccountFilters()).toEqual({ status: 'invited', has_invitation: false }),
    );
  });

  it('does not show the previous rows as the result of an offline filter', async () => {
    await renderAdminTab({ accounts: [buildAccount()] });
    await screen.findByText('Claire Martin');
    setOnline(false);

    selectFilter('Suspended');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText('Claire Martin')).not.toBeOnTheScreen();
  });
});

describe('the set-up checklist', () => {
  it('opens the account form with the coach role', async () => {
    await renderAdminTab({ setupProgress: { coach_count: 0, has_sessions: false } });

    await pressText('Invite your coaches');

    expect(screen.getByLabelText('Coach')).toBeChecked();
  });

  it('lists the players who have no family', async () => {
    await renderAdminTab({ setupProgress: { unlinked_player_count: 2 } });

    await pressText('2 players have no family linked');

    await waitFor(() => expect(listRequests('GET /players').at(-1).params.has_family).toBe(false));
  });

  it.each([
    ['Import your players', 'Choose a file'],
    ['Plan the sessions', 'Court'],
    ['Invite the families', 'Children'],
  ])('opens the form of the step "%s"', async (stepTitle, expectedFieldLabel) => {
    mockList('GET /session-series', []);
    await renderAdminTab({ setupProgress: { player_count: 0, has_sessions: false } });

    await pressText(stepTitle);

    expect(await screen.findByLabelText(expectedFieldLabel)).toBeOnTheScreen();
  });

  it('hides its later steps on a narrow screen until it is expanded', async () => {
    Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } });
    await renderAdminTab({ setupProgress: { coach_count: 0, has_sessions: false } });
    await screen.findByText('Invite your coaches');
    expect(screen.queryByText('Plan the sessions')).not.toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText('All remaining steps'));

    expect(screen.getByText('Plan the sessions')).toBeOnTheScreen();
  });
});

describe('invitations', () => {
  it.each([
    ['Send 12 invitations', 'not_invited'],
    ['Include the 2 already invited', 'not_activated'],
  ])('are sent by "%s"', async (buttonLabel, recipients) => {
    mockData('POST /invitations', { sent_count: 12, resent_count: 0 });
    await renderAdminTab({ setupProgress: { not_invited_count: 12, invited_count: 2 } });

    await pressText('12 people haven’t been invited yet');
    await pressText(buttonLabel);

    await screen.findByText('12 invitations are on their way');
    expect(listRequests('POST /invitations')).toMatchObject([{ body: { recipients } }]);
  });

  it('are not resent without confirmation', async () => {
    const { dialogs } = await renderAdminTab({
      setupProgress: { invited_count: 14, invited_family_count: 14 },
    });
    dialogs.confirm.mockResolvedValue(false);

    await pressText('Remind the families');
    await fireEventAsync.press(await screen.findByText('Resend 14 invitations'));

    expect(listRequests('POST /invitations')).toEqual([]);
  });

  it('open from the account list when the checklist has no such step', async () => {
    await renderAdminTab({ setupProgress: { invited_count: 1 } });

    await pressText('Invitations');

    expect(await screen.findByText('Resend 1 invitation')).toBeOnTheScreen();
  });
});

describe('a new account', () => {
  it('is created with its children in one request', async () => {
    mockData('POST /accounts', buildAccount());
    await renderAdminTab({ players: [buildPlayer({ id: 'lea' })] });
    fillAccountForm();

    fireEvent.press(screen.getByLabelText('Children'));
    await pressText('Léa Martin');
    fireEvent.press(screen.getByText('Done'));
    fireEvent.press(screen.getByText('Send invitation'));

    await screen.findByText('Activation link sent to claire.martin@example.org');
    expect(listRequests('POST /accounts')[0].body).toEqual({
      display_name: 'Claire Martin',
      email: 'claire.martin@example.org',
      role: 'family',
      locale: 'en',
      player_ids: ['lea'],
    });
  });

  it('appears in the list', async () => {
    const account = buildAccount({ status: 'invited' });
    await renderAdminTab();
    await screen.findByText('Nothing found');
    mockData('POST /accounts', account);
    mockList('GET /accounts', [account]);
    fillAccountForm();

    fireEvent.press(screen.getByText('Send invitation'));

    expect(await screen.findByText('Claire Martin')).toBeOnTheScreen();
  });

  it('shows EMAIL_TAKEN beside the address', async () => {
    mockError('POST /accounts', 409, 'EMAIL_TAKEN');
    await renderAdminTab();
    fillAccountForm();

    fireEvent.press(screen.getByText('Send invitation'));

    const field = await screen.findByHintText('Another account already uses this e-mail address.');
    expect(field).toHaveDisplayValue('claire.martin@example.org');
  });
});
