import { randomUUID } from 'node:crypto';
import { createOwnerContext } from '@tamis/server/database/context.js';
import { insertAccount, updateAccountEmail } from '@tamis/server/repos/accounts.repo.js';
import { insertOrganisation } from '@tamis/server/repos/organisations.repo.js';
import { savePasswordHash } from '@tamis/server/repos/passwords.repo.js';
import { issueAccessToken } from '@tamis/server/services/accessTokens.service.js';
import { hashPassword } from '@tamis/server/utils/passwords.js';
import { createApiClient, getData } from './apiClient.js';

// One password per process, because hashing is slow by design.
const password = randomUUID();
const passwordHash = await hashPassword(password);

export async function createOrganisation(server, fields) {
  const organisation = { name: 'TC des Tilleuls', type: 'club', ...fields };
  return { ...organisation, id: await insertOrganisation(createOwnerContext(server), organisation) };
}

/** Creates a signed-in account. The result also has its `password`, `token` and an API `client`. */
export async function createActiveAccount(server, organisation, fields) {
  const context = createOwnerContext(server);
  const accountId = await insertAccount(context, {
    org_id: organisation.id,
    email: `${randomUUID()}@example.org`,
    display_name: 'Camille Durand',
    locale: 'en',
    status: 'active',
    activated_at: context.now,
    ...fields,
  });
  await updateAccountEmail(context, accountId, { is_email_confirmed: true });
  await savePasswordHash(context, accountId, passwordHash);
  const { account, token } = await issueAccessToken(context, accountId);
  return { ...account, password, token, client: createApiClient(server.url, token) };
}

/** Creates a player in the admin's organisation and links it to each account of `guardians`. */
export async function createPlayer(admin, { guardians = [], ...fields } = {}) {
  const player = await getData(
    admin.client.post('/players', {
      first_name: 'Léa',
      last_name: 'Martin',
      birth_date: '2015-04-12',
      ...fields,
    }),
  );
  for (const guardian of guardians) {
    await getData(admin.client.post(`/players/${player.id}/family-links`, { account_id: guardian.id }));
  }
  return player;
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
  const player = await createPlayer(admin, { guardians: [family] });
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
