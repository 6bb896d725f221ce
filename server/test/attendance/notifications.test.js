import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import {
  buildAttendanceUpdate,
  createSession,
  sendAttendanceUpdate,
} from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../support/attendance.js';
import { listNotifications, listNotificationTypes, sendAttendanceUpdates } from '../support/records.js';
import { createGuardian } from '../support/roles.js';
import { createSeriesFixture } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('attendance notifications', () => {
  it('notifies the family of an absent mark', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    await sendAttendanceUpdate(club.coach, { session, player: club.player, status: 'absent' });

    await waitForJobs(server);
    expect(server.pushSender.listPushesTo(club.family)).toMatchObject([{ title: 'Léa was marked absent' }]);
  });

  it('notifies the family of a mark by a substitute coach', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    const substitute = await createActiveAccount(server, club.organisation, { role: 'coach' });

    await sendAttendanceUpdate(substitute, { session, player: club.player, status: 'late' });

    await waitForJobs(server);
    expect(server.pushSender.listPushesTo(club.family)).toMatchObject([{ title: 'Léa was marked late' }]);
  });

  it('notifies every guardian', async () => {
    const club = await createSessionFixture(server);
    const guardian = await createGuardian(server, club);

    await sendAttendanceUpdate(club.coach, { session: club.session, player: club.player, status: 'absent' });

    expect(await listNotificationTypes(club.family)).toEqual(['attendance_absent', 'guardian_linked']);
    expect(await listNotificationTypes(guardian)).toEqual(['attendance_absent']);
  });

  it('notifies the family of a correction', async () => {
    const { coach, family, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(coach, { session, player, status: 'absent' });

    await sendAttendanceUpdate(coach, { session, player, status: 'present' });

    expect(await listNotificationTypes(family)).toEqual(['attendance_corrected', 'attendance_absent']);
  });

  it('does not notify again for a replay or a repeated mark', async () => {
    const { admin, coach, family, session, player } = await createSessionFixture(server);
    const { id } = await sendAttendanceUpdate(coach, { session, player, status: 'absent' });

    await sendAttendanceUpdate(coach, { id, session, player, status: 'absent' });
    await sendAttendanceUpdate(admin, { session, player, status: 'absent' });

    expect(await listNotificationTypes(family)).toEqual(['attendance_absent']);
  });

  it('does not notify of a mark that the same request corrects', async () => {
    const { coach, family, session, player } = await createSessionFixture(server);

    await sendAttendanceUpdates(coach, [
      buildAttendanceUpdate({ session, player, status: 'absent' }),
      buildAttendanceUpdate({ session, player, status: 'present', client_version: 2 }),
    ]);

    expect(await listNotificationTypes(family)).toEqual([]);
  });
});

describe('notifications to the coach', () => {
  it("notifies only the session's coach of a report", async () => {
    const { admin, coach, family, session, player } = await createSessionFixture(server);

    await sendAttendanceUpdate(family, { session, player, status: 'excused' });

    expect(await Promise.all([coach, admin, family].map(listNotificationTypes))).toEqual([
      ['absence_reported'],
      [],
      [],
    ]);
  });

  it('leaves the reason out of the push and the inbox', async () => {
    const { coach, family, session, player } = await createSessionFixture(server);

    await sendAttendanceUpdate(family, { session, player, status: 'excused', reason: 'illness' });

    await waitForJobs(server);
    const pushes = server.pushSender.listPushesTo(coach);
    expect(pushes).toMatchObject([{ title: 'Absence reported for Léa' }]);
    expect(JSON.stringify([pushes, await listNotifications(coach)])).not.toMatch(/illness/i);
  });

  it('notifies once of an absence over a date range, naming its first session', async () => {
    const { coach, family, sessions, player } = await createSeriesFixture(server);
    const reports = sessions.map((session) => buildAttendanceUpdate({ session, player, status: 'excused' }));

    await sendAttendanceUpdates(family, reports.toReversed());

    expect(await listNotifications(coach)).toMatchObject([
      { type: 'absence_reported', session_id: sessions[0].id, data: { session_count: 4 } },
    ]);
  });

  it('notifies of an undone report', async () => {
    const { coach, family, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(family, { session, player, status: 'excused' });

    await sendAttendanceUpdate(family, { session, player, status: 'expected' });

    expect(await listNotificationTypes(coach)).toEqual(['absence_withdrawn', 'absence_reported']);
  });

  it('does not notify of the return of a player who has left the roster', async () => {
    const { admin, coach, family, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(family, { session, player, status: 'excused' });
    await admin.client.patch(`/sessions/${session.id}`, { player_ids: [] });

    await sendAttendanceUpdate(family, { session, player, status: 'expected' });

    expect(await listNotificationTypes(coach)).toEqual(['absence_reported']);
  });

  it('notifies of a report that a "present" mark overrides', async () => {
    const { coach, family, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(coach, { session, player, status: 'present' });

    await sendAttendanceUpdate(family, { session, player, status: 'excused' });

    expect(await listNotificationTypes(coach)).toEqual(['absence_reported']);
  });

  it('does not notify again for a new reason', async () => {
    const { coach, family, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(family, { session, player, status: 'excused', reason: 'school' });

    await sendAttendanceUpdate(family, { session, player, status: 'excused', reason: 'injury' });

    expect(await listNotificationTypes(coach)).toEqual(['absence_reported']);
  });

  it("does not notify of staff marks, even by the player's parent", async () => {
    const club = await createSessionFixture(server);
    const { coach, family, session, player } = club;
    const coachParent = await createGuardian(server, club, { role: 'coach' });
    await sendAttendanceUpdate(family, { session, player, status: 'excused' });

    await sendAttendanceUpdate(coachParent, { session, player, status: 'present' });
    await sendAttendanceUpdate(coachParent, { session, player, status: 'expected' });

    expect(await listNotificationTypes(coach)).toEqual(['absence_reported']);
  });
});
