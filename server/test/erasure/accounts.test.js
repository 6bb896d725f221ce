import { getData } from '@tamis/dev/testing/apiClient.js';
import { postAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { eraseAccount, readAuditLog } from '@tamis/dev/testing/dataRightsFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createThreadFixture, listMessages, sendText } from '@tamis/dev/testing/messageFixtures.js';
import { createSeries, createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { enqueueJobs } from '../../repos/jobs.repo.js';
import { hashToken } from '../../utils/tokens.js';
import { generateEmail, postAccount, signIn } from '../support/accounts.js';
import { listTablesContaining } from '../support/erasure.js';
import { setUpSilentServer } from '../support/server.js';
import { connectSocket } from '../support/socketClient.js';

const server = setUpSilentServer();

describe('erasing an account', () => {
  it('makes its token answer 401', async () => {
    const { admin, family } = await createClubFixture(server);

    await eraseAccount(admin, family);

    expect(await family.client.get('/me')).toMatchObject({ status: 401 });
  });

  it('closes its sockets', async () => {
    const { admin, family } = await createClubFixture(server);
    const connection = await connectSocket(server, family.token);

    await eraseAccount(admin, family);

    await expect.poll(() => connection.disconnectReason).toBe('io server disconnect');
  });

  it('frees its address', async () => {
    const { admin, family } = await createClubFixture(server);

    await eraseAccount(admin, family);

    expect(await postAccount(admin, { email: family.email })).toMatchObject({ status: 201 });
  });

  it('keeps its audit entries without the reference', async () => {
    const { admin, family } = await createClubFixture(server);

    await eraseAccount(admin, family);

    expect(await readAuditLog(admin)).toMatchObject([
      { action: 'account_erased', actor_name: 'Marc Girard', account_id: null },
      { action: 'guardian_linked', account_id: null, player_name: 'Léa Martin' },
    ]);
  });

  it('lists its messages as deleted to a phone that has cached them', async () => {
    const { admin, coach, family, thread } = await createThreadFixture(server);
    const message = await sendText(family, thread);

    await eraseAccount(admin, family);

    expect(await listMessages(coach, thread, { after_revision: message.revision })).toMatchObject([
      { id: message.id, body: null, sender_name: null },
    ]);
  });

  it('removes its failed jobs, which can hold a former address', async () => {
    const { admin, family } = await createClubFixture(server);
    const sendSpy = vi
      .spyOn(server.mailer, 'send')
      .mockRejectedValue(new Error('The mail server is unreachable'));
    onTestFinished(() => sendSpy.mockRestore());
    await getData(admin.client.patch(`/accounts/${family.id}`, { email: generateEmail() }));
    await waitForJobs(server);
    const tablesBeforeErasure = await listTablesContaining(server, [family.email]);

    await eraseAccount(admin, family);

    expect([tablesBeforeErasure, await listTablesContaining(server, [family.email])]).toEqual([
      ['_private_jobs'],
      [],
    ]);
  });

  it('drops a job for it that was queued meanwhile', async () => {
    const { admin, family } = await createClubFixture(server);
    await eraseAccount(admin, family);

    await enqueueJobs(createOwnerContext(server), 'sendPasswordResetMail', [{ account_id: family.id }]);
    await waitForJobs(server);

    expect(await listTablesContaining(server, [family.id])).toEqual([]);
  });

  it('keeps the failed sign-ins of an address that another organisation’s account uses', async () => {
    const [{ family }, otherClub] = await Promise.all([createClubFixture(server), createClubFixture(server)]);
    const { email } = family;
    const otherAccount = await createActiveAccount(server, otherClub.organisation, { role: 'family', email });
    await signIn(server, { email, password: 'not-the-password' });

    await eraseAccount(otherClub.admin, otherAccount);

    expect(await listTablesContaining(server, [hashToken(email)])).toEqual(['rate_limits']);
  });
});

describe('a session whose coach was erased', () => {
  async function createCoachlessSession(fields) {
    const club = await createClubFixture(server);
    const session = await createSession(club, fields);
    await eraseAccount(club.admin, club.coach);
    return { ...club, session };
  }

  it('stays on the family’s schedule', async () => {
    const { family, session } = await createCoachlessSession();

    expect(await getData(family.client.get('/sessions'))).toMatchObject([
      { id: session.id, coach_id: null, coach_name: null },
    ]);
  });

  it('moves on the family’s schedule', async () => {
    const { admin, family, player, session } = await createCoachlessSession();
    const starts_at = dayjs().add(3, 'day');

    await getData(
      admin.client.patch(`/sessions/${session.id}`, { starts_at, ends_at: starts_at.add(1, 'hour') }),
    );

    const filters = { player_id: player.id, from: starts_at.toISOString() };
    expect(await getData(family.client.get('/sessions', filters))).toMatchObject([{ id: session.id }]);
  });

  it('makes its new coach the player’s teacher', async () => {
    const { organisation, admin, player, session } = await createCoachlessSession({ starts_at: dayjs() });
    const newCoach = await createActiveAccount(server, organisation, { role: 'coach' });

    await getData(admin.client.patch(`/sessions/${session.id}`, { coach_id: newCoach.id }));

    expect(await getData(newCoach.client.get(`/players/${player.id}`))).toMatchObject({
      has_full_record: true,
    });
  });

  it('takes an absence report', async () => {
    const { family, player, session } = await createCoachlessSession();

    const entry = await sendAttendanceUpdate(family, {
      session,
      player,
      status: 'excused',
      reason: 'school',
    });

    expect(entry.status).toBe('excused');
  });

  it('takes an attachment', async () => {
    const { admin, session } = await createCoachlessSession();

    expect(await postAttachment(admin, session)).toMatchObject({ status: 201 });
  });

  it('is deleted with its roster', async () => {
    const { admin, session } = await createCoachlessSession();

    await getData(admin.client.delete(`/sessions/${session.id}`));

    expect(await listTablesContaining(server, [session.id])).toEqual([]);
  });
});

it('gives the class of an erased coach to another', async () => {
  const club = await createClubFixture(server);
  const { admin, family } = club;
  const series = await createSeries(club);
  await eraseAccount(admin, club.coach);

  await getData(admin.client.patch(`/session-series/${series.id}`, { coach_id: admin.id }));

  const sessions = await getData(family.client.get('/sessions'));
  expect(sessions.map((session) => session.coach_name)).toEqual(Array(4).fill('Marc Girard'));
});
