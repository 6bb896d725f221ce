import { createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOwnerContext, runAsAccount } from '../../database/context.js';
import { POLICY_VIOLATION } from '../support/policies.js';
import { createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const CALLERS = [
  'admin',
  'sectionHead',
  'coach',
  'substitute',
  'specialist',
  'family',
  'otherFamily',
  'otherClubAdmin',
];

// Every write is rolled back, so the tests share one club.
let club;
let ids;

beforeAll(async () => {
  club = await createRolesFixture(server);
  const [session, markedSession, hugo] = await Promise.all([
    createSession(club),
    createSession(club),
    createPlayer(club.admin, { first_name: 'Hugo' }),
    createSeries(club),
  ]);
  await sendAttendanceUpdate(club.coach, { session: markedSession, player: club.player, status: 'absent' });
  ids = {
    org: club.organisation.id,
    admin: club.admin.id,
    family: club.family.id,
    player: club.player.id,
    hugo: hugo.id,
    session: session.id,
    marked_session: markedSession.id,
  };
});

function canWrite(account, statement) {
  return runAsAccount(createOwnerContext(server), account, async ({ sequelize, transaction }) => {
    const savepoint = await sequelize.transaction({ transaction });
    try {
      const [rows] = await sequelize.query(
        `WITH written AS (${statement} RETURNING 1) SELECT * FROM written`,
        { replacements: ids, transaction },
      );
      return rows.length > 0;
    } catch (error) {
      if (!POLICY_VIOLATION.test(error.message)) {
        throw error;
      }
      return false;
    } finally {
      await savepoint.rollback();
    }
  });
}

function listWriters(statement) {
  return filterAccountNames(club, CALLERS, (account) => canWrite(account, statement));
}

function buildUpdateInsert(source, author) {
  return `
    INSERT INTO attendance_updates (id, session_id, player_id, org_id, source, status, reported_by, updated_at, client_version)
    VALUES (gen_random_uuid(), :session, :player, :org, '${source}', 'excused', ${author}, now(), 1)
  `;
}

describe('accounts that the policies let write', () => {
  it.each([
    ["INSERT INTO players (org_id, first_name, last_name) VALUES (:org, 'Zoé', 'Petit')", ['admin']],
    ["UPDATE players SET emergency_name = 'Anne' WHERE id = :player", ['admin', 'family']],
    ['UPDATE player_profiles SET club_coach_id = NULL WHERE player_id = :player', ['admin', 'family']],
    ['INSERT INTO family_links (account_id, player_id, org_id) VALUES (:family, :hugo, :org)', ['admin']],
    ['DELETE FROM family_links', ['admin']],
    ["UPDATE accounts SET role = 'admin' WHERE id = :family", ['admin']],
    [
      "INSERT INTO accounts (org_id, display_name, role, locale) VALUES (:org, 'Zoé', 'admin', 'fr')",
      ['admin'],
    ],
    ["UPDATE session_series SET court = '5'", ['admin', 'sectionHead']],
    ['DELETE FROM series_players', ['admin', 'sectionHead']],
    [
      "INSERT INTO sessions (org_id, starts_at, ends_at, court, coach_id) VALUES (:org, 'today', 'tomorrow', '3', :admin)",
      ['admin', 'sectionHead'],
    ],
    ["UPDATE sessions SET court = '5'", ['admin', 'sectionHead', 'coach']],
    ['UPDATE sessions SET coach_id = :admin', ['admin', 'sectionHead']],
    ['DELETE FROM sessions WHERE id = :session', ['admin', 'sectionHead']],
    ['DELETE FROM sessions WHERE id = :marked_session', []],
    ['DELETE FROM attendance WHERE session_id = :session', ['admin', 'sectionHead']],
    ['DELETE FROM attendance WHERE session_id = :marked_session', []],
    ['UPDATE attendance SET status = status', ['admin', 'sectionHead', 'coach', 'substitute', 'family']],
    ['UPDATE notifications SET read_at = now()', ['family']],
    [
      "INSERT INTO audit_entries (org_id, actor_id, action) VALUES (:org, :admin, 'guardian_linked')",
      ['admin'],
    ],
  ])('%s', async (statement, expectedWriters) => {
    expect(await listWriters(statement)).toEqual(expectedWriters);
  });

  it('accepts a roster entry from managers', async () => {
    const writers = await listWriters(`
      INSERT INTO attendance (session_id, org_id, starts_at, coach_id, player_id)
      SELECT id, org_id, starts_at, coach_id, :hugo FROM sessions WHERE id = :session
    `);

    expect(writers).toEqual(['admin', 'sectionHead']);
  });

  it('accepts a staff mark from the coaching staff', async () => {
    expect(await listWriters(buildUpdateInsert('staff', 'get_account_id()'))).toEqual([
      'admin',
      'sectionHead',
      'coach',
      'substitute',
    ]);
  });

  it("accepts a family report from the player's family", async () => {
    expect(await listWriters(buildUpdateInsert('family', 'get_account_id()'))).toEqual(['family']);
  });

  it('accepts an update only from its author', async () => {
    expect(await listWriters(buildUpdateInsert('staff', ':admin'))).toEqual(['admin']);
  });
});
