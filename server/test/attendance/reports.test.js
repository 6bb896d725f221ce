import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { createSharedPlayerFixture } from '@tamis/dev/testing/sharingFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../support/attendance.js';
import { listRoster } from '../support/records.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('family reports', () => {
  it("presets the coach's roster to excused", async () => {
    const { coach, family, session, player } = await createSessionFixture(server);

    await sendAttendanceUpdate(family, { session, player, status: 'excused', reason: 'school' });

    expect(await listRoster(coach, session)).toMatchObject([
      { status: 'excused', reason: 'school', source: 'family' },
    ]);
  });

  it('excuses only the second of twins', async () => {
    const club = await createClubFixture(server);
    const twin = await createPlayer(club.admin, { first_name: 'Tom', guardians: [club.family] });
    const session = await createSession(club, { player_ids: [club.player.id, twin.id] });

    await sendAttendanceUpdate(club.family, { session, player: twin, status: 'excused' });

    expect(await listRoster(club.coach, session)).toMatchObject([
      { first_name: 'Léa', status: 'expected' },
      { first_name: 'Tom', status: 'excused' },
    ]);
  });

  it('lets either guardian undo a report', async () => {
    const club = await createSessionFixture(server);
    const { family, session, player } = club;
    await sendAttendanceUpdate(family, { session, player, status: 'excused', reason: 'school' });

    await sendAttendanceUpdate(await createGuardian(server, club), { session, player, status: 'expected' });

    expect(await listRoster(family, session)).toMatchObject([{ status: 'expected', reason: null }]);
  });

  it.each(['excused', 'expected'])(
    'refuses %s after the start, even if it was queued before',
    async (status) => {
      const { family, session, player } = await createSessionFixture(server, {
        starts_at: dayjs().subtract(1, 'minute'),
      });

      const entry = await sendAttendanceUpdate(family, {
        session,
        player,
        status,
        updated_at: dayjs().subtract(1, 'hour'),
      });

      expect(entry.error.code).toBe('SESSION_STARTED');
    },
  );

  it.each([{ status: 'present' }, { status: 'absent' }, { status: 'excused', source: 'staff' }])(
    'forbids %j',
    async (fields) => {
      const { family, session, player } = await createSessionFixture(server);

      const entry = await sendAttendanceUpdate(family, { session, player, ...fields });

      expect(entry.error.code).toBe('FORBIDDEN');
    },
  );

  it("refuses another family's child as if absent from the roster", async () => {
    const club = await createClubFixture(server);
    const hugo = await createPlayer(club.admin, { first_name: 'Hugo' });
    const session = await createSession(club, { player_ids: [club.player.id, hugo.id] });

    const entry = await sendAttendanceUpdate(club.family, { session, player: hugo, status: 'excused' });

    expect(entry.error.code).toBe('PLAYER_NOT_ON_ROSTER');
  });

  it('lets a coach report their own child', async () => {
    const club = await createSessionFixture(server);
    const { session, player } = club;
    const coachParent = await createGuardian(server, club, { role: 'coach' });

    const entry = await sendAttendanceUpdate(coachParent, {
      session,
      player,
      status: 'excused',
      source: 'family',
    });

    expect(entry).toMatchObject({ status: 'excused', source: 'family' });
  });

  it("needs no source from a coach whose child attends a committee's session", async () => {
    const { club, committee } = await createSharedPlayerFixture(server);
    const session = await createSession(committee);
    const coachParent = await createGuardian(server, club, { role: 'coach' });

    const entry = await sendAttendanceUpdate(coachParent, {
      session,
      player: club.player,
      status: 'excused',
    });

    expect(entry).toMatchObject({ status: 'excused', source: 'family' });
  });

  it('forbids a coach to report another child as family', async () => {
    const { coach, session, player } = await createSessionFixture(server);

    const entry = await sendAttendanceUpdate(coach, { session, player, status: 'excused', source: 'family' });

    expect(entry.error.code).toBe('FORBIDDEN');
  });
});
