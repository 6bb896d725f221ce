import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createOrganisation, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createResult } from '@tamis/dev/testing/resultFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import {
  createGroup,
  createLeagueFixture,
  createSharedPlayerFixture,
  deleteShare,
  postShare,
  revokeShare,
  sharePlayer,
} from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { listNotificationTypes, listPlayerNames, listSessions } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listStatuses(account, player) {
  const shares = await getData(account.client.get(`/players/${player.id}/shares`));
  return shares.map((share) => `${share.organisation_type} ${share.status}`);
}

async function listPushTexts(account) {
  await waitForJobs(server);
  return server.pushSender.listPushesTo(account).map(({ title, body }) => `${title}. ${body}`);
}

describe('sharing a player', () => {
  it('returns the share', async () => {
    const { club, league } = await createLeagueFixture(server);

    const response = await postShare(club.admin, club.player, league.organisation);

    expect(response.status).toBe(201);
    expect(response.body.data).toEqual({
      player_id: club.player.id,
      target_org_id: league.organisation.id,
      organisation_name: 'Ligue de Bretagne',
      organisation_type: 'league',
      status: 'active',
      shared_at: expect.any(String),
      revoked_at: null,
    });
  });

  it('lists the player for the recipient, with the club', async () => {
    const { committee } = await createSharedPlayerFixture(server);

    expect(await getData(committee.coach.client.get('/players'))).toMatchObject([
      { first_name: 'Léa', organisation_name: 'TC des Tilleuls' },
    ]);
  });

  it('lets the recipient find the player under a corrected name', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    await getData(club.admin.client.patch(`/players/${club.player.id}`, { first_name: 'Zoé' }));

    expect(await listPlayerNames(committee.admin, { search: 'zoe' })).toEqual(['Zoé']);
  });

  it('lets a committee share a player of its own with the league', async () => {
    const { committee, league } = await createLeagueFixture(server);
    const player = await createPlayer(committee.admin, { first_name: 'Hugo' });

    await sharePlayer({ ...committee, player }, league.organisation);

    expect(await listPlayerNames(league.admin)).toEqual(['Hugo']);
  });

  it('notifies the family', async () => {
    const { club } = await createSharedPlayerFixture(server);

    expect(await listPushTexts(club.family)).toEqual([
      'Léa’s record is now shared. Shared with Comité du Finistère. See what this means.',
    ]);
  });

  it('notifies the recipient’s managers, not its coaches', async () => {
    const { committee } = await createSharedPlayerFixture(server);

    expect(await listPushTexts(committee.admin)).toEqual(['You now follow Léa. Shared by TC des Tilleuls.']);
    expect(await listPushTexts(committee.coach)).toEqual([]);
  });

  it('notifies once when two requests race', async () => {
    const { club, committee } = await createLeagueFixture(server);

    await Promise.all([sharePlayer(club, committee.organisation), sharePlayer(club, committee.organisation)]);

    expect(await listNotificationTypes(club.family)).toEqual(['share_created']);
  });

  it('answers 404 for any target but the club’s committee and league', async () => {
    const { club, committee } = await createLeagueFixture(server);
    const targets = [
      club.organisation,
      await createOrganisation(server, { parent_id: committee.organisation.id }),
      await createOrganisation(server, { type: 'league' }),
    ];

    const responses = await Promise.all(targets.map((target) => postShare(club.admin, club.player, target)));

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
  });
});

describe('revoking a share', () => {
  it('notifies the family', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    await revokeShare(club, committee.organisation);

    expect(await listPushTexts(club.family)).toContain(
      'Sharing has ended for Léa. Comité du Finistère no longer has access. You keep the history.',
    );
  });

  it('notifies the recipient’s managers without naming the player', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    await revokeShare(club, committee.organisation);

    expect(await listPushTexts(committee.admin)).toContain(
      'A player is no longer shared with you. TC des Tilleuls ended the share. Check your next sessions and call-ups.',
    );
  });

  it('notifies once when two requests race', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    await Promise.all([revokeShare(club, committee.organisation), revokeShare(club, committee.organisation)]);

    expect(await listNotificationTypes(club.family)).toEqual(['share_revoked', 'share_created']);
  });

  it('leaves the player on no roster that the recipient saves at the same time', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    await Promise.allSettled([
      revokeShare(club, committee.organisation),
      ...Array.from({ length: 8 }, () => createSession(committee)),
    ]);

    expect(await listSessions(club.family)).toEqual([]);
  });

  it('tells the apps of the family and of both parties’ staff', async () => {
    const { club, committee, league } = await createSharedPlayerFixture(server);
    const specialist = await createActiveAccount(server, committee.organisation, { role: 'specialist' });
    const accounts = { family: club.family, clubCoach: club.coach, specialist, league: league.admin };

    const events = await collectEvents(server, 'share.changed', accounts, () =>
      revokeShare(club, committee.organisation),
    );

    expect(events).toEqual({ family: [{}], clubCoach: [{}], specialist: [{}], league: [] });
  });

  it('is audited, like the share', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    await revokeShare(club, committee.organisation);

    const entries = await queryAsOwner(
      server,
      'SELECT action, actor_id, player_id FROM audit_entries WHERE target_org_id = $1 ORDER BY created_at',
      [committee.organisation.id],
    );
    expect(entries).toEqual([
      { action: 'share_created', actor_id: club.admin.id, player_id: club.player.id },
      { action: 'share_revoked', actor_id: club.admin.id, player_id: club.player.id },
    ]);
  });
});

describe('sharing again after a revocation', () => {
  let club;
  let committee;
  let specialist;

  beforeAll(async () => {
    ({ club, committee } = await createSharedPlayerFixture(server));
    specialist = await createActiveAccount(server, committee.organisation, { role: 'specialist' });
    await createGroup(committee.admin, club.player, { members: [specialist] });
    await createResult(committee.admin, club.player);
    await createSession(committee);
    await revokeShare(club, committee.organisation);
    await sharePlayer(club, committee.organisation);
  });

  it('gives the recipient its earlier records back', async () => {
    const results = await getData(committee.admin.client.get('/results', { player_id: club.player.id }));

    expect(results).toHaveLength(1);
  });

  it('notifies the family again', async () => {
    const [latestType] = await listNotificationTypes(club.family);

    expect(latestType).toBe('share_created');
  });

  it('does not restore the rosters', async () => {
    expect(await listSessions(club.family)).toEqual([]);
  });

  it('does not restore the access of the groups’ members', async () => {
    expect(await listPlayerNames(specialist)).toEqual([]);
  });
});

describe('roles', () => {
  let accounts;
  let player;
  let committeeOrganisation;

  beforeAll(async () => {
    const { club, committee, league } = await createSharedPlayerFixture(server);
    const createMember = (role) => createActiveAccount(server, club.organisation, { role });
    player = club.player;
    committeeOrganisation = committee.organisation;
    accounts = {
      ...club,
      sectionHead: await createMember('section_head'),
      specialist: await createMember('specialist'),
      recipient: committee.admin,
      league: league.admin,
    };
  });

  it.each([
    ['sectionHead', ['committee active', 'league unshared']],
    ['family', ['committee active']],
    ['recipient', ['committee active']],
    ['coach', []],
  ])('lists for the %s %j', async (name, expectedStatuses) => {
    expect(await listStatuses(accounts[name], player)).toEqual(expectedStatuses);
  });

  it('answers 404 for the shares of an invisible player', async () => {
    const response = await accounts.league.client.get(`/players/${player.id}/shares`);

    expect(response.status).toBe(404);
  });

  it('lets a section head share', async () => {
    const response = await postShare(accounts.sectionHead, player, committeeOrganisation);

    expect(response.status).toBe(201);
  });

  describe.each(Object.entries({ sharing: postShare, revoking: deleteShare }))(
    '%s',
    (_action, sendRequest) => {
      it.each([
        ['family', 403],
        ['specialist', 403],
        ['coach', 403],
        ['recipient', 403],
        ['league', 404],
      ])('answers the %s with %i', async (name, expectedStatus) => {
        const response = await sendRequest(accounts[name], player, committeeOrganisation);

        expect(response.status).toBe(expectedStatus);
      });
    },
  );
});
