import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, setClubCoach } from '@tamis/dev/testing/clubFixtures.js';
import { uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import {
  createThreadFixture,
  getGroupThread,
  getThread,
  listThreads,
  openThread,
  postMessage,
  sendAttachment,
  sendText,
} from '@tamis/dev/testing/messageFixtures.js';
import {
  createGroup,
  createLeagueFixture,
  revokeShare,
  sharePlayer,
} from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { deleteMember } from '../support/groups.js';
import {
  getUnreadCounts,
  listBodies,
  listMessageNotifications,
  listMessagePushes,
} from '../support/messages.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// Each scenario returns a `thread`, its `family`, and the `participant` whose access `endAccess` ends.

async function createUnlinkScenario() {
  const club = await createThreadFixture(server);
  const participant = await createGuardian(server, club);
  const path = `/players/${club.player.id}/family-links/${participant.id}`;
  return { ...club, participant, endAccess: () => getData(club.admin.client.delete(path)) };
}

async function createRemovalScenario() {
  const { organisation, coach, family, player } = await createThreadFixture(server);
  const participant = await createActiveAccount(server, organisation, { role: 'section_head' });
  const group = await createGroup(coach, player, { members: [participant] });
  const thread = await getGroupThread(coach, group);
  return { family, participant, thread, endAccess: () => getData(deleteMember(coach, group, participant)) };
}

async function createArchiveScenario() {
  const { coach, family, player } = await createThreadFixture(server);
  const group = await createGroup(coach, player);
  const thread = await getGroupThread(coach, group);
  return {
    family,
    participant: coach,
    thread,
    endAccess: () => getData(coach.client.delete(`/groups/${group.id}`)),
  };
}

async function createCoachChangeScenario() {
  const club = await createThreadFixture(server);
  return { ...club, participant: club.coach, endAccess: () => setClubCoach(club, null) };
}

async function createRevocationScenario() {
  const { club, league } = await createLeagueFixture(server);
  await sharePlayer(club, league.organisation);
  const thread = await openThread(league.admin, club.player);
  const endAccess = () => revokeShare(club, league.organisation);
  return { family: club.family, participant: league.admin, thread, endAccess };
}

async function runScenario(createScenario) {
  const { family, participant, thread, endAccess } = await createScenario();
  const message = await sendAttachment(family, thread, await uploadPdf(family));
  const previousAccess = await getData(participant.client.get('/me/access'));
  await waitForJobs(server);
  await endAccess();
  return { family, participant, thread, message, previousAccess };
}

const OPEN_THREAD_SCENARIOS = [
  ['an unlinked guardian', createUnlinkScenario],
  ['a removed group member', createRemovalScenario],
];

const CLOSED_THREAD_SCENARIOS = [
  ['a member of an archived group', createArchiveScenario],
  ['a coach who no longer teaches the player', createCoachChangeScenario],
  ['an admin whose share was revoked', createRevocationScenario],
];

describe.each([...OPEN_THREAD_SCENARIOS, ...CLOSED_THREAD_SCENARIOS])(
  '%s',
  (_description, createScenario) => {
    let participant, thread, message, previousAccess;

    beforeAll(async () => {
      ({ participant, thread, message, previousAccess } = await runScenario(createScenario));
    });

    it('loses the thread', async () => {
      expect((await listThreads(participant)).map(({ id }) => id)).not.toContain(thread.id);
    });

    it('loses the history', async () => {
      expect((await participant.client.get(`/threads/${thread.id}/messages`)).status).toBe(404);
    });

    it('loses the files', async () => {
      expect((await participant.client.get(`/files/${message.attachment_key}`)).status).toBe(404);
    });

    it('loses the inbox entry', async () => {
      expect(await listMessageNotifications(participant)).toEqual([]);
    });

    it('has no unread message', async () => {
      expect(await getUnreadCounts(participant)).toEqual({ family: 0, staff: 0 });
    });

    it('gets a new answer from /me/access, which purges the phone’s cache', async () => {
      expect(await getData(participant.client.get('/me/access'))).not.toEqual(previousAccess);
    });
  },
);

it.each(OPEN_THREAD_SCENARIOS)('sends %s no further event or push', async (_description, createScenario) => {
  const { family, participant, thread, endAccess } = await createScenario();

  const events = await collectEvents(server, 'message.new', { family, participant }, async () => {
    await endAccess();
    await sendText(family, thread);
  });

  expect(events).toEqual({ family: [expect.anything()], participant: [] });
  expect(await listMessagePushes(server, participant)).toEqual([]);
});

it.each(CLOSED_THREAD_SCENARIOS)(
  'leaves the family a read-only thread after %s',
  async (_description, createScenario) => {
    const { family, thread, endAccess } = await createScenario();
    await sendText(family, thread, 'Before');

    await endAccess();

    expect((await postMessage(family, thread)).body.code).toBe('THREAD_CLOSED');
    expect(await listBodies(family, thread)).toEqual(['Before']);
  },
);

it('closes the thread of a suspended coach', async () => {
  const { admin, coach, family, thread } = await createThreadFixture(server);

  await admin.client.post(`/accounts/${coach.id}/suspend`);

  expect(await getThread(family, thread)).toMatchObject({ is_closed: true });
});

it('still names a suspended coach in the thread', async () => {
  const { admin, coach, family, thread } = await createThreadFixture(server);

  await admin.client.post(`/accounts/${coach.id}/suspend`);

  expect(await getThread(family, thread)).toMatchObject({ staff: [{ display_name: 'Julien Roche' }] });
});

it('keeps a former teacher who shares a group with the player', async () => {
  const club = await createThreadFixture(server);
  await createGroup(club.coach, club.player);

  await setClubCoach(club, null);

  expect(await getThread(club.coach, club.thread)).toMatchObject({ is_closed: false });
});

it("drops a former teacher once the player's group is archived", async () => {
  const club = await createThreadFixture(server);
  const group = await createGroup(club.coach, club.player);
  // A group without content is deleted, not archived.
  await sendText(club.coach, await getGroupThread(club.coach, group));
  await setClubCoach(club, null);

  await getData(club.coach.client.delete(`/groups/${group.id}`));

  expect((await club.coach.client.get(`/threads/${club.thread.id}/messages`)).status).toBe(404);
  expect(await getThread(club.family, club.thread)).toMatchObject({ is_closed: true });
});

it('gives the history back to a coach who teaches the player again', async () => {
  const club = await createThreadFixture(server);
  await sendText(club.family, club.thread, 'Before');
  await setClubCoach(club, null);

  await setClubCoach(club, club.coach);

  expect(await listBodies(club.coach, club.thread)).toEqual(['Before']);
});

it('gives the history to a newly linked guardian', async () => {
  const club = await createThreadFixture(server);
  await sendText(club.family, club.thread, 'Before');

  const father = await createGuardian(server, club);

  expect(await listBodies(father, club.thread)).toEqual(['Before']);
});
