import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
} from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { insertGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it } from 'vitest';
import { MISSING_GRANT, queryAs } from '../support/policies.js';
import { setUpServer } from '../support/server.js';
import { listReadableTableNames } from '../support/snapshots.js';

const server = setUpServer();

async function listCatalogNames(query) {
  const [rows] = await server.database.owner.query(query, { bind: { role: server.database.requestRole } });
  return rows.map((row) => row.name);
}

describe('database schema', () => {
  it('enables row-level security on every table', async () => {
    const unprotectedTables = await listCatalogNames(`
      SELECT tablename AS name FROM pg_tables
      WHERE schemaname NOT IN ('pg_catalog', 'information_schema', 'graphile_worker') AND NOT rowsecurity
    `);

    expect(unprotectedTables).toEqual([]);
  });

  it('has no view that bypasses row-level security', async () => {
    const unprotectedViews = await listCatalogNames(`
      SELECT relname AS name FROM pg_class
      WHERE relnamespace = 'public'::regnamespace AND relkind IN ('v', 'm')
        AND NOT coalesce(reloptions, '{}') @> '{security_invoker=true}'
    `);

    expect(unprotectedViews).toEqual([]);
  });

  it('fixes the search_path of every SECURITY DEFINER function', async () => {
    const unsafeFunctions = await listCatalogNames(`
      SELECT proname AS name FROM pg_proc
      WHERE pronamespace = 'public'::regnamespace AND prosecdef
        AND NOT coalesce(proconfig, '{}') @> ARRAY['search_path=public, pg_temp']
    `);

    expect(unsafeFunctions).toEqual([]);
  });

  it('grants no SECURITY DEFINER function to PUBLIC', async () => {
    const publicFunctions = await listCatalogNames(`
      SELECT proname AS name FROM pg_proc
      WHERE pronamespace = 'public'::regnamespace AND prosecdef AND has_function_privilege('public', oid, 'EXECUTE')
    `);

    expect(publicFunctions).toEqual([]);
  });

  it('refuses a link between organisations, even from the owner', async () => {
    const [club, otherClub] = await Promise.all([createClubFixture(server), createClubFixture(server)]);
    const link = { account_id: club.family.id, player_id: otherClub.player.id, org_id: club.organisation.id };

    await expect(server.database.owner.models.FamilyLink.create(link)).rejects.toThrow(/foreign key/);
  });
});

describe('request connection', () => {
  it('sees no row outside a request transaction, after serving requests', async () => {
    const club = await createClubFixture(server);
    await createSeries(club);
    await insertGroup(server, club.player, club.coach);
    await sendAttendanceUpdate(club.coach, {
      session: await createSession(club),
      player: club.player,
      status: 'absent',
    });
    const tableNames = await listReadableTableNames(server.database.request);

    const [tablesWithRows] = await server.database.request.query(
      tableNames.map((name) => `SELECT '${name}' AS name FROM ${name}`).join(' UNION '),
    );

    expect(tableNames).toContain('players');
    expect(tablesWithRows).toEqual([]);
  });

  it.each([
    'SELECT password_hash FROM account_passwords',
    'SELECT token_hash FROM access_tokens',
    'SELECT token_hash FROM link_tokens',
    'SELECT token_hash FROM calendar_subscriptions',
    'SELECT token FROM device_tokens',
    'SELECT id FROM graphile_worker.jobs',
    'UPDATE accounts SET org_id = org_id',
    'UPDATE players SET org_id = org_id',
    'UPDATE sessions SET org_id = org_id',
    'UPDATE notifications SET account_id = account_id',
    'UPDATE organisations SET parent_id = NULL',
    'UPDATE attendance_updates SET status = status',
    'DELETE FROM attendance_updates',
    'UPDATE audit_entries SET action = action',
    'DELETE FROM audit_entries',
  ])('denies an admin: %s', async (statement) => {
    const admin = await createActiveAccount(server, await createOrganisation(server), { role: 'admin' });

    await expect(queryAs(server, admin, statement)).rejects.toThrow(MISSING_GRANT);
  });
});
