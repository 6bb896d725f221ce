import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import {
  createThreadFixture,
  getGroupThread,
  listThreads,
  openThread,
  postThread,
  sendText,
} from '@tamis/dev/testing/messageFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup, createLeagueFixture, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import dayjs from 'dayjs';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../support/groups.js';
import { getUnreadCounts } from '../support/messages.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listThreadIds(account, query) {
  const threads = await listThreads(account, query);
  return threads.map(({ id }) => id);
}

describe('opening a thread', () => {
  let club;

  beforeAll(async () => {
    club = await createGroupFixture(server);
    club.father = await createGuardian(server, club, { display_name: 'Paul Martin' });
  });

  it.each([
    ['coach', 201],
    ['sectionHead', 201],
    ['substitute', 409],
    ['osteopath', 409],
    ['admin', 409],
    ['father', 409],
    ['otherFamily', 409],
    ['otherClubAdmin', 409],
  ])('answers a family that names %s with %i', async (recipient, expectedStatus) => {
    const response = await postThread(club.family, club.player, [club[recipient]]);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['coach', 201],
    ['sectionHead', 201],
    ['admin', 201],
    ['substitute', 403],
    ['osteopath', 403],
    ['otherFamily', 404],
    ['otherClubAdmin', 404],
  ])('answers %s, who names the family, with %i', async (caller, expectedStatus) => {
    const response = await postThread(club[caller], club.player, [club.family]);

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['family', 'coach'])(
    'refuses another family that %s adds to eligible participants',
    async (caller) => {
      const response = await postThread(club[caller], club.player, [club.coach, club.otherFamily]);

      expect(response.body.code).toBe('PARTICIPANT_NOT_ELIGIBLE');
    },
  );

  it('includes every guardian', async () => {
    const thread = await openThread(club.family, club.player, [club.coach]);

    expect(thread.participant_ids).toEqual([club.coach.id, club.family.id, club.father.id]);
  });

  it('returns one thread, whoever asks, in any order and at the same time', async () => {
    const { family, father, coach, sectionHead, player } = club;

    const threads = await Promise.all([
      openThread(family, player, [coach, sectionHead]),
      openThread(father, player, [sectionHead, coach, father]),
      openThread(coach, player, [family, sectionHead]),
    ]);

    expect(new Set(threads.map(({ id }) => id)).size).toBe(1);
  });

  it('offers a family the teachers, then the section heads', async () => {
    const recipients = await getData(
      club.family.client.get('/threads/recipients', { player_id: club.player.id }),
    );

    expect(recipients.map(({ id }) => id)).toEqual([club.coach.id, club.sectionHead.id]);
  });

  it('does not list the recipients of another family', async () => {
    const response = await club.otherFamily.client.get('/threads/recipients', { player_id: club.player.id });

    expect(response.status).toBe(404);
  });

  it('refuses a coach of the previous season', async () => {
    const coach = await createActiveAccount(server, club.organisation, { role: 'coach' });
    await createSession({ ...club, coach }, { starts_at: dayjs().subtract(13, 'month') });

    const response = await postThread(club.family, club.player, [coach]);

    expect(response.body.code).toBe('PARTICIPANT_NOT_ELIGIBLE');
  });
});

describe('a shared player', () => {
  let fixture;

  beforeAll(async () => {
    fixture = await createLeagueFixture(server);
    for (const recipient of [fixture.committee, fixture.league]) {
      await sharePlayer(fixture.club, recipient.organisation);
      await createSession(recipient, { starts_at: dayjs() });
    }
  });

  it('has a thread in the organisation of its outside teacher', async () => {
    const { club, committee } = fixture;

    const thread = await openThread(club.family, club.player, [committee.coach]);

    expect(thread.organisation_name).toBe('Comité du Finistère');
  });

  it('lets the outside teacher read who wrote', async () => {
    const { club, committee } = fixture;
    const thread = await openThread(committee.coach, club.player);
    await sendText(club.family, thread);

    const messages = await getData(committee.coach.client.get(`/threads/${thread.id}/messages`));

    expect(messages).toMatchObject([{ sender_name: 'Claire Martin' }]);
  });

  it('has no thread that joins a committee and a league', async () => {
    const { club, committee, league } = fixture;

    const response = await postThread(club.family, club.player, [committee.coach, league.coach]);

    expect(response.body.code).toBe('PARTICIPANT_NOT_ELIGIBLE');
  });
});

describe('the thread of a sharing group', () => {
  it('joins the members and the family', async () => {
    const { family, group } = await createGroupFixture(server);

    expect(await getGroupThread(family, group)).toMatchObject({
      group_name: 'Team Léa',
      participants: [
        { display_name: 'Camille Durand', role_label: 'Osteopath', audience: 'staff' },
        { display_name: 'Julien Roche', role_label: 'Coach', audience: 'staff' },
        { display_name: 'Claire Martin', role_label: null, audience: 'family' },
      ],
    });
  });

  it('does not keep a group from being deleted while it is empty', async () => {
    const { coach, player } = await createThreadFixture(server);
    const group = await createGroup(coach, player);

    expect(await getData(coach.client.delete(`/groups/${group.id}`))).toBeNull();
  });

  it('is content of its group once it has a message', async () => {
    const { coach, player } = await createThreadFixture(server);
    const group = await createGroup(coach, player);

    await sendText(coach, await getGroupThread(coach, group));

    expect(await getData(coach.client.get(`/groups/${group.id}`))).toMatchObject({ has_content: true });
  });
});

describe('the thread list of a coach who is also a parent', () => {
  let club;
  let threads;

  beforeAll(async () => {
    club = await createThreadFixture(server);
    const { admin, coach, family } = club;
    const daughter = await createPlayer(admin, { first_name: 'Zoé', last_name: 'Roche', guardians: [coach] });
    threads = {
      pupil: club.thread,
      group: await getGroupThread(coach, await createGroup(coach, club.player, { name: 'Care team' })),
      daughter: await openThread(admin, daughter),
    };
    await sendText(admin, threads.daughter);
    await sendText(family, threads.pupil, 'First');
    await sendText(family, threads.pupil, 'Second');
  });

  it('starts with the latest activity', async () => {
    expect(await listThreadIds(club.coach)).toEqual([
      threads.pupil.id,
      threads.daughter.id,
      threads.group.id,
    ]);
  });

  it('gives the player, the last message and the unread count', async () => {
    const [thread] = await listThreads(club.coach);

    expect(thread).toMatchObject({
      player: { first_name: 'Léa' },
      last_message: { sender_id: club.family.id, body: 'Second' },
      unread_count: 2,
    });
  });

  it('continues from the cursor', async () => {
    const { body } = await club.coach.client.get('/threads', { limit: 2 });

    expect(await listThreadIds(club.coach, { cursor: body.meta.next_cursor })).toEqual([threads.group.id]);
  });

  it.each([
    [{ audience: 'family' }, ['daughter']],
    [{ audience: 'staff' }, ['pupil', 'group']],
    [{ search: 'ZOE' }, ['daughter']],
    [{ search: 'girard' }, ['daughter']],
    [{ search: 'claire' }, ['pupil', 'group']],
    [{ search: 'lea care' }, ['group']],
    [{ search: '%' }, []],
  ])('filters by %j', async (query, expectedNames) => {
    expect(await listThreadIds(club.coach, query)).toEqual(expectedNames.map((name) => threads[name].id));
  });

  it('counts unread messages by audience', async () => {
    expect(await getUnreadCounts(club.coach)).toEqual({ family: 1, staff: 2 });
  });
});
