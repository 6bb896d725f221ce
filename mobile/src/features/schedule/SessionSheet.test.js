import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { mockAttendanceSave, mockData, mockError } from '../../../test/apiMock';
import { setServerTime } from '../../../test/clock';
import { setOnline } from '../../../test/device';
import { pressText } from '../../../test/press';
import { buildAccount } from '../../../test/records';
import { navigateTo } from '../../../test/renderApp';
import {
  buildReportedPlayer,
  buildSessionAt,
  expectSentUpdates,
  findSession,
  hugo,
  lea,
  mockSchedule,
  openSession,
  renderSchedule,
} from '../../../test/schedule';

async function renderSheet(sessionOverrides, startTime = '2027-01-13T17:00') {
  mockSchedule([buildSessionAt(startTime, { id: 'training', ...sessionOverrides })]);
  await renderSchedule();
  await openSession();
}

describe('an absence report', () => {
  it('is sent by the second tap, for the selected child only', async () => {
    await renderSheet({ players: [hugo, lea] });

    fireEvent.press(screen.getByText('Illness'));

    await expectSentUpdates([
      { session_id: 'training', player_id: lea.id, status: 'excused', reason: 'illness' },
    ]);
  });

  it('closes the sheet and shows in the schedule', async () => {
    await renderSheet();

    fireEvent.press(screen.getByText('Illness'));

    await screen.findByText('Absence reported');
    expect(screen.queryByText('Illness')).not.toBeOnTheScreen();
    expect(await findSession('U12 Competition')).toHaveTextContent(/Excused/);
  });

  it('has the source family when the parent is a coach', async () => {
    mockSchedule([buildSessionAt('2027-01-13T17:00')]);
    await renderSchedule({ account: buildAccount({ role: 'coach', players: [lea] }) });
    navigateTo('Account');
    fireEvent.press(screen.getByText('Switch to family view'));
    await openSession();

    fireEvent.press(screen.getByText('Illness'));

    await expectSentUpdates([{ source: 'family' }]);
  });

  it('is undone from its toast', async () => {
    await renderSheet();
    fireEvent.press(screen.getByText('Illness'));

    await pressText('Undo');

    await expectSentUpdates([{ status: 'excused' }, { status: 'expected' }]);
  });

  it('is undone from the sheet', async () => {
    await renderSheet({ players: [buildReportedPlayer(lea)] });

    fireEvent.press(screen.getByText('Undo report'));

    await expectSentUpdates([{ status: 'expected', source: 'family' }]);
  });

  it('takes another reason, without an Undo that would withdraw it', async () => {
    await renderSheet({ players: [buildReportedPlayer(lea, 'illness')] });

    fireEvent.press(screen.getByText('Injury'));

    await expectSentUpdates([{ status: 'excused', reason: 'injury' }]);
    await screen.findByText('Reason changed');
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('shows as pending while offline', async () => {
    await renderSheet();
    setOnline(false);
    fireEvent.press(screen.getByText('Illness'));
    await screen.findByLabelText('Excused, waiting to be sent');

    await openSession();

    expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
  });

  it('loses its confirmation when the server refuses it', async () => {
    await renderSheet();
    setOnline(false);
    fireEvent.press(screen.getByText('Illness'));
    await screen.findByText('Undo');
    mockAttendanceSave(() => 'SESSION_STARTED');

    setOnline(true);

    await screen.findByText(/wasn’t reported/);
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('fails with an explanation when the phone cannot store it', async () => {
    await renderSheet();
    const storageError = new Error('database or disk is full');
    AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

    fireEvent.press(screen.getByText('Illness'));

    await screen.findByText(/^This couldn’t be saved on your phone/);
    expect(await findSession('U12 Competition')).toHaveTextContent(/Expected/);
  });
});

describe('the reason chips', () => {
  it('become disabled when the session starts by the server’s clock', async () => {
    await renderSheet();

    setServerTime('2027-01-13T17:00');

    expect(screen.getByText(/^This session has started/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Illness')).toBeDisabled();
  });

  it('keep a report, with no undo, once the session has started', async () => {
    await renderSheet({ players: [buildReportedPlayer(lea, 'illness')] }, '2027-01-13T09:30');

    expect(screen.getByLabelText('Illness')).toBeChecked();
    expect(screen.queryByText('Undo report')).not.toBeOnTheScreen();
  });

  it('are disabled for a child who is already marked present', async () => {
    await renderSheet({ players: [{ ...lea, status: 'present', source: 'staff' }] });

    expect(screen.getByText(/^Léa is already marked present/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Illness')).toBeDisabled();
  });

  it('are hidden for a cancelled session', async () => {
    await renderSheet({ cancelled_at: '2027-01-12T08:00:00.000Z' });

    expect(screen.getByText('This session has been cancelled.')).toBeOnTheScreen();
    expect(screen.queryByText('Illness')).not.toBeOnTheScreen();
  });

  it('are hidden once the session has ended', async () => {
    await renderSheet();

    setServerTime('2027-01-13T18:30');

    expect(screen.getByText(/^This session is over/)).toBeOnTheScreen();
    expect(screen.queryByText('Illness')).not.toBeOnTheScreen();
  });
});

describe('the route param sessionId', () => {
  async function openUnlistedSession() {
    await renderSchedule();
    navigateTo('Schedule', { sessionId: 'unlisted' });
  }

  it('opens a session outside the loaded pages', async () => {
    mockData('GET /sessions/unlisted', buildSessionAt('2027-06-09T17:00'));

    await openUnlistedSession();

    expect(await screen.findByText('Wednesday 9 June · 17:00 – 18:30')).toBeOnTheScreen();
  });

  it('opens a session whose coach was erased', async () => {
    mockData('GET /sessions/unlisted', buildSessionAt('2027-06-09T17:00', { coach_name: null }));

    await openUnlistedSession();

    expect(await screen.findByText('Court 3')).toBeOnTheScreen();
  });

  it('explains a deleted session', async () => {
    mockError('GET /sessions/unlisted', 404, 'NOT_FOUND');

    await openUnlistedSession();

    expect(await screen.findByText('No longer on the schedule')).toBeOnTheScreen();
  });

  it('explains a session in which only a sibling remains', async () => {
    mockData('GET /sessions/unlisted', buildSessionAt('2027-06-09T17:00', { players: [hugo] }));

    await openUnlistedSession();

    expect(await screen.findByText('No longer on the schedule')).toBeOnTheScreen();
  });
});
