import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createRankingEntry,
  createResult,
  postRankingEntry,
  postResult,
} from '@tamis/dev/testing/resultFixtures.js';
import { createLeagueFixture, revokeShare, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { canWriteAs, countVisibleRows, MISSING_GRANT, queryAs } from '../support/policies.js';
import { createGuardian, createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const COACHES = ['admin', 'sectionHead', 'coach'];
const GUARDIANS = ['family', 'specialistParent'];
const OUTSIDERS = ['substitute', 'otherSpecialist', 'otherFamily', 'otherClubAdmin'];
const CALLERS = [...COACHES, ...GUARDIANS, 'specialist', ...OUTSIDERS];

/** The club coach has recorded one ranking entry and one result, which `records` holds by path. */
async function createProgressFixture() {
  const club = await createRolesFixture(server);
  const { admin, coach, player } = club;
  await getData(admin.client.patch(`/players/${player.id}`, { club_coach_id: coach.id }));
  const specialistParent = await createGuardian(server, club, { role: 'specialist' });
  const records = {
    '/rankings': await createRankingEntry(coach, player),
    '/results': await createResult(coach, player, { opponent_ranking: '30/2' }),
  };
  return { ...club, specialistParent, records };
}

async function countResultsInSql(account, player) {
  const statement = 'SELECT coalesce(sum(match_count), 0)::int AS total FROM count_results($1, NULL, NULL)';
  const { rows } = await queryAs(server, account, statement, [player.id]);
  return rows[0].total;
}

describe.each([
  {
    path: '/rankings',
    tableName: 'ranking_entries',
    eventName: 'ranking.changed',
    postRecord: postRankingEntry,
    insertedColumns: { ranking: "'30'" },
    readers: [...COACHES, ...GUARDIANS],
    writers: COACHES,
    editors: COACHES,
  },
  {
    path: '/results',
    tableName: 'match_results',
    eventName: 'result.changed',
    postRecord: postResult,
    insertedColumns: { score: "'WO'", won: 'true' },
    readers: [...COACHES, ...GUARDIANS, 'specialist'],
    writers: [...COACHES, ...GUARDIANS],
    editors: ['coach'],
  },
])('$tableName', ({ path, tableName, eventName, postRecord, insertedColumns, readers, writers, editors }) => {
  let club;
  let recordId;

  beforeAll(async () => {
    club = await createProgressFixture();
    recordId = club.records[path].id;
  });

  function filterSqlWriters(getStatement) {
    return filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, getStatement(account)));
  }

  it('are listed to their readers', async () => {
    const canList = async ({ client }) =>
      (await getData(client.get(path, { player_id: club.player.id }))).length > 0;

    expect(await filterAccountNames(club, CALLERS, canList)).toEqual(readers);
  });

  it('are selected in SQL by their readers', async () => {
    const canSelect = async (account) =>
      (await countVisibleRows(server, account, [tableName]))[tableName] > 0;

    expect(await filterAccountNames(club, CALLERS, canSelect)).toEqual(readers);
  });

  it('send their socket event to their readers', async () => {
    const accounts = Object.fromEntries(CALLERS.map((caller) => [caller, club[caller]]));

    const payloads = await collectEvents(server, eventName, accounts, () =>
      getData(postRecord(club.coach, club.player, { date: '2025-01-01' })),
    );

    expect(CALLERS.filter((caller) => payloads[caller].length > 0)).toEqual(readers);
  });

  it('are created by their writers', async () => {
    const canCreate = async (account, index) =>
      (await postRecord(account, club.player, { date: `2025-02-1${index}` })).status === 201;

    expect(await filterAccountNames(club, CALLERS, canCreate)).toEqual(writers);
  });

  it('are inserted in SQL by their writers', async () => {
    const getStatement = ({ id, org_id }) => `
      INSERT INTO ${tableName} (player_id, org_id, author_id, date, ${Object.keys(insertedColumns)})
      VALUES ('${club.player.id}', '${org_id}', '${id}', '2025-03-01', ${Object.values(insertedColumns)})
    `;

    expect(await filterSqlWriters(getStatement)).toEqual(writers);
  });

  it('are inserted in SQL by nobody in another account’s name', async () => {
    const statement = `
      INSERT INTO ${tableName} (player_id, org_id, author_id, date, ${Object.keys(insertedColumns)})
      VALUES (
        '${club.player.id}', '${club.coach.org_id}', '${club.coach.id}', '2025-03-02', ${Object.values(insertedColumns)}
      )
    `;

    expect(await filterSqlWriters(() => statement)).toEqual(['coach']);
  });

  it('are edited by their editors', async () => {
    const canEdit = async ({ client }) =>
      (await client.patch(`${path}/${recordId}`, { date: '2025-04-01' })).status === 200;

    expect(await filterAccountNames(club, CALLERS, canEdit)).toEqual(editors);
  });

  it('are updated in SQL by their editors', async () => {
    const statement = `UPDATE ${tableName} SET date = date WHERE id = '${recordId}'`;

    expect(await filterSqlWriters(() => statement)).toEqual(editors);
  });

  it('are deleted in SQL by their author and the managers', async () => {
    expect(await filterSqlWriters(() => `DELETE FROM ${tableName} WHERE id = '${recordId}'`)).toEqual(
      COACHES,
    );
  });

  it.each([
    ['family', 403],
    ['substitute', 404],
  ])('answer a deletion by %s with %i', async (caller, expectedStatus) => {
    expect((await club[caller].client.delete(`${path}/${recordId}`)).status).toBe(expectedStatus);
  });

  it.each(['player_id', 'org_id', 'author_id'])('keep %s immutable', async (column) => {
    const statement = `UPDATE ${tableName} SET ${column} = ${column}`;

    await expect(queryAs(server, club.coach, statement)).rejects.toThrow(MISSING_GRANT);
  });
});

describe('values derived from rankings and results', () => {
  let club;

  beforeAll(async () => {
    club = await createProgressFixture();
  });

  function requestStatistics({ client }) {
    return client.get('/results/statistics', { player_id: club.player.id });
  }

  it('give the current ranking only to the readers of rankings', async () => {
    const hasRanking = async ({ client }) => (await getData(client.get('/players')))[0]?.ranking;

    expect(await filterAccountNames(club, CALLERS, hasRanking)).toEqual([...COACHES, ...GUARDIANS]);
  });

  it('answer 404 for the statistics of an unreadable record', async () => {
    const isRefused = async (account) => (await requestStatistics(account)).status === 404;

    expect(await filterAccountNames(club, CALLERS, isRefused)).toEqual(OUTSIDERS);
  });

  it('count nothing in SQL for an unreadable record', async () => {
    const hasZeroCount = async (account) => (await countResultsInSql(account, club.player)) === 0;

    expect(await filterAccountNames(club, CALLERS, hasZeroCount)).toEqual(OUTSIDERS);
  });

  it('do not let a specialist infer the ranking from the opponents’ levels', async () => {
    expect(await getData(requestStatistics(club.specialist))).toMatchObject({
      wins: 1,
      against: { equal: { wins: 0 } },
    });
  });
});

describe.each([
  ['active shares', false, { family: 3, club: 3, committee: 2, league: 2 }],
  ['a revoked share with the committee', true, { family: 3, club: 2, committee: 0, league: 2 }],
])('with one result from each organisation and %s', (_description, isRevoked, expectedCounts) => {
  let player;
  let readers;

  beforeAll(async () => {
    const { club, committee, league } = await createLeagueFixture(server);
    player = club.player;
    readers = { family: club.family, club: club.admin, committee: committee.admin, league: league.admin };
    await sharePlayer(club, committee.organisation);
    await sharePlayer(club, league.organisation);
    await Promise.all([club, committee, league].map(({ admin }) => createResult(admin, player)));
    if (isRevoked) {
      await revokeShare(club, committee.organisation);
    }
  });

  it.each(Object.entries(expectedCounts))('the %s lists and counts %i', async (reader, expectedCount) => {
    const results = await getData(readers[reader].client.get('/results', { player_id: player.id }));

    expect(results).toHaveLength(expectedCount);
    expect(await countResultsInSql(readers[reader], player)).toBe(expectedCount);
  });
});
