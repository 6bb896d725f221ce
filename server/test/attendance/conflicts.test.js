import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { deliveryArbitrary } from '@tamis/dev/testing/attendanceArbitraries.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { findDecidingUpdate } from '@tamis/domain';
import dayjs from 'dayjs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../support/attendance.js';
import { listRoster } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('conflicting updates', () => {
  it('gives the same attendance for any arrival order or repetition', async () => {
    const club = await createClubFixture(server);
    const senders = { staff: club.coach, family: club.family };

    await fc.assert(
      fc.asyncProperty(deliveryArbitrary, async ({ updates, arrivals }) => {
        const session = await createSession(club);
        for (const update of arrivals) {
          await sendAttendanceUpdate(senders[update.source], { session, player: club.player, ...update });
        }

        const { status, source } = findDecidingUpdate(updates) ?? { status: 'expected', source: null };
        expect(await listRoster(club.coach, session)).toMatchObject([{ status, source }]);
      }),
      // Shrinking would resend ids that the server has already applied.
      { seed: 1, numRuns: 15, endOnFailure: true },
    );
  });

  it.each([
    ['present', 'absent', 'excused'],
    ['present', 'excused', 'absent'],
    ['absent', 'present', 'excused'],
    ['absent', 'excused', 'present'],
    ['excused', 'present', 'absent'],
    ['excused', 'absent', 'present'],
  ])('resolves a cyclic conflict that arrives as %s, %s, %s', async (...statuses) => {
    const { coach, family, session, player } = await createSessionFixture(server);
    const senders = { present: coach, absent: coach, excused: family };
    const times = { present: '13:00', absent: '13:05', excused: '13:10' };

    for (const status of statuses) {
      await sendAttendanceUpdate(senders[status], {
        session,
        player,
        status,
        updated_at: `2025-03-12T${times[status]}Z`,
      });
    }

    expect(await listRoster(coach, session)).toMatchObject([{ status: 'excused' }]);
  });

  it('gives a tie to staff', async () => {
    const { coach, family, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(coach, { session, player, status: 'absent', updated_at: '2025-03-12T13:00Z' });

    const entry = await sendAttendanceUpdate(family, {
      session,
      player,
      status: 'excused',
      updated_at: '2025-03-12T14:00+01:00',
    });

    expect(entry.status).toBe('absent');
  });

  it('caps a future updated_at, so that a later mark still wins', async () => {
    const { admin, coach, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(coach, {
      session,
      player,
      status: 'absent',
      updated_at: dayjs().add(1, 'year'),
    });

    const entry = await sendAttendanceUpdate(admin, { session, player, status: 'late' });

    expect(entry.status).toBe('late');
  });
});

describe('replays', () => {
  it('ignores new content under an applied id', async () => {
    const { coach, session, player } = await createSessionFixture(server);
    const { id } = await sendAttendanceUpdate(coach, { session, player, status: 'absent' });

    const entry = await sendAttendanceUpdate(coach, { id, session, player, status: 'present' });

    expect(entry.status).toBe('absent');
  });

  it('does not revive a mark with a future updated_at after its correction', async () => {
    const { coach, session, player } = await createSessionFixture(server);
    const mark = { id: randomUUID(), session, player, status: 'absent', updated_at: dayjs().add(1, 'year') };
    await sendAttendanceUpdate(coach, mark);
    await sendAttendanceUpdate(coach, { session, player, status: 'late' });

    const entry = await sendAttendanceUpdate(coach, mark);

    expect(entry.status).toBe('late');
  });

  it("accepts a family's replay after the start", async () => {
    const { coach, family, session, player } = await createSessionFixture(server);
    const report = { id: randomUUID(), session, player, status: 'excused' };
    await sendAttendanceUpdate(family, report);
    await getData(
      coach.client.patch(`/sessions/${session.id}`, {
        starts_at: dayjs().subtract(1, 'minute'),
        ends_at: session.ends_at,
      }),
    );

    const entry = await sendAttendanceUpdate(family, report);

    expect(entry.status).toBe('excused');
  });

  it('reveals nothing to a guardian who has been unlinked since', async () => {
    const { admin, family, session, player } = await createSessionFixture(server);
    const report = { id: randomUUID(), session, player, status: 'excused' };
    await sendAttendanceUpdate(family, report);
    await admin.client.delete(`/players/${player.id}/family-links/${family.id}`);

    const entry = await sendAttendanceUpdate(family, report);

    expect(entry.error.code).toBe('PLAYER_NOT_ON_ROSTER');
  });
});
