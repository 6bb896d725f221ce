import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createLeagueFixture, revokeShare, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import {
  answerCallUp,
  createCallUp,
  createProgrammeEntry,
  createTournament,
  postCallUp,
} from '@tamis/dev/testing/tournamentFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { queryAsOwner } from '../support/ownerQueries.js';
import { countVisibleRows } from '../support/policies.js';
import { setUpServer } from '../support/server.js';
import { createCallUpFixture, listCallUps, listProgramme } from '../support/tournaments.js';

const server = setUpServer();

/**
 * The club shares its player with the committee and the league. Each of the three has planned its own
 * tournament for the player and called the player up, and so has a sibling club for an unshared player.
 */
async function createSharesFixture() {
  const { club, committee, league } = await createLeagueFixture(server);
  const siblingClub = await createClubFixture(server, { parent_id: committee.organisation.id });
  await sharePlayer(club, committee.organisation);
  await sharePlayer(club, league.organisation);
  const accounts = { family: club.family };
  const tournaments = {};
  for (const [name, { admin, player }] of Object.entries({ club, committee, league, siblingClub })) {
    const tournament = await createTournament(admin);
    await createProgrammeEntry(admin, { player, tournament });
    await createCallUp(admin, { player, tournament });
    accounts[name] = admin;
    tournaments[name] = tournament;
  }
  return { accounts, tournaments, player: club.player };
}

describe('with active shares', () => {
  let fixture;

  beforeAll(async () => {
    fixture = await createSharesFixture();
  });

  it.each`
    caller           | tournaments | programme_entries | call_ups
    ${'family'}      | ${3}        | ${3}              | ${3}
    ${'club'}        | ${3}        | ${3}              | ${1}
    ${'committee'}   | ${3}        | ${2}              | ${1}
    ${'league'}      | ${2}        | ${2}              | ${1}
    ${'siblingClub'} | ${3}        | ${1}              | ${1}
  `('the request role reads these rows as the $caller', async ({ caller, ...expectedCounts }) => {
    const counts = await countVisibleRows(server, fixture.accounts[caller], Object.keys(expectedCounts));

    expect(counts).toEqual(expectedCounts);
  });

  it('a club cannot delete the committee’s tournament', async () => {
    const { accounts, tournaments } = fixture;

    const response = await accounts.club.client.delete(`/tournaments/${tournaments.committee.id}`);

    expect(response.status).toBe(403);
  });

  it('the committee cannot call up for the club’s tournament', async () => {
    const { accounts, tournaments, player } = fixture;

    const response = await postCallUp(accounts.committee, { player, tournament: tournaments.club });

    expect(response.body.code).toBe('TOURNAMENT_NOT_IN_CATALOGUE');
  });
});

describe('after the share with the committee is revoked', () => {
  let fixture;

  beforeAll(async () => {
    fixture = await createSharesFixture();
    const { accounts, player } = fixture;
    await revokeShare({ admin: accounts.club, player }, accounts.committee.organisation);
  });

  it('the committee reads only its catalogue', async () => {
    const tableNames = ['tournaments', 'programme_entries', 'call_ups'];

    expect(await countVisibleRows(server, fixture.accounts.committee, tableNames)).toEqual({
      tournaments: 2,
      programme_entries: 0,
      call_ups: 0,
    });
  });

  it.each([
    ['call-up', 'expired', listCallUps],
    ['future entry', 'withdrawn', listProgramme],
  ])('the family keeps its %s, as %s', async (_description, expectedStatus, listRecords) => {
    const { accounts, player } = fixture;

    const records = await listRecords(accounts.family, player);

    expect(records.find((record) => record.org_id === accounts.committee.org_id).status).toBe(expectedStatus);
  });
});

describe('deleting a player', () => {
  it('deletes an accepted call-up and its entry', async () => {
    const { admin, family, player, callUp, subject } = await createCallUpFixture(server);
    await answerCallUp(family, callUp, 'accepted');
    await createProgrammeEntry(admin, { ...subject, status: 'entered' });

    await queryAsOwner(server, 'DELETE FROM players WHERE id = $1', [player.id]);

    expect(await countVisibleRows(server, admin, ['programme_entries', 'call_ups'])).toEqual({
      programme_entries: 0,
      call_ups: 0,
    });
  });
});
