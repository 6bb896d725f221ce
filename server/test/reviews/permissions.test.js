import { getData } from '@tamis/dev/testing/apiClient.js';
import { setClubCoach } from '@tamis/dev/testing/clubFixtures.js';
import { postAssessment, postObjective, postRemark, postReview } from '@tamis/dev/testing/reviewFixtures.js';
import { createSharedPlayerFixture, revokeShare, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { canWriteAs, countVisibleRows, MISSING_GRANT, queryAs } from '../support/policies.js';
import { listPlayerRecords } from '../support/reviews.js';
import { createGuardian, createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const TABLE_NAMES = ['remarks', 'objectives', 'reviews', 'assessments'];
const PLAYER_COACHES = ['admin', 'sectionHead', 'coach'];
const GUARDIANS = ['family', 'coachParent'];
const CALLERS = [
  ...PLAYER_COACHES,
  ...GUARDIANS,
  'specialist',
  'substitute',
  'otherFamily',
  'otherClubAdmin',
];

/** Creates one record of each table, and returns them by table name. */
async function createRecords(account, player) {
  return {
    remarks: await getData(postRemark(account, player)),
    objectives: await getData(postObjective(account, player)),
    reviews: await getData(postReview(account, player)),
    assessments: await getData(postAssessment(account, player)),
  };
}

describe('in one club', () => {
  let club;
  let records;

  beforeAll(async () => {
    club = await createRolesFixture(server);
    await setClubCoach(club, club.coach);
    club.coachParent = await createGuardian(server, club, { role: 'coach' });
    records = await createRecords(club.coach, club.player);
  });

  it.each([
    ['remarks', [...PLAYER_COACHES, ...GUARDIANS]],
    ['objectives', [...PLAYER_COACHES, ...GUARDIANS, 'specialist']],
    ['reviews', [...PLAYER_COACHES, ...GUARDIANS]],
    ['assessments', PLAYER_COACHES],
  ])('lets %s be read by %j, in the API and in SQL', async (tableName, expectedReaders) => {
    const apiReaders = await filterAccountNames(
      club,
      CALLERS,
      async ({ client }) =>
        (await client.get(`/${tableName}`, { player_id: club.player.id })).body.data?.length,
    );
    const sqlReaders = await filterAccountNames(
      club,
      CALLERS,
      async (account) => (await queryAs(server, account, `SELECT FROM ${tableName}`)).rowCount,
    );

    expect({ apiReaders, sqlReaders }).toEqual({ apiReaders: expectedReaders, sqlReaders: expectedReaders });
  });

  it('serves the preview of a draft to its writers only', async () => {
    const { file } = await getData(
      club.coach.client.post(`/assessments/${records.assessments.id}/preview`, {}),
    );

    const readers = await filterAccountNames(
      club,
      CALLERS,
      async ({ client }) => (await client.get(`/files/${file.key}`)).status === 200,
    );

    expect(readers).toEqual(PLAYER_COACHES);
  });

  it('lets only the player’s coaches post a remark', async () => {
    const writers = await filterAccountNames(
      club,
      CALLERS,
      async (account) => (await postRemark(account, club.player)).body.data,
    );

    expect(writers).toEqual(PLAYER_COACHES);
  });

  it.each([
    ['objectives', postObjective],
    ['a review', postReview],
    ['an assessment', postAssessment],
  ])('lets only the player’s coaches post %s', async (_title, postRecord) => {
    const writers = await filterAccountNames(
      club,
      CALLERS,
      async (account, index) =>
        (await postRecord(account, club.player, { quarter: `201${index}-Q1` })).body.data,
    );

    expect(writers).toEqual(PLAYER_COACHES);
  });

  it.each([
    ['remarks', 'author_id, body', "get_account_id(), 'Hello'"],
    ['objectives', 'quarter, items', "'2020-Q1', '{Serve}'"],
    ['assessments', 'quarter, content', "'2020-Q1', '{}'"],
  ])('lets only the player’s coaches insert into %s', async (tableName, columns, values) => {
    const statement = `INSERT INTO ${tableName} (player_id, org_id, ${columns})
      VALUES ('${club.player.id}', get_org_id(), ${values})`;

    expect(
      await filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, statement)),
    ).toEqual(PLAYER_COACHES);
  });

  it.each([
    ['remarks', 'edited_at', ['coach']],
    ['reviews', 'corrected_at', ['coach']],
    ['objectives', 'notified_at', PLAYER_COACHES],
    ['assessments', 'updated_at', PLAYER_COACHES],
  ])('lets %s.%s be updated by %j', async (tableName, columnName, expectedWriters) => {
    const statement = `UPDATE ${tableName} SET ${columnName} = now() WHERE id = '${records[tableName].id}'`;

    expect(
      await filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, statement)),
    ).toEqual(expectedWriters);
  });

  it.each(TABLE_NAMES)('lets only the player’s coaches delete from %s', async (tableName) => {
    const statement = `DELETE FROM ${tableName} WHERE id = '${records[tableName].id}'`;

    expect(
      await filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, statement)),
    ).toEqual(PLAYER_COACHES);
  });

  it.each(TABLE_NAMES)('denies moving a row of %s to another player', async (tableName) => {
    const result = queryAs(server, club.admin, `UPDATE ${tableName} SET player_id = player_id`);

    await expect(result).rejects.toThrow(MISSING_GRANT);
  });

  it('answers 403 to a manager who edits a coach’s remark', async () => {
    const response = await club.admin.client.patch(`/remarks/${records.remarks.id}`, { body: 'Edited' });

    expect(response.status).toBe(403);
  });
});

describe('for a shared player', () => {
  async function createShareFixture() {
    const { club, committee, league } = await createSharedPlayerFixture(server);
    await sharePlayer(club, league.organisation);
    await createRecords(club.admin, club.player);
    const committeeRecords = await createRecords(committee.admin, club.player);
    const accounts = {
      family: club.family,
      club: club.admin,
      committee: committee.admin,
      league: league.admin,
    };
    return { player: club.player, accounts, committeeRecords };
  }

  let fixture;

  beforeAll(async () => {
    fixture = await createShareFixture();
  });

  it.each`
    caller         | remarks | objectives | reviews | assessments
    ${'family'}    | ${2}    | ${2}       | ${2}    | ${0}
    ${'club'}      | ${2}    | ${2}       | ${2}    | ${1}
    ${'committee'} | ${2}    | ${2}       | ${2}    | ${1}
    ${'league'}    | ${1}    | ${1}       | ${1}    | ${0}
  `('limits the rows that the $caller reads', async ({ caller, ...expectedCounts }) => {
    expect(await countVisibleRows(server, fixture.accounts[caller], TABLE_NAMES)).toEqual(expectedCounts);
  });

  it.each(['remarks', 'objectives', 'reviews'])('names the organisation of %s', async (resource) => {
    const records = await listPlayerRecords(fixture.accounts.family, resource, fixture.player);

    expect(records.map((record) => record.organisation_name).sort()).toEqual([
      'Comité du Finistère',
      'TC des Tilleuls',
    ]);
  });

  it.each(['remarks', 'objectives', 'reviews'])(
    'answers 403 to the club’s deletion of the committee’s %s',
    async (resource) => {
      const response = await fixture.accounts.club.client.delete(
        `/${resource}/${fixture.committeeRecords[resource].id}`,
      );

      expect(response.status).toBe(403);
    },
  );

  it('hides its own records from a committee after a revocation', async () => {
    const { accounts, player } = await createShareFixture();
    const { club, committee } = accounts;

    await revokeShare({ admin: club, player }, committee.organisation);

    expect(await countVisibleRows(server, committee, TABLE_NAMES)).toEqual({
      remarks: 0,
      objectives: 0,
      reviews: 0,
      assessments: 0,
    });
  });
});
