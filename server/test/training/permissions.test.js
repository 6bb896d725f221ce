import { getData } from '@tamis/dev/testing/apiClient.js';
import { setClubCoach } from '@tamis/dev/testing/clubFixtures.js';
import { createLeagueFixture, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import {
  createPhysicalProgramme,
  createTrainingLog,
  patchPhysicalProgramme,
  postTrainingLog,
} from '@tamis/dev/testing/trainingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { canWriteAs, countVisibleRows, MISSING_GRANT, queryAs } from '../support/policies.js';
import { createGuardian, createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const STAFF = ['admin', 'sectionHead', 'coach', 'specialist'];
const GUARDIANS = ['family', 'secondGuardian'];
const CALLERS = [...STAFF, ...GUARDIANS, 'substitute', 'otherSpecialist', 'otherFamily', 'otherClubAdmin'];

describe('in a club', () => {
  let club;
  let programme;
  let log;

  beforeAll(async () => {
    club = await createRolesFixture(server);
    club.secondGuardian = await createGuardian(server, club);
    await setClubCoach(club, club.coach);
    programme = await createPhysicalProgramme(club.specialist, club.player);
    log = await createTrainingLog(club.family, club.player);
  });

  function filterSqlWriters(getStatement) {
    return filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, getStatement(account)));
  }

  it.each(['/training/programmes', '/training/logs'])(
    'the player’s staff and family list %s',
    async (path) => {
      const canList = async ({ client }) =>
        (await getData(client.get(path, { player_id: club.player.id }))).length > 0;

      expect(await filterAccountNames(club, CALLERS, canList)).toEqual([...STAFF, ...GUARDIANS]);
    },
  );

  it.each(['physical_programmes', 'training_logs'])('they alone select %s in SQL', async (tableName) => {
    const canSelect = async (account) =>
      (await countVisibleRows(server, account, [tableName]))[tableName] > 0;

    expect(await filterAccountNames(club, CALLERS, canSelect)).toEqual([...STAFF, ...GUARDIANS]);
  });

  it('all of the player’s staff edit the programme', async () => {
    const canEdit = async (account) =>
      (await patchPhysicalProgramme(account, programme, programme.exercises)).status === 200;

    expect(await filterAccountNames(club, CALLERS, canEdit)).toEqual(STAFF);
  });

  it('they alone update it in SQL', async () => {
    expect(await filterSqlWriters(({ id }) => `UPDATE physical_programmes SET editor_id = '${id}'`)).toEqual(
      STAFF,
    );
  });

  it('nobody edits it in another’s name', async () => {
    const statement = `UPDATE physical_programmes SET editor_id = '${club.coach.id}'`;

    expect(await filterSqlWriters(() => statement)).toEqual(['coach']);
  });

  it('only guardians log training', async () => {
    const canLog = async (account) => (await postTrainingLog(account, club.player)).status === 201;

    expect(await filterAccountNames(club, CALLERS, canLog)).toEqual(GUARDIANS);
  });

  it('they alone insert a log in SQL', async () => {
    const getStatement = ({ id, org_id }) => `
      INSERT INTO training_logs (player_id, org_id, author_id, date, minutes, effort)
      VALUES ('${club.player.id}', '${org_id}', '${id}', '2025-10-14', 30, 5)
    `;

    expect(await filterSqlWriters(getStatement)).toEqual(GUARDIANS);
  });

  it('only its author corrects a log', async () => {
    const canEdit = async ({ client }) =>
      (await client.patch(`/training/logs/${log.id}`, { effort: 4 })).status === 200;

    expect(await filterAccountNames(club, CALLERS, canEdit)).toEqual(['family']);
  });

  it('its author and the managers delete a log in SQL', async () => {
    const statement = `DELETE FROM training_logs WHERE id = '${log.id}'`;

    expect(await filterSqlWriters(() => statement)).toEqual(['admin', 'sectionHead', 'family']);
  });

  it.each([
    'UPDATE physical_programmes SET player_id = player_id',
    'UPDATE training_logs SET player_id = player_id',
    'UPDATE training_logs SET author_id = author_id',
    'DELETE FROM idempotency_keys',
  ])('an admin is denied: %s', async (statement) => {
    await expect(queryAs(server, club.admin, statement)).rejects.toThrow(MISSING_GRANT);
  });
});

describe('for a player shared with a committee and a league', () => {
  let accounts;
  let player;
  let clubProgramme;

  beforeAll(async () => {
    const { club, committee, league } = await createLeagueFixture(server);
    accounts = { family: club.family, club: club.admin, committee: committee.admin, league: league.admin };
    player = club.player;
    await sharePlayer(club, committee.organisation);
    await sharePlayer(club, league.organisation);
    await createPhysicalProgramme(committee.admin, player);
    clubProgramme = await createPhysicalProgramme(club.admin, player);
    await createTrainingLog(club.family, player);
  });

  it.each([
    ['family', ['TC des Tilleuls', 'Comité du Finistère']],
    ['club', ['TC des Tilleuls', 'Comité du Finistère']],
    ['committee', ['Comité du Finistère', 'TC des Tilleuls']],
    ['league', ['TC des Tilleuls']],
  ])('the %s reads the programmes of %j', async (name, expectedNames) => {
    const programmes = await getData(
      accounts[name].client.get('/training/programmes', { player_id: player.id }),
    );

    expect(programmes.map((programme) => programme.organisation_name)).toEqual(expectedNames);
  });

  it('the committee cannot edit the club’s programme', async () => {
    const response = await patchPhysicalProgramme(accounts.committee, clubProgramme, clubProgramme.exercises);

    expect(response.status).toBe(403);
  });

  it('the committee reads no log', async () => {
    expect(await countVisibleRows(server, accounts.committee, ['training_logs'])).toEqual({
      training_logs: 0,
    });
  });

  it('only the family and the club receive the event of a new log', async () => {
    const payloads = await collectEvents(server, 'training-log.changed', accounts, () =>
      createTrainingLog(accounts.family, player),
    );

    const event = { player_id: player.id };
    expect(payloads).toEqual({ family: [event], club: [event], committee: [], league: [] });
  });
});
