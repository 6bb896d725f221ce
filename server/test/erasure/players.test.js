import { createAnnouncement } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { erasePlayer } from '@tamis/dev/testing/dataRightsFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createSharedPlayerFixture } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { postAccount } from '../support/accounts.js';
import { collectEvents } from '../support/events.js';
import { MISSING_GRANT, queryAs } from '../support/policies.js';
import { listNotifications } from '../support/records.js';
import { createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe.each([
  ['family', 403],
  ['coach', 403],
  ['sectionHead', 403],
  ['otherClubAdmin', 404],
])('an erasure by %s', (caller, expectedStatus) => {
  let club;

  beforeAll(async () => {
    club = await createRolesFixture(server);
  });

  it(`of a player answers ${expectedStatus}`, async () => {
    expect(await club[caller].client.delete(`/players/${club.player.id}`)).toMatchObject({
      status: expectedStatus,
    });
  });

  it(`of an account answers ${expectedStatus}`, async () => {
    expect(await club[caller].client.delete(`/accounts/${club.family.id}`)).toMatchObject({
      status: expectedStatus,
    });
  });

  it.each([
    ['erase_player', 'player'],
    ['erase_account', 'family'],
  ])('is refused by %s', async (functionName, target) => {
    const resultPromise = queryAs(server, club[caller], `SELECT ${functionName}($1)`, [club[target].id]);

    await expect(resultPromise).rejects.toThrow(MISSING_GRANT);
  });
});

describe('erasing a player', () => {
  it('is refused to the admin of an organisation that only receives a share', async () => {
    const { committee } = await createSharedPlayerFixture(server);

    expect(await committee.admin.client.delete(`/players/${committee.player.id}`)).toMatchObject({
      status: 403,
    });
  });

  it('leaves their family out of later invitations', async () => {
    const { admin, player } = await createClubFixture(server);
    await getData(postAccount(admin, { player_ids: [player.id] }));
    await erasePlayer(admin, player);

    const counts = await getData(admin.client.post('/invitations', { recipients: 'not_activated' }));

    expect(counts).toEqual({ sent_count: 0, resent_count: 0 });
  });

  it('answers 404 the second time', async () => {
    const { admin, player } = await createClubFixture(server);
    await erasePlayer(admin, player);

    expect(await admin.client.delete(`/players/${player.id}`)).toMatchObject({ status: 404 });
  });

  it('notifies the family without naming the child', async () => {
    const { admin, family, player } = await createClubFixture(server);

    await erasePlayer(admin, player);

    const notifications = await listNotifications(family);
    expect(notifications.map(({ type, data }) => ({ type, data }))).toEqual([
      { type: 'player_erased', data: { organisation_name: 'TC des Tilleuls' } },
    ]);
  });

  it('notifies the managers of a committee that followed the player', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    await erasePlayer(club.admin, club.player);

    expect(await listNotifications(committee.admin)).toMatchObject([{ type: 'shared_player_removed' }]);
  });

  it('tells the apps of the family and of each organisation that followed the player', async () => {
    const { club, committee, league } = await createSharedPlayerFixture(server);
    const accounts = {
      family: club.family,
      club: club.coach,
      committee: committee.coach,
      league: league.coach,
    };

    const events = await collectEvents(server, 'account.changed', accounts, () =>
      erasePlayer(club.admin, club.player),
    );

    expect(events).toEqual({ family: [{}], club: [{}], committee: [{}], league: [] });
  });

  it('shows in GET /me/access, for a phone that was offline', async () => {
    const { club, committee, league } = await createSharedPlayerFixture(server);

    await erasePlayer(club.admin, club.player);

    const accesses = await Promise.all(
      [club, committee, league].map(({ admin }) => getData(admin.client.get('/me/access'))),
    );
    expect(accesses.map((access) => access.erasure_count)).toEqual([1, 1, 0]);
  });
});

describe('of the sessions of an erased player', () => {
  let club;
  let sessions;

  beforeAll(async () => {
    club = await createClubFixture(server);
    const hugo = await createPlayer(club.admin, { first_name: 'Hugo' });
    sessions = [
      await createSession(club, { title: 'Private lesson' }),
      await createSession(club, { title: 'Class', player_ids: [club.player.id, hugo.id] }),
    ];
    for (const session of sessions) {
      await createAttachment(club.coach, session);
      await createAnnouncement(club.coach, {
        scope: 'sessions',
        session_ids: [session.id],
        title: session.title,
      });
    }
    await erasePlayer(club.admin, club.player);
  });

  it('each keeps its other players', async () => {
    expect(await getData(club.admin.client.get('/sessions'))).toMatchObject([
      { title: 'Private lesson', players: [] },
      { title: 'Class', players: [{ first_name: 'Hugo' }] },
    ]);
  });

  it('only one with other players keeps its files', async () => {
    const listAttachments = ({ id }) => getData(club.admin.client.get('/attachments', { session_id: id }));

    const attachmentLists = await Promise.all(sessions.map(listAttachments));

    expect(attachmentLists.map((attachments) => attachments.length)).toEqual([0, 1]);
  });

  it('only one with other players keeps its announcement', async () => {
    expect(await getData(club.coach.client.get('/announcements/sent'))).toMatchObject([{ title: 'Class' }]);
  });
});
