import { randomUUID } from 'node:crypto';
import { createOwnerContext } from '@tamis/server/database/context.js';
import { findRow } from '@tamis/server/database/query.js';
import { insertOrganisation } from '@tamis/server/repos/organisations.repo.js';
import { issueAccessToken } from '@tamis/server/services/accessTokens.service.js';
import { hashPassword } from '@tamis/server/utils/passwords.js';
import { createApiClient, getData } from './apiClient.js';

// One password per process, because hashing is slow by design.
const password = randomUUID();
const passwordHash = await hashPassword(password);

const PLAYER_FIELDS = { first_name: 'Léa', last_name: 'Martin', birth_date: '2015-04-12' };

// Nearly every test creates a club, so its accounts and its player take one statement each.

const INSERT_ACCOUNT = `
  WITH account AS (
    INSERT INTO accounts (org_id, display_name, role, status, locale, activated_at)
    SELECT org_id, display_name, role, status, locale, now() FROM json_populate_record(NULL::accounts, $1)
    RETURNING id, org_id
  ), email AS (
    INSERT INTO account_emails (account_id, org_id, email, is_email_confirmed)
    SELECT id, org_id, $1 ->> 'email', true FROM account
  ), password AS (
    INSERT INTO account_passwords (account_id, password_hash) SELECT id, $2 FROM account
  )
  SELECT id FROM account
`;

const INSERT_LINKED_PLAYER = `
  WITH player AS (
    INSERT INTO players (org_id, first_name, last_name)
    SELECT org_id, first_name, last_name FROM json_populate_record(NULL::players, $1)
    RETURNING id, org_id
  ), membership AS (
    INSERT INTO player_organisations (player_id, org_id, home_org_id) SELECT id, org_id, org_id FROM player
  ), profile AS (
    INSERT INTO player_profiles (player_id, org_id, birth_date)
    SELECT id, org_id, ($1 ->> 'birth_date')::date FROM player
  ), family_link AS (
    INSERT INTO family_links (player_id, org_id, account_id) SELECT id, org_id, $2 FROM player
  ), audit_entry AS (
    INSERT INTO audit_entries (player_id, org_id, account_id, actor_id, action)
    SELECT id, org_id, $2, $3, 'guardian_linked' FROM player
  )
  SELECT id FROM player
`;

export async function createOrganisation(server, fields) {
  const organisation = { name: 'TC des Tilleuls', type: 'club', ...fields };
  return { ...organisation, id: await insertOrganisation(createOwnerContext(server), organisation) };
}

/** Creates a signed-in account. The result also has its `password`, `token` and an API `client`. */
export async function createActiveAccount(server, organisation, fields) {
  const context = createOwnerContext(server);
  const accountFields = {
    org_id: organisation.id,
    email: `${randomUUID()}@example.org`,
    display_name: 'Camille Durand',
    locale: 'en',
    status: 'active',
    ...fields,
  };
  const { id } = await findRow(context, { text: INSERT_ACCOUNT, values: [accountFields, passwordHash] });
  const { account, token } = await issueAccessToken(context, id);
  return { ...account, password, token, client: createApiClient(server.url, token) };
}

/** Creates a player in the admin's organisation and links it to each account of `guardians`. */
export async function createPlayer(admin, { guardians = [], ...fields } = {}) {
  const player = await getData(admin.client.post('/players', { ...PLAYER_FIELDS, ...fields }));
  for (const guardian of guardians) {
    await getData(admin.client.post(`/players/${player.id}/family-links`, { account_id: guardian.id }));
  }
  return player;
}

/** Stores the same rows as `createPlayer` with one guardian, without a request. */
async function insertLinkedPlayer(server, admin, guardian) {
  const fields = { ...PLAYER_FIELDS, org_id: admin.org_id };
  const { id } = await findRow(createOwnerContext(server), {
    text: INSERT_LINKED_PLAYER,
    values: [fields, guardian.id, admin.id],
  });
  return { ...fields, id };
}

/** Archives the club fixture's player. */
export function archivePlayer({ admin, player }) {
  return getData(admin.client.post(`/players/${player.id}/archive`));
}

/** Creates a club with an admin, a coach, and a family linked to one player. It has no sessions. */
export async function createClubFixture(server, organisationFields) {
  const organisation = await createOrganisation(server, organisationFields);
  const [admin, coach, family] = await Promise.all([
    createActiveAccount(server, organisation, { role: 'admin', display_name: 'Marc Girard' }),
    createActiveAccount(server, organisation, { role: 'coach', display_name: 'Julien Roche' }),
    createActiveAccount(server, organisation, { role: 'family', display_name: 'Claire Martin' }),
  ]);
  const player = await insertLinkedPlayer(server, admin, family);
  return { organisation, admin, coach, family, player };
}

/** Sets the club coach of the club fixture's player; a null `coach` removes it. */
export function setClubCoach({ admin, player }, coach) {
  return getData(admin.client.patch(`/players/${player.id}`, { club_coach_id: coach?.id ?? null }));
}

/** A club fixture whose coach is the player's club coach. */
export async function createCoachedClub(server) {
  const club = await createClubFixture(server);
  await setClubCoach(club, club.coach);
  return club;
}
