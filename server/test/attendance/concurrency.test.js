import {
  buildAttendanceUpdate,
  createSession,
  sendAttendanceUpdate,
} from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { saveAttendance } from '../../services/attendance.service.js';
import { deleteSession, updateSession } from '../../services/sessions.service.js';
import { createSessionFixture } from '../support/attendance.js';
import { raceTransaction } from '../support/races.js';
import { listNotificationTypes, listRoster, sendAttendanceUpdates } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function markAbsent(context, { session, player }) {
  return saveAttendance(context, [
    buildAttendanceUpdate({ session, player, status: 'absent', updated_at: context.now }),
  ]);
}

describe('concurrent changes', () => {
  it('keeps the later of two marks that are saved at once', async () => {
    const club = await createSessionFixture(server);
    const { admin, coach, session, player } = club;

    await raceTransaction(
      server,
      coach,
      (context) => markAbsent(context, club),
      () => sendAttendanceUpdate(admin, { session, player, status: 'late', updated_at: '2025-03-12T13:00Z' }),
    );

    expect(await listRoster(coach, session)).toMatchObject([{ status: 'absent' }]);
  });

  it('notifies once per session when requests repeat the same updates in opposite orders', async () => {
    const club = await createSessionFixture(server);
    const updates = [club.session, await createSession(club)].map((session) =>
      buildAttendanceUpdate({ session, player: club.player, status: 'absent' }),
    );
    const batches = [updates, updates.toReversed(), updates, updates.toReversed()];

    await Promise.all(batches.map((batch) => sendAttendanceUpdates(club.coach, batch)));

    expect(await listNotificationTypes(club.family)).toEqual(['attendance_absent', 'attendance_absent']);
  });

  it('refuses to delete a session while a mark is being saved', async () => {
    const club = await createSessionFixture(server);

    const response = await raceTransaction(
      server,
      club.coach,
      (context) => markAbsent(context, club),
      () => club.admin.client.delete(`/sessions/${club.session.id}`),
    );

    expect(response.body.code).toBe('SESSION_HAS_ATTENDANCE');
  });

  it('keeps a mark that is being saved while its player leaves the roster', async () => {
    const club = await createSessionFixture(server);

    const response = await raceTransaction(
      server,
      club.coach,
      (context) => markAbsent(context, club),
      () => club.admin.client.patch(`/sessions/${club.session.id}`, { player_ids: [] }),
    );

    expect(response.body.data).toMatchObject({ player_ids: [], players: [{ status: 'absent' }] });
  });

  it('refuses a mark for a session that is being deleted', async () => {
    const { admin, coach, session, player } = await createSessionFixture(server);

    const entry = await raceTransaction(
      server,
      admin,
      (context) => deleteSession(context, session.id),
      () => sendAttendanceUpdate(coach, { session, player, status: 'absent' }),
    );

    expect(entry.error.code).toBe('PLAYER_NOT_ON_ROSTER');
  });

  it('checks a report against the start time that is being saved', async () => {
    const { admin, family, session, player } = await createSessionFixture(server);

    const entry = await raceTransaction(
      server,
      admin,
      (context) => updateSession(context, session.id, { starts_at: context.now }),
      () => sendAttendanceUpdate(family, { session, player, status: 'excused' }),
    );

    expect(entry.error.code).toBe('SESSION_STARTED');
  });
});
