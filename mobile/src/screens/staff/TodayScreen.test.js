import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Image } from 'expo-image';
import { listRequests, mockData } from '../../../test/apiMock';
import { setServerTime } from '../../../test/clock';
import { setAppState, setOnline } from '../../../test/device';
import { pressText } from '../../../test/press';
import { buildAccount, buildFile, buildPlayer, buildSession } from '../../../test/records';
import { renderApp, restartApp } from '../../../test/renderApp';
import { mockSessions } from '../../../test/staff';
import { queryClient } from '../../services/queryClient';

const coach = buildAccount({ role: 'coach' });

function buildOwnSession(localTime, fields) {
  const starts_at = dayjs(localTime).toISOString();
  return buildSession({ coach_id: coach.id, starts_at, players: [buildPlayer()], ...fields });
}

function buildMarkedPlayers(statuses) {
  return statuses.map((status) => buildPlayer({ status, source: status === 'expected' ? null : 'staff' }));
}

/** Launches the app on Wednesday 13 January 2027 at 10:00. */
async function renderToday(sessions, accountFields) {
  setServerTime('2027-01-13T10:00');
  mockSessions(sessions);
  const adapters = await renderApp({ account: { ...coach, ...accountFields } });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), { interval: 5 });
  return adapters;
}

function listRequestedWeeks() {
  return listRequests('GET /sessions').map(({ params }) => dayjs(params.from).format('YYYY-MM-DD'));
}

describe('the hero card', () => {
  it('shows the session in progress, with its players and reported absences', async () => {
    const chloe = buildPlayer({ first_name: 'Chloé', status: 'excused', source: 'family' });

    await renderToday([buildOwnSession('2027-01-13T09:30', { players: [chloe, buildPlayer()] })]);

    expect(await screen.findByText('On court now')).toBeOnTheScreen();
    expect(screen.getByText('Chloé and Léa · 1 reported absent')).toBeOnTheScreen();
  });

  it('skips a cancelled session, which stays in the list', async () => {
    await renderToday([
      buildOwnSession('2027-01-13T11:00', { cancelled_at: '2027-01-12T08:00:00.000Z' }),
      buildOwnSession('2027-01-13T17:00'),
    ]);

    expect(await screen.findByText('Next session · in 7 hours')).toBeOnTheScreen();
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('shows next week’s first session when this week has none left', async () => {
    await renderToday([buildOwnSession('2027-01-18T17:00')]);

    expect(await screen.findByText('Next session · Monday 18 January')).toBeOnTheScreen();
    expect(screen.getByText('No sessions today')).toBeOnTheScreen();
  });

  it('shows the first session after two weeks without any', async () => {
    await renderToday([buildOwnSession('2027-02-01T17:00')]);

    expect(await screen.findByText('Next session · Monday 1 February')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('shows the attendance progress of each past session', async () => {
    await renderToday([
      buildOwnSession('2027-01-13T07:00', { players: buildMarkedPlayers(['present', 'late', 'absent']) }),
      buildOwnSession('2027-01-13T08:00', { players: buildMarkedPlayers(['present', 'expected']) }),
    ]);

    expect(await screen.findByLabelText('2 of 3 attended')).toBeOnTheScreen();
    expect(screen.getByText('1 to mark')).toBeOnTheScreen();
  });

  it('moves to another week and back to today', async () => {
    await renderToday([
      buildOwnSession('2027-01-13T09:30'),
      buildOwnSession('2027-01-06T17:00', { court: '5' }),
    ]);

    fireEvent.press(screen.getByLabelText('Previous week'));
    expect(await screen.findByText('Court 5 · Léa')).toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText('Back to today'));
    expect(await screen.findByText('On court now')).toBeOnTheScreen();
  });

  it('moves to the new day at midnight, whichever day was selected', async () => {
    await renderToday([buildOwnSession('2027-01-14T09:00')]);
    fireEvent.press(screen.getByLabelText('Monday 11 January'));

    setServerTime('2027-01-14T00:01');

    expect(await screen.findByText('Next session · in 9 hours')).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday 14 January, 1 session')).toBeChecked();
  });
});

describe('the scope', () => {
  const otherSession = buildOwnSession('2027-01-13T17:00', { coach_id: 'other', coach_name: 'Karim Haddad' });

  it('shows a coach the other coaches’ sessions only on request', async () => {
    await renderToday([otherSession]);
    expect(await screen.findByText('No sessions today')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Whole club'));

    expect(await screen.findByText('Karim Haddad')).toBeOnTheScreen();
  });

  it('keeps the coach’s own session in the hero card when several are in progress', async () => {
    await renderToday([
      buildOwnSession('2027-01-13T09:00', { coach_id: 'other' }),
      buildOwnSession('2027-01-13T09:30'),
    ]);

    fireEvent.press(screen.getByText('Whole club'));

    expect(await screen.findByText('Also today')).toBeOnTheScreen();
    expect(screen.getByText('9:30 – 11:00')).toBeOnTheScreen();
  });

  it('starts on the whole organisation for a manager without sessions', async () => {
    const organisation = { ...coach.organisation, type: 'league' };

    await renderToday([otherSession], { role: 'section_head', organisation });

    expect(await screen.findByText('Karim Haddad')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Whole league' })).toBeSelected();
  });

  it('gives a specialist no Today tab', async () => {
    await renderToday([], { role: 'specialist' });

    expect(screen.queryByLabelText('Today')).toBeNull();
  });
});

describe('prefetching', () => {
  it('takes one request per week', async () => {
    await renderToday([buildOwnSession('2027-01-13T17:00', { id: 'first' })]);

    expect(listRequestedWeeks()).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
    expect(listRequests('GET /sessions/first')).toEqual([]);
  });

  it("downloads the rosters' photos", async () => {
    mockData('GET /files/portrait', buildFile({ key: 'portrait', kind: 'image' }));

    await renderToday([
      buildOwnSession('2027-01-27T17:00', { players: [buildPlayer({ photo_key: 'portrait' })] }),
    ]);

    await waitFor(() => expect(Image.loadAsync).toHaveBeenCalledTimes(1));
  });

  it('refetches only the week whose attendance changed', async () => {
    const sessions = [buildOwnSession('2027-01-13T17:00'), buildOwnSession('2027-01-27T17:00')];
    const { realtime } = await renderToday(sessions);

    realtime.emitEvent('attendance.changed', { session_id: sessions[1].id });

    await waitFor(() => expect(listRequestedWeeks().slice(3)).toEqual(['2027-01-25']));
  });

  it('adds a week when the app returns to the foreground in a later week', async () => {
    await renderToday([]);

    setServerTime('2027-01-18T08:00');
    setAppState('active');

    await waitFor(() => expect(listRequestedWeeks()).toContain('2027-02-01'));
  });

  it('shows a roster’s emergency contact after an offline launch 14 days later', async () => {
    const player = buildPlayer({ emergency_name: 'Claire Martin', emergency_phone: '06 39 98 12 34' });
    const adapters = await renderToday([buildOwnSession('2027-01-27T17:00', { players: [player] })]);
    setOnline(false);
    setServerTime('2027-01-27T17:05');
    await restartApp(adapters);

    await pressText('Take attendance');
    await pressText('Léa Martin');

    expect(screen.getByText('Emergency · 06 39 98 12 34')).toBeOnTheScreen();
  });
});
