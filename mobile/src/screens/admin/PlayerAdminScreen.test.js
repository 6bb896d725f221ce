import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderAdminTab } from '../../../test/admin';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildPlayer, buildSeries } from '../../../test/records';
import { navigateTo } from '../../../test/renderApp';

const coach = { id: 'julien', display_name: 'Julien Roche', role: 'coach', status: 'active' };
const lea = buildPlayer({
  id: 'lea',
  club_coach_id: 'julien',
  club_coach_name: 'Julien Roche',
  has_family: false,
});

async function renderPlayersSegment(records) {
  const adapters = await renderAdminTab({ coaches: [coach], ...records });
  fireEvent.press(within(screen.getByLabelText('Admin sections')).getByText('Players'));
  return adapters;
}

async function renderPlayerScreen(records) {
  await renderPlayersSegment({ players: [lea], ...records });
  await pressText('Léa Martin');
  await screen.findByText('Link an existing account');
}

async function renderFilledForm(players = [lea]) {
  const adapters = await renderPlayersSegment({ players });
  fireEvent.press(screen.getByLabelText('Add a player'));
  fireEvent.changeText(screen.getByLabelText('First name'), 'Léa');
  fireEvent.changeText(screen.getByLabelText('Last name'), 'Martin');
  fireEvent.press(screen.getByLabelText('Date of birth'));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), '2015-01-01T00:00');
  fireEvent.press(screen.getByLabelText('Club coach'));
  await pressText('Julien Roche');
  return adapters;
}

describe('the player list', () => {
  it('flags only the players without a family', async () => {
    await renderPlayersSegment({ players: [buildPlayer({ first_name: 'Hugo', has_family: true }), lea] });

    expect(await screen.findByRole('button', { name: /No family linked/ })).toHaveTextContent(/Léa Martin/);
  });

  it('filters the own players without a family', async () => {
    await renderPlayersSegment({ setupProgress: { unlinked_player_count: 3 } });

    await pressText('No family linked (3)');

    await waitFor(() =>
      expect(listRequests('GET /players').at(-1).params).toEqual({ org_id: lea.org_id, has_family: false }),
    );
  });
});

describe('a new player', () => {
  it('is saved with the coach and the emergency contact', async () => {
    mockData('POST /players', lea);
    await renderFilledForm();
    fireEvent.changeText(screen.getByLabelText('Person to call'), 'Claire Martin');
    fireEvent.changeText(screen.getByLabelText('Phone number'), '06 39 98 12 34');

    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Invite a family member');
    expect(listRequests('POST /players')[0].body).toEqual({
      first_name: 'Léa',
      last_name: 'Martin',
      birth_date: '2015-01-01',
      club_coach_id: 'julien',
      emergency_name: 'Claire Martin',
      emergency_phone: '06 39 98 12 34',
    });
  });

  it('passes only its coach on to the next form', async () => {
    mockData('POST /players', lea);
    await renderFilledForm();

    fireEvent.press(screen.getByText('Save and add another'));

    await screen.findByText('1 player added');
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Date of birth')).toHaveTextContent('Choose');
    expect(screen.getByLabelText('Club coach')).toHaveTextContent('Julien Roche');
  });

  it('shows COACH_NOT_ELIGIBLE beside the coach', async () => {
    mockError('POST /players', 409, 'COACH_NOT_ELIGIBLE');
    await renderFilledForm();

    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByHintText(/can no longer coach/)).toHaveTextContent('Julien Roche');
  });
});

describe('an edit', () => {
  it('sends only the changed fields', async () => {
    mockData('PATCH /players/lea', lea);
    await renderPlayerScreen();
    fireEvent.press(screen.getByLabelText('Edit player'));

    fireEvent.press(screen.getByLabelText('Clear Club coach'));
    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Player updated');
    expect(listRequests('PATCH /players/lea')[0].body).toEqual({ club_coach_id: null });
  });

  it('opens from the staff’s Player screen', async () => {
    await renderAdminTab({ players: [lea] });
    navigateTo('Player', { playerId: 'lea' });

    await pressLabel('Manage player');
    await pressLabel('Edit player');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Léa');
  });

  it('is not offered for a shared player', async () => {
    await renderAdminTab({ players: [{ ...lea, org_id: 'other-club' }] });
    navigateTo('Player', { playerId: 'lea' });

    await screen.findByText('Léa Martin');

    expect(screen.queryByLabelText('Manage player')).not.toBeOnTheScreen();
  });
});

describe('a guardian', () => {
  it('is linked from the existing accounts', async () => {
    mockData('POST /players/lea/family-links');
    await renderPlayerScreen();
    mockList('GET /accounts', [buildAccount({ id: 'claire' })]);

    fireEvent.press(screen.getByText('Link an existing account'));
    fireEvent.changeText(screen.getByLabelText('Search'), 'claire');
    await pressText('Claire Martin');

    expect(await screen.findByLabelText('Unlink Claire Martin')).toBeOnTheScreen();
    expect(listRequests('POST /players/lea/family-links')[0].body).toEqual({ account_id: 'claire' });
  });

  it('is invited with the player already linked', async () => {
    mockData('POST /accounts', buildAccount());
    await renderPlayerScreen();
    fireEvent.press(screen.getByText('Invite a family member'));
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Claire Martin');
    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'claire.martin@example.org');

    fireEvent.press(screen.getByText('Send invitation'));

    await screen.findByText('Activation link sent to claire.martin@example.org');
    expect(listRequests('POST /accounts')[0].body).toMatchObject({ role: 'family', player_ids: ['lea'] });
  });
});

describe('a duplicate in the player form', () => {
  const storedPlayer = buildPlayer({ first_name: 'LEA', birth_date: '2015-01-01' });

  it('is named, whatever its accents and case', async () => {
    await renderFilledForm([storedPlayer]);

    expect(
      await screen.findByText('LEA Martin, born on 1 January 2015, is already in Tamis.'),
    ).toBeOnTheScreen();
  });

  it('is not saved without confirmation', async () => {
    const { dialogs } = await renderFilledForm([storedPlayer]);
    dialogs.confirm.mockResolvedValue(false);

    fireEvent.press(screen.getByText('Save'));

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    expect(listRequests('POST /players')).toEqual([]);
  });

  it('is not suspected for a twin', async () => {
    mockData('POST /players', lea);
    const { dialogs } = await renderFilledForm([{ ...storedPlayer, first_name: 'Zoé' }]);

    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Léa Martin added');
    expect(dialogs.confirm).not.toHaveBeenCalled();
  });
});

it('adds the player to a class', async () => {
  const series = buildSeries({ id: 'u12', title: 'U12 Club', players: [], player_ids: [] });
  mockList('GET /session-series', [series]);
  mockData('PATCH /session-series/u12', series);
  await renderPlayerScreen();

  await pressText('Add to a class');
  await pressText('U12 Club');

  await screen.findByText('Léa joins U12 Club');
  expect(listRequests('PATCH /session-series/u12')).toMatchObject([{ body: { added_player_ids: ['lea'] } }]);
});

it('leads to the class form when there is no class to join', async () => {
  mockList('GET /session-series', []);
  await renderPlayerScreen();

  await pressText('Add to a class');
  await pressText('New weekly class');

  expect(await screen.findByLabelText('Class name')).toBeOnTheScreen();
});
