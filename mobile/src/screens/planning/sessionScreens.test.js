import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { listRequests, mockData, mockError } from '../../../test/apiMock';
import { pickDateTime, typeText } from '../../../test/fields';
import {
  buildPlannedSession,
  COACH,
  fillAssignmentFields,
  LEA,
  renderPlanningScreen,
} from '../../../test/planning';
import { pressButton } from '../../../test/press';
import { buildAccount } from '../../../test/records';
import { navigateTo } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import { mockSessions } from '../../../test/staff';
import { queryClient } from '../../services/queryClient';

const SESSION = buildPlannedSession('2027-01-13', { title: 'Match play' });

function renderSession(routeName, { session = SESSION, account } = {}) {
  return renderPlanningScreen(routeName, { params: { sessionId: session.id }, sessions: [session], account });
}

async function chooseAction(name) {
  await pressButton('Session actions');
  await pressButton(name);
}

describe('new session', () => {
  it('sends the times of the device’s zone', async () => {
    await renderPlanningScreen('NewSession');
    mockData('POST /sessions', SESSION);

    await pickDateTime('Start time', '2027-01-11T17:00');
    await fillAssignmentFields();
    await pressButton('Create session');

    expect(await waitForBody('POST /sessions')).toEqual({
      title: null,
      starts_at: dayjs('2027-01-11T17:00').toISOString(),
      ends_at: dayjs('2027-01-11T18:00').toISOString(),
      court: '3',
      coach_id: COACH.id,
      player_ids: [LEA.id],
    });
  });

  it('names both time zones when they differ', async () => {
    await renderPlanningScreen('NewSession');

    expect(
      screen.getByText(/phone’s time zone \(New York\), not your organisation’s \(Paris\)/),
    ).toBeOnTheScreen();
  });
});

describe('session edit', () => {
  it('sends only the court that a coach changed', async () => {
    await renderSession('Roster', { account: COACH });
    mockData(`PATCH /sessions/${SESSION.id}`);

    await chooseAction('Change time or court');
    await typeText('Court', '5');
    await pressButton('Save');

    expect(await waitForBody(`PATCH /sessions/${SESSION.id}`)).toEqual({ court: '5' });
  });

  it.each([
    ['Court', 'Families will be notified.'],
    ['Name', 'Families won’t be notified.'],
  ])('says after a change of %s: %s', async (label, expectedNote) => {
    await renderSession('EditSession');

    await typeText(label, 'Gym');

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  it('does not let a past session move', async () => {
    await renderSession('EditSession', { session: buildPlannedSession('2027-01-06') });

    expect(
      await screen.findAllByRole('button', { name: /^(Date|Start time|End time)$/, disabled: true }),
    ).toHaveLength(3);
  });

  it('starts from the server’s session when the cached one is outdated', async () => {
    await renderSession('EditSession');
    await screen.findByLabelText('Court');
    await pressButton('Back');
    mockSessions([{ ...SESSION, court: '5' }]);
    await queryClient.invalidateQueries({ refetchType: 'none' });

    navigateTo('EditSession', { sessionId: SESSION.id });

    expect(await screen.findByLabelText('Court')).toHaveDisplayValue('5');
  });
});

describe('session actions', () => {
  it('offers none to another coach', async () => {
    await renderSession('Roster', { account: buildAccount({ role: 'coach' }) });

    await screen.findByText('Léa Martin');

    expect(screen.queryByRole('button', { name: 'Session actions' })).not.toBeOnTheScreen();
  });

  it('shows a cancellation in the list by date', async () => {
    await renderSession('Sessions');
    fireEvent.press(screen.getByRole('radio', { name: 'By date' }));
    await pressButton(/Match play/);
    mockData(`POST /sessions/${SESSION.id}/cancel`);
    mockSessions([{ ...SESSION, cancelled_at: '2027-01-11T10:00:00.000Z' }]);

    await pressButton('Cancel session');

    expect(await screen.findByText('Session cancelled')).toBeOnTheScreen();
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('lets a coach restore their session', async () => {
    const session = { ...SESSION, cancelled_at: '2027-01-10T10:00:00.000Z' };
    await renderSession('Roster', { session, account: COACH });
    mockData(`POST /sessions/${SESSION.id}/restore`);

    await chooseAction('Restore session');

    expect(await screen.findByText('Session restored')).toBeOnTheScreen();
  });

  it('leaves the roster of a deleted session', async () => {
    await renderSession('Roster');
    mockData(`DELETE /sessions/${SESSION.id}`);

    await chooseAction('Delete session');

    expect(await screen.findByText('Manage sessions')).toBeOnTheScreen();
  });

  it('deletes nothing without confirmation', async () => {
    const { dialogs } = await renderSession('Roster');
    dialogs.confirm.mockResolvedValue(false);

    await chooseAction('Delete session');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    expect(listRequests(`DELETE /sessions/${SESSION.id}`)).toEqual([]);
  });

  it('cancels a session with attendance instead of deleting it', async () => {
    const session = buildPlannedSession('2027-01-13', { players: [{ ...LEA, status: 'excused' }] });
    await renderSession('Roster', { session });
    mockData(`POST /sessions/${session.id}/cancel`);

    await chooseAction('Delete session');

    expect(await screen.findByText('Session cancelled')).toBeOnTheScreen();
  });

  it('explains a refusal', async () => {
    await renderSession('Roster');
    mockError(`DELETE /sessions/${SESSION.id}`, 409, 'SESSION_HAS_ATTENDANCE');

    await chooseAction('Delete session');

    expect(await screen.findByText(/Cancel it instead/)).toBeOnTheScreen();
  });
});
