import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockAttendanceSave, mockError, mockRoute } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import { waitForElementCount } from '../../../test/elements';
import { pressText } from '../../../test/press';
import {
  buildAccount,
  buildNotification,
  buildPlayer,
  buildPushData,
  buildSession,
} from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { mockSessions } from '../../../test/staff';
import { PlayerAvatar } from '../../features/players/PlayerAvatar';

// Each row renders one avatar, so the calls of this mock tell which rows rendered.
jest.mock('../../features/players/PlayerAvatar', () => ({ PlayerAvatar: jest.fn(() => null) }));

const FAMILY_REPORT = { status: 'excused', reason: 'illness', source: 'family' };

const coach = buildAccount({ role: 'coach' });
const hugo = buildPlayer({ id: 'hugo', first_name: 'Hugo' });
const lea = buildPlayer({ id: 'lea' });

function mockRoster(fields) {
  mockSessions([buildSession({ id: 'monday', players: [hugo, lea], ...fields })]);
}

async function renderRoster(fields, account = coach) {
  mockRoster(fields);
  mockAttendanceSave();
  const adapters = await renderApp({ account });
  navigateTo('Roster', { sessionId: 'monday' });
  await screen.findByText('U12 Competition');
  return adapters;
}

function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
}

async function saveRoster() {
  mockRoute('GET /sessions/monday').networkError();
  pressControl('Save attendance');
  await waitFor(() => expect(listRequests('POST /attendance')).toHaveLength(1));
  return listRequests('POST /attendance')[0].body.attendance_updates;
}

it('names the club of a shared player', async () => {
  await renderRoster({ players: [{ ...lea, club_name: 'AS Beaurivage' }] });

  expect(screen.getByText('AS Beaurivage')).toBeOnTheScreen();
});

describe('marking', () => {
  it('presets a reported absence to excused, with its reason', async () => {
    await renderRoster({ players: [{ ...lea, ...FAMILY_REPORT }] });

    expect(screen.getByLabelText('Excused, Léa Martin')).toBeChecked();
    expect(screen.getByText('Family: illness')).toBeOnTheScreen();
  });

  it('marks the rest present, leaving other marks and reports unchanged', async () => {
    await renderRoster({ players: [hugo, lea, buildPlayer({ first_name: 'Zoé', ...FAMILY_REPORT })] });
    pressControl('Late, Hugo Martin');

    pressControl('Mark the rest present');

    expect(await saveRoster()).toMatchObject([
      { player_id: 'hugo', status: 'late', source: 'staff' },
      { player_id: 'lea', status: 'present', source: 'staff' },
    ]);
    expect(await screen.findByText('Attendance saved')).toBeOnTheScreen();
  });

  it('clears a saved mark when its toggle is pressed again', async () => {
    await renderRoster({ players: [{ ...lea, status: 'absent', source: 'staff' }] });

    pressControl('Absent, Léa Martin');

    expect(await saveRoster()).toMatchObject([{ player_id: 'lea', status: 'expected' }]);
  });

  it('says which families will and will not be notified', async () => {
    await renderRoster({ players: [{ ...hugo, family_key: null }, lea] });

    pressControl('Absent, Hugo Martin');
    pressControl('Late, Léa Martin');

    expect(screen.getByText('1 family will be notified')).toBeOnTheScreen();
    expect(screen.getByText('No active family account for Hugo')).toBeOnTheScreen();
  });

  it('renders no other row when one of 40 players is toggled', async () => {
    const otherPlayers = Array.from({ length: 39 }, (_, index) =>
      buildPlayer({ first_name: `Tom ${index}` }),
    );
    await renderRoster({ players: [lea, ...otherPlayers] });
    await waitForElementCount(() => screen.queryAllByText(/^Tom \d+ Martin$/), 39);
    PlayerAvatar.mockClear();

    pressControl('Absent, Léa Martin');

    expect(PlayerAvatar.mock.calls.map(([props]) => props.player.id)).toEqual(['lea']);
  });
});

describe('unsaved marks', () => {
  it('stay when a family’s report arrives', async () => {
    const { realtime } = await renderRoster();
    pressControl('Late, Hugo Martin');

    mockRoster({ players: [hugo, { ...lea, ...FAMILY_REPORT }] });
    realtime.emitEvent('attendance.changed', { session_id: 'monday' });

    expect(await screen.findByText('Family: illness')).toBeOnTheScreen();
    expect(screen.getByLabelText('Late, Hugo Martin')).toBeChecked();
  });

  it('stay when the coach declines to discard them', async () => {
    const { dialogs } = await renderRoster();
    dialogs.confirm.mockResolvedValue(false);
    pressControl('Late, Hugo Martin');

    pressControl('Back');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalledTimes(1));
    expect(screen.getByLabelText('Late, Hugo Martin')).toBeChecked();
  });

  it('stay in their session when a push opens another roster', async () => {
    const { pushNotifications } = await renderRoster();
    pressControl('Late, Hugo Martin');
    mockSessions([buildSession({ id: 'friday', players: [hugo] })]);

    pushNotifications.tapPush(
      buildPushData(coach, buildNotification({ audience: 'staff', session_id: 'friday' })),
    );
    expect(await screen.findByText('0 of 1 marked')).toBeOnTheScreen();

    pressControl('Back');
    expect(screen.getByLabelText('Late, Hugo Martin')).toBeChecked();
  });

  it('are offered on Today after the system has ended the app', async () => {
    const adapters = await renderRoster();
    pressControl('Late, Hugo Martin');

    await restartApp(adapters);
    await pressText('Resume');

    expect(await screen.findByLabelText('Late, Hugo Martin')).toBeChecked();
  });

  it('stay when a push takes a coach to the family tabs', async () => {
    const parentCoach = buildAccount({ role: 'coach', players: [buildPlayer()] });
    const { pushNotifications } = await renderRoster({}, parentCoach);
    const tapPush = (fields) =>
      pushNotifications.tapPush(buildPushData(parentCoach, buildNotification(fields)));
    pressControl('Late, Hugo Martin');

    tapPush({ audience: 'family', session_id: null });
    await waitFor(() => expect(screen.queryByLabelText('Late, Hugo Martin')).not.toBeOnTheScreen());
    tapPush({ audience: 'staff', session_id: 'monday' });

    expect(await screen.findByLabelText('Late, Hugo Martin')).toBeChecked();
  });

  it('need no confirmation when a push takes a coach to the family tabs', async () => {
    const parentCoach = buildAccount({ role: 'coach', players: [buildPlayer()] });
    const { dialogs, pushNotifications } = await renderRoster({}, parentCoach);
    pressControl('Late, Hugo Martin');

    pushNotifications.tapPush(
      buildPushData(parentCoach, buildNotification({ audience: 'family', session_id: null })),
    );

    await waitFor(() => expect(screen.queryByLabelText('Late, Hugo Martin')).not.toBeOnTheScreen());
    expect(dialogs.confirm).not.toHaveBeenCalled();
  });

  it('are cleared once the coach has discarded them', async () => {
    await renderRoster();
    pressControl('Late, Hugo Martin');

    pressControl('Back');
    await screen.findByText('My sessions');
    navigateTo('Roster', { sessionId: 'monday' });

    expect(await screen.findByLabelText('Late, Hugo Martin')).not.toBeChecked();
  });

  it('stay when the phone cannot store them', async () => {
    await renderRoster();
    pressControl('Late, Hugo Martin');

    await AsyncStorage.setItem.withImplementation(
      () => Promise.reject(new Error('The disk is full')),
      async () => {
        pressControl('Save attendance');
        await screen.findByText(/^This couldn’t be saved on your phone/);
      },
    );

    expect(screen.getByLabelText('Late, Hugo Martin')).toBeChecked();
  });

  it('become pending when saved offline', async () => {
    await renderRoster();
    setOnline(false);
    pressControl('Absent, Léa Martin');

    pressControl('Save attendance');

    expect(await screen.findByText('Saved on your phone, waiting to be sent')).toBeOnTheScreen();
  });

  it('need no confirmation to leave once saved offline', async () => {
    const { dialogs } = await renderRoster();
    setOnline(false);
    pressControl('Absent, Léa Martin');
    pressControl('Save attendance');
    await screen.findByText('Saved on your phone, waiting to be sent');

    pressControl('Back');

    expect(dialogs.confirm).not.toHaveBeenCalled();
  });
});

describe('a session without attendance to take', () => {
  it('lists the players of a cancelled session without toggles', async () => {
    await renderRoster({ cancelled_at: '2027-01-12T08:00:00.000Z' });

    expect(screen.getByText('Léa Martin')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Absent, Léa Martin')).toBeNull();
    expect(screen.queryByText('Save attendance')).toBeNull();
  });

  it('explains an empty roster', async () => {
    await renderRoster({ players: [] });

    expect(screen.getByText('No players in this session')).toBeOnTheScreen();
  });

  it('explains that the open session was deleted', async () => {
    const { realtime } = await renderRoster();

    mockError('GET /sessions/monday', 404, 'NOT_FOUND');
    realtime.emitEvent('session.changed');

    expect(await screen.findByText('This session was deleted')).toBeOnTheScreen();
  });
});

describe('a player’s sheet', () => {
  it('opens the camera for the session’s coach', async () => {
    await renderRoster({ coach_id: coach.id });
    await pressText('Hugo Martin');

    await pressText('Film');

    expect(await screen.findByLabelText('Start filming')).toBeOnTheScreen();
  });

  it('does not offer the camera to a substitute', async () => {
    await renderRoster();

    await pressText('Hugo Martin');

    await screen.findByText('View profile');
    expect(screen.queryByText('Film')).not.toBeOnTheScreen();
  });
});

it('names the coach of someone else’s session', async () => {
  await renderRoster({ coach_id: 'karim', coach_name: 'Karim Haddad' });

  expect(await screen.findByText('Karim Haddad is this session’s coach.')).toBeOnTheScreen();
});

it('does not name the coach of one’s own session', async () => {
  await renderRoster({ coach_id: coach.id });

  await screen.findByText('Mark all present');
  expect(screen.queryByText(/this session’s coach/)).not.toBeOnTheScreen();
});
