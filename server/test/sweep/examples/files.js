import { getData } from '@tamis/dev/testing/apiClient.js';
import { createAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { postUpload, uploadFile, uploadImage } from '@tamis/dev/testing/fileFixtures.js';
import { createMedicalDocument, getMedicalUrl } from '@tamis/dev/testing/medicalFixtures.js';
import { COACHING_ROLES, MANAGER_ROLES, STAFF_ROLES } from '@tamis/domain';
import { createRandomPdf } from '../../support/chunks.js';
import { buildListRequest, buildRecordRequest, buildSignedRequest } from './builders.js';

const PDF = createRandomPdf(100);

async function createUploadRequest({ family }) {
  return { ...buildRecordRequest(family, await getData(postUpload(family, PDF))), refusedRoles: STAFF_ROLES };
}

export const FILE_EXAMPLES = {
  'POST /media/uploads': ({ family }) => ({
    caller: family,
    body: { file_name: 'serve.mp4', mime: 'video/mp4', size_bytes: 1000 },
  }),
  'GET /media/uploads/{id}': createUploadRequest,
  'PUT /media/uploads/{id}': async (party) => ({
    ...(await createUploadRequest(party)),
    headers: { 'Content-Range': 'bytes 0-99/100' },
    rawBody: PDF.content,
  }),
  'DELETE /media/uploads/{id}': createUploadRequest,

  'GET /files/{key}': ({ family, message }) => ({
    caller: family,
    params: { key: message.attachment_key },
    refusedRoles: ['specialist', ...MANAGER_ROLES],
  }),
  'GET /files/{key}/content': async ({ family, message }, route) => {
    const { url } = await getData(family.client.get(`/files/${message.attachment_key}`));
    return buildSignedRequest(route, url);
  },

  'GET /attachments': ({ family, session }) => ({ caller: family, query: { session_id: session.id } }),
  'POST /attachments': async ({ coach, session, group }) => ({
    caller: coach,
    body: {
      session_id: session.id,
      file_key: await uploadFile(coach, PDF),
      audience: 'group',
      group_id: group.id,
    },
  }),
  'PATCH /attachments/{id}': async ({ coach, session, group }) =>
    buildRecordRequest(coach, await createAttachment(coach, session), {
      audience: 'group',
      group_id: group.id,
    }),
  'DELETE /attachments/{id}': async ({ coach, family, session, group }) => {
    const fields = { group_id: group.id, file_key: await uploadImage(coach) };
    return buildRecordRequest(family, await createAttachment(coach, session, fields));
  },

  'GET /medical': ({ family, player }) => buildListRequest(family, player),
  'POST /medical': async ({ family, specialist, player }) => ({
    caller: family,
    body: {
      player_id: player.id,
      kind: 'other',
      file_key: await uploadFile(family, PDF),
      reader_ids: [specialist.id],
    },
  }),
  'GET /medical/eligible-readers': ({ family, player }) => ({
    ...buildListRequest(family, player),
    refusedRoles: COACHING_ROLES,
  }),
  'GET /medical/{id}': ({ family, certificate }) => buildRecordRequest(family, certificate),
  'PATCH /medical/{id}': ({ family, certificate }) => ({
    ...buildRecordRequest(family, certificate, { valid_until: '2099-08-31' }),
    refusedRoles: STAFF_ROLES,
  }),
  'DELETE /medical/{id}': async ({ family, player }) => ({
    ...buildRecordRequest(family, await createMedicalDocument(family, player)),
    refusedRoles: STAFF_ROLES,
  }),
  'GET /medical/{id}/openings': ({ family, certificate }) => ({
    ...buildRecordRequest(family, certificate),
    refusedRoles: STAFF_ROLES,
  }),
  'GET /medical/{id}/url': ({ family, certificate }) => ({
    ...buildRecordRequest(family, certificate),
    refusedRoles: COACHING_ROLES,
  }),
  'GET /medical/{id}/content/{access_token_id}/{opening_id}': async ({ family, certificate }, route) =>
    buildSignedRequest(route, await getMedicalUrl(family, certificate)),
};
