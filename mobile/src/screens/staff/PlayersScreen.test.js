import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import { pressText } from '../../../test/press';
import { buildAccount, buildPlayer, buildSeries, buildSession } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';

const lea = buildPlayer({ emergency_name: 'Claire Martin', emergency_phone: '06 39 98 12 34' });
const eloise = buildPlayer({ first_name: 'Éloïse', last_name: 'Roy' });

async function renderPlayers() {
  mockList('GET /players', [eloise, lea]);
  mockList('GET /session-series', [buildSeries({ id: 'u12', title: 'U12 Club', players: [lea] })]);
  const adapters = await renderApp({ account: buildAccount({ role: 'coach' }) });
  navigateTo('Players');
  await screen.findByText('Léa Martin');
  return adapters;
}

async function openPlayer(fields) {
  mockData(`GET /players/${lea.id}`, { ...lea, ...fields });
  await renderPlayers();
  fireEvent.press(screen.getByText('Léa Martin'));
}

function searchPlayers(text) {
  fireEvent.changeText(screen.getByLabelText('Search by name'), text);
}

function findFilterOption(name) {
  fireEvent.press(screen.getByLabelText('Filter players'));
  return screen.findByText(name);
}

function getLastParams() {
  return listRequests('GET /players').at(-1).params;
}

describe('the list', () => {
  it('leads the admin of an empty club to the import', async () => {
    await renderApp({ account: buildAccount({ role: 'admin' }) });
    navigateTo('Players');

    await pressText('Add players');

    expect(await screen.findByText('Add one player by hand')).toBeOnTheScreen();
  });

  it('searches on the server', async () => {
    await renderPlayers();
    mockList('GET /players', [buildPlayer({ first_name: 'Zoé' })]);

    searchPlayers('zoe');

    expect(await screen.findByText('Zoé Martin')).toBeOnTheScreen();
    expect(getLastParams().search).toBe('zoe');
  });

  it('filters by class', async () => {
    await renderPlayers();

    fireEvent.press(await findFilterOption('U12 Club'));

    await waitFor(() => expect(getLastParams().series_id).toBe('u12'));
  });

  it('lists every player again once the filter is cleared', async () => {
    await renderPlayers();
    mockList('GET /players', []);
    fireEvent.press(await findFilterOption('U12 Club'));

    await pressText('Clear filter');

    expect(await screen.findByText('Éloïse Roy')).toBeOnTheScreen();
  });

  it('searches the cached players after an offline restart', async () => {
    const adapters = await renderPlayers();
    setOnline(false);
    await restartApp(adapters);
    navigateTo('Players');

    searchPlayers('eloise');

    await waitFor(() => expect(screen.queryByText('Léa Martin')).not.toBeOnTheScreen());
    expect(screen.getByText('Éloïse Roy')).toBeOnTheScreen();
  });

  it('loads a club’s later pages without a scroll', async () => {
    const data = Array.from({ length: 100 }, () => buildPlayer());
    mockRoute('GET /players').reply(({ params }) => [
      200,
      params.cursor
        ? { data: [eloise], meta: { next_cursor: null } }
        : { data, meta: { next_cursor: 'second' } },
    ]);
    await renderApp({ account: buildAccount({ role: 'coach' }) });

    navigateTo('Players');

    await waitFor(() => expect(getLastParams().cursor).toBe('second'));
  });

  it('filters by class offline', async () => {
    await renderPlayers();
    const option = await findFilterOption('U12 Club');
    setOnline(false);

    fireEvent.press(option);

    expect(await screen.findByText('Léa Martin')).toBeOnTheScreen();
    expect(screen.queryByText('Éloïse Roy')).toBeNull();
  });

  it('does not claim that nobody matches while pages are missing offline', async () => {
    mockRoute('GET /players').reply(({ params }) =>
      params.cursor ? [503] : [200, { data: [lea], meta: { next_cursor: 'next' } }],
    );
    await renderApp({ account: buildAccount({ role: 'coach' }) });
    navigateTo('Players');
    await screen.findByText('Léa Martin');
    setOnline(false);

    searchPlayers('zoe');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('a player', () => {
  it('shows the birth date, club coach, guardians and classes', async () => {
    await openPlayer({
      club_coach_name: 'Julien Roche',
      guardians: [
        { id: 'first', display_name: 'Claire Martin' },
        { id: 'second', display_name: 'Thomas Martin' },
      ],
      classes: [{ id: 'u12', title: 'U12 Club', weekday_index: 3, start_time: '09:00', end_time: '10:30' }],
    });

    expect(await screen.findByText('Claire Martin and Thomas Martin')).toBeOnTheScreen();
    expect(screen.getByText('1 January 2015')).toBeOnTheScreen();
    expect(screen.getByText('Julien Roche')).toBeOnTheScreen();
    expect(screen.getByText('Wednesday · 9:00 – 10:30')).toBeOnTheScreen();
  });

  it("shows the family's part of the profile without its edit controls", async () => {
    await openPlayer({ media_consent: 'refused', typical_week: [{ day: 2, start: '17:00', end: '18:30' }] });

    await screen.findByText('1 h 30 a week');

    expect(screen.getByText('Photos and videos refused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /typical week|Photos and videos|photo/ })).toBeNull();
  });

  it('tells a coach who does not teach the player why the profile is limited', async () => {
    await openPlayer({ has_full_record: false, birth_date: null, relations: [] });

    expect(await screen.findByText('Limited profile')).toBeOnTheScreen();
    expect(screen.queryByText('Date of birth')).toBeNull();
  });

  it('opens the roster of a next session', async () => {
    const session = buildSession({ title: 'Match play', players: [lea] });
    mockList('GET /sessions', [session]);
    mockData(`GET /sessions/${session.id}`, session);
    await openPlayer();

    await pressText('Match play');

    expect(await screen.findByText('0 of 1 marked')).toBeOnTheScreen();
  });

  it('calls the emergency contact offline, from the cached list', async () => {
    Linking.openURL.mockResolvedValueOnce();
    await renderPlayers();
    setOnline(false);
    fireEvent.press(screen.getByText('Léa Martin'));

    fireEvent.press(screen.getByLabelText('Call Claire Martin'));

    expect(Linking.openURL).toHaveBeenCalledWith('tel:0639981234');
  });

  it('gives the number to dial on a device that cannot call', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await openPlayer();

    fireEvent.press(screen.getByLabelText('Call Claire Martin'));

    expect(await screen.findByText('This device can’t make calls. Dial 06 39 98 12 34.')).toBeOnTheScreen();
  });

  it('hides a listed player that the server no longer returns', async () => {
    mockError(`GET /players/${lea.id}`, 404, 'NOT_FOUND');
    await renderPlayers();

    fireEvent.press(screen.getByText('Léa Martin'));

    expect(await screen.findByText(/^This has been removed/)).toBeOnTheScreen();
    expect(screen.queryByText('Léa Martin')).toBeNull();
  });
});
