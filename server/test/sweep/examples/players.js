import { archivePlayer, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { getExportUrl } from '@tamis/dev/testing/dataRightsFixtures.js';
import { generatePlayerFile } from '@tamis/dev/testing/importFixtures.js';
import { createGroup, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { STAFF_ROLES } from '@tamis/domain';
import { buildRecordRequest, buildSignedRequest } from './builders.js';

async function createMemberRequest({ coach, specialist, player }) {
  const group = await createGroup(coach, player, { members: [specialist] });
  return { caller: specialist, params: { id: group.id, account_id: coach.id } };
}

export const PLAYER_EXAMPLES = {
  'GET /players': ({ family }) => ({ caller: family }),
  'POST /players': ({ admin }) => ({
    caller: admin,
    body: { first_name: 'Hugo', last_name: 'Martin', birth_date: '2015-04-12' },
  }),
  'GET /players/{id}': ({ family, player }) => buildRecordRequest(family, player),
  'PATCH /players/{id}': async ({ admin }) =>
    buildRecordRequest(admin, await createPlayer(admin), { first_name: 'Zoé' }),
  'DELETE /players/{id}': async ({ admin }) => buildRecordRequest(admin, await createPlayer(admin)),
  'POST /players/{id}/archive': async ({ admin }) => buildRecordRequest(admin, await createPlayer(admin)),
  'POST /players/{id}/restore': async ({ admin }) =>
    buildRecordRequest(admin, await archivePlayer({ admin, player: await createPlayer(admin) })),
  'PATCH /players/{id}/profile': ({ family, player }) => ({
    ...buildRecordRequest(family, player, { typical_week: [{ day: 1, start: '17:00', end: '18:00' }] }),
    refusedRoles: STAFF_ROLES,
  }),
  'POST /players/{id}/consent': async ({ admin, family }) => {
    const player = await createPlayer(admin, { guardians: [family] });
    return { ...buildRecordRequest(family, player, { media_consent: 'refused' }), refusedRoles: STAFF_ROLES };
  },
  'POST /players/{id}/family-links': async ({ admin, family }) =>
    buildRecordRequest(admin, await createPlayer(admin), { account_id: family.id }),
  'DELETE /players/{id}/family-links/{account_id}': async ({ admin, family }) => {
    const { id } = await createPlayer(admin, { guardians: [family] });
    return { caller: admin, params: { id, account_id: family.id } };
  },

  'GET /players/{id}/shares': ({ family, player }) => buildRecordRequest(family, player),
  'POST /players/{id}/shares': async ({ admin, sectionHead, committee }) =>
    buildRecordRequest(sectionHead, await createPlayer(admin), { target_org_id: committee.id }),
  'DELETE /players/{id}/shares/{target_org_id}': async ({ admin, sectionHead, committee }) => {
    const player = await createPlayer(admin);
    await sharePlayer({ admin, player }, committee);
    return { caller: sectionHead, params: { id: player.id, target_org_id: committee.id } };
  },

  'GET /players/{id}/export': ({ family, player }) => ({
    ...buildRecordRequest(family, player),
    refusedRoles: STAFF_ROLES,
  }),
  'GET /players/{id}/export/url': ({ family, player }) => ({
    ...buildRecordRequest(family, player),
    refusedRoles: STAFF_ROLES,
  }),
  'GET /players/{id}/export/{scope}/{access_token_id}': async ({ family, player }, route) =>
    buildSignedRequest(route, await getExportUrl(family, player)),

  'GET /imports/players/template': ({ admin }) => ({ caller: admin }),
  'POST /imports/players': ({ admin }) => ({
    caller: admin,
    query: { dry_run: false },
    rawBody: generatePlayerFile(2),
  }),

  'GET /groups': ({ family }) => ({ caller: family }),
  'POST /groups': ({ coach, player }) => ({ caller: coach, body: { player_id: player.id, name: 'Fitness' } }),
  'GET /groups/{id}': ({ family, group }) => buildRecordRequest(family, group),
  'PATCH /groups/{id}': ({ specialist, group }) =>
    buildRecordRequest(specialist, group, { name: 'Care team' }),
  'DELETE /groups/{id}': async ({ coach, player }) =>
    buildRecordRequest(coach, await createGroup(coach, player)),
  'POST /groups/{id}/members': ({ specialist, sectionHead, group }) =>
    buildRecordRequest(specialist, group, { account_id: sectionHead.id, role_label: 'Mentor' }),
  'PATCH /groups/{id}/members/{account_id}': async (party) => ({
    ...(await createMemberRequest(party)),
    body: { role_label: 'Mentor' },
  }),
  'DELETE /groups/{id}/members/{account_id}': createMemberRequest,
};
