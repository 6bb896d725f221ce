import { randomUUID } from 'node:crypto';
import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import {
  buildAttendanceUpdate,
  createSession,
  sendAttendanceUpdate,
} from '@tamis/dev/testing/sessionFixtures.js';
import { insertGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../support/attendance.js';
import { listRoster, sendAttendanceUpdates } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('staff marks', () => {
  it.each(['present', 'late', 'absent', 'excused'])('records %s with its author', async (status) => {
    const { coach, family, session, player } = await createSessionFixture(server, {
      starts_at: '2025-03-12T13:00:00Z',
    });
    const updated_at = '2025-03-12T13:05:00.000Z';

    await sendAttendanceUpdate(coach, { session, player, status, updated_at });

    expect(await listRoster(family, session)).toMatchObject([
      { status, source: 'staff', reported_by: coach.id, updated_at, client_version: 1 },
    ]);
  });

  it('withdraws a mark', async () => {
    const { coach, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(coach, { session, player, status: 'absent' });

    await sendAttendanceUpdate(coach, { session, player, status: 'expected' });

    expect(await listRoster(coach, session)).toMatchObject([
      { status: 'expected', source: null, reported_by: null },
    ]);
  });

  it('applies the other updates of a request when one is refused', async () => {
    const club = await createSessionFixture(server);
    const sessions = [club.session, { id: randomUUID() }, await createSession(club)];
    const updates = sessions.map((session) =>
      buildAttendanceUpdate({ session, player: club.player, status: 'late' }),
    );

    const entries = await sendAttendanceUpdates(club.coach, updates);

    expect(entries).toMatchObject([
      { id: updates[0].id, status: 'late' },
      { id: updates[1].id, error: { code: 'PLAYER_NOT_ON_ROSTER' } },
      { id: updates[2].id, status: 'late' },
    ]);
    expect(await listRoster(club.coach, sessions[2])).toMatchObject([{ status: 'late' }]);
  });

  it("refuses another club's coach as if the session did not exist", async () => {
    const [{ session, player }, otherClub] = await Promise.all([
      createSessionFixture(server),
      createClubFixture(server),
    ]);

    const entry = await sendAttendanceUpdate(otherClub.coach, { session, player, status: 'absent' });

    expect(entry.error.code).toBe('PLAYER_NOT_ON_ROSTER');
  });

  it("ignores a specialist of the player's group", async () => {
    const { organisation, session, player } = await createSessionFixture(server);
    const specialist = await createActiveAccount(server, organisation, { role: 'specialist' });
    await insertGroup(server, player, specialist);

    await sendAttendanceUpdate(specialist, { session, player, status: 'excused' });

    expect(await listRoster(specialist, session)).toMatchObject([{ status: 'expected' }]);
  });

  it('refuses a mark for a cancelled session', async () => {
    const { coach, session, player } = await createSessionFixture(server);
    await coach.client.post(`/sessions/${session.id}/cancel`);

    const entry = await sendAttendanceUpdate(coach, { session, player, status: 'absent' });

    expect(entry.error.code).toBe('SESSION_CANCELLED');
  });

  it.each([
    { status: 'sick' },
    { reason: 'flu' },
    { client_version: 2 ** 31 },
    { updated_at: '2027-03-24T17:00:00' },
    { id: '1' },
  ])('rejects %j', async (fields) => {
    const { coach, session, player } = await createSessionFixture(server);

    await expect(
      sendAttendanceUpdate(coach, { session, player, status: 'absent', ...fields }),
    ).rejects.toThrow('422 VALIDATION_FAILED');
  });
});
