import { getData } from '@tamis/dev/testing/apiClient.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createSharedPlayerFixture, revokeShare } from '@tamis/dev/testing/sharingFixtures.js';
import dayjs from 'dayjs';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOwnerContext, runAsAccount } from '../../database/context.js';
import * as permissionsService from '../../services/recordPermissions.service.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { canWriteAs, POLICY_VIOLATION, queryAs } from '../support/policies.js';
import { createGuardian, createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// One table per write rule, created by this file.
const RULES_BY_TABLE = {
  coach_notes: undefined,
  family_notes: { writers: ['coach', 'guardian'] },
  team_notes: { writers: ['coach', 'specialist'], isCollaborative: true },
};

let club;

beforeAll(async () => {
  for (const tableName of Object.keys(RULES_BY_TABLE)) {
    await server.database.owner.query(`
      CREATE TABLE ${tableName} (id uuid DEFAULT gen_random_uuid(), player_id uuid, org_id uuid, author_id uuid);
      GRANT ALL ON ${tableName} TO "${server.database.requestRole}";
      CALL add_player_record_policy('${tableName}');
    `);
  }
  await server.database.owner.query(`
    CALL add_player_record_write_policies('coach_notes');
    CALL add_player_record_write_policies('family_notes', writers => '{coach,guardian}');
    CALL add_player_record_write_policies('team_notes', writers => '{coach,specialist}', is_collaborative => true);
  `);
  club = await createRolesFixture(server);
  club.coachParent = await createGuardian(server, club, { role: 'coach' });
  await createSession(club, { starts_at: dayjs() });
});

async function insertNote(tableName, player, author) {
  const [note] = await queryAsOwner(
    server,
    `INSERT INTO ${tableName} (player_id, org_id, author_id) VALUES ($1, $2, $3) RETURNING *`,
    [player.id, author.org_id, author.id],
  );
  return { ...note, tableName };
}

function isAllowedByPolicies(account, action, { tableName, id, player_id }) {
  const statements = {
    create: `INSERT INTO ${tableName} (player_id, org_id, author_id) VALUES ('${player_id}', get_org_id(), get_account_id())`,
    edit: `UPDATE ${tableName} SET id = id WHERE id = '${id}'`,
    delete: `DELETE FROM ${tableName} WHERE id = '${id}'`,
  };
  return canWriteAs(server, account, statements[action]);
}

async function isAllowedByService(account, action, note) {
  const rule = RULES_BY_TABLE[note.tableName];
  const checks = {
    create: (context) => permissionsService.getWritablePlayers(context, [note.player_id], rule),
    edit: (context) => permissionsService.assertCanEditRecord(context, note, rule),
    delete: (context) => permissionsService.assertCanDeleteRecord(context, note, rule),
  };
  try {
    await runAsAccount(createOwnerContext(server), account, checks[action]);
    return true;
  } catch (error) {
    expect(['FORBIDDEN', 'NOT_FOUND']).toContain(error.code);
    return false;
  }
}

describe.each([
  ['policies', isAllowedByPolicies],
  ['service checks', isAllowedByService],
])('writers of a player record, according to the %s', (_layer, isAllowed) => {
  async function listWriters({ organisation, player, ...accounts }, action, note) {
    const writers = [];
    for (const [name, account] of Object.entries(accounts)) {
      if (await isAllowed(account, action, note)) {
        writers.push(name);
      }
    }
    return writers.sort();
  }

  it.each([
    ['coach_notes', 'create', 'coach', ['admin', 'coach', 'sectionHead']],
    ['coach_notes', 'edit', 'coach', ['coach']],
    ['coach_notes', 'delete', 'coach', ['admin', 'coach', 'sectionHead']],
    ['coach_notes', 'edit', 'coachParent', []],
    ['coach_notes', 'delete', 'substitute', ['admin', 'sectionHead']],
    ['family_notes', 'create', 'family', ['admin', 'coach', 'coachParent', 'family', 'sectionHead']],
    ['family_notes', 'edit', 'family', ['family']],
    ['family_notes', 'delete', 'family', ['admin', 'family', 'sectionHead']],
    ['team_notes', 'edit', 'coach', ['admin', 'coach', 'sectionHead', 'specialist']],
  ])('%s: %s a record by %s', async (tableName, action, author, expectedWriters) => {
    const note = await insertNote(tableName, club.player, club[author]);

    expect(await listWriters(club, action, note)).toEqual(expectedWriters);
  });

  async function createShareFixture() {
    const { club: homeClub, committee } = await createSharedPlayerFixture(server);
    return { homeClub, committee, note: await insertNote('team_notes', committee.player, committee.admin) };
  }

  it("lets a share's recipient write its own records", async () => {
    const { committee, note } = await createShareFixture();

    expect(await listWriters(committee, 'create', note)).toEqual(['admin']);
  });

  it.each(['edit', 'delete'])("does not let the club %s the recipient's record", async (action) => {
    const { homeClub, note } = await createShareFixture();

    expect(await listWriters(homeClub, action, note)).toEqual([]);
  });

  it.each(['create', 'edit', 'delete'])('does not let the recipient %s after revocation', async (action) => {
    const { homeClub, committee, note } = await createShareFixture();
    await revokeShare(homeClub, committee.organisation);

    expect(await listWriters(committee, action, note)).toEqual([]);
  });
});

describe('player record policies', () => {
  it.each([
    ['another author', () => [club.organisation.id, club.admin.id]],
    ['another organisation', () => [club.otherClubAdmin.org_id, club.coach.id]],
  ])('refuse a record in the name of %s', async (_description, getOwnerIds) => {
    const statement = 'INSERT INTO coach_notes (player_id, org_id, author_id) VALUES ($1, $2, $3)';

    const insertion = queryAs(server, club.coach, statement, [club.player.id, ...getOwnerIds()]);

    await expect(insertion).rejects.toThrow(POLICY_VIOLATION);
  });
});

describe('GET /players/:id', () => {
  it.each([
    ['sectionHead', ['coach']],
    ['coach', ['coach']],
    ['substitute', []],
    ['specialist', ['specialist']],
    ['coachParent', ['guardian']],
  ])('gives %s the relations %j', async (caller, expectedRelations) => {
    const player = await getData(club[caller].client.get(`/players/${club.player.id}`));

    expect(player.relations).toEqual(expectedRelations);
  });
});
