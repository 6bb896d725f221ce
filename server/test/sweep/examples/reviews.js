import { getData } from '@tamis/dev/testing/apiClient.js';
import { uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import { postAssessment, postObjective, postRemark, postReview } from '@tamis/dev/testing/reviewFixtures.js';
import { buildListRequest, buildRecordRequest, createAssignedPlayer } from './builders.js';

const QUARTER = '2025-Q3';

/** Returns the coach's request about the record that `postRecord` creates for a new player. */
async function createRecordRequest(party, postRecord) {
  const record = await getData(postRecord(party.coach, await createAssignedPlayer(party)));
  return buildRecordRequest(party.coach, record);
}

/** Returns the coach's request to save `fields` for a quarter of a new player. */
async function createQuarterRequest(party, fields) {
  const player = await createAssignedPlayer(party);
  return { caller: party.coach, body: { player_id: player.id, quarter: QUARTER, ...fields } };
}

export const REVIEW_EXAMPLES = {
  'GET /remarks': ({ family, player }) => buildListRequest(family, player),
  'POST /remarks': ({ coach, player }) => ({
    caller: coach,
    body: { player_ids: [player.id], body: 'Good footwork.' },
  }),
  'PATCH /remarks/{id}': ({ coach, remark }) => buildRecordRequest(coach, remark, { body: 'Good serve.' }),
  'DELETE /remarks/{id}': (party) => createRecordRequest(party, postRemark),

  'GET /objectives': ({ family, player }) => buildListRequest(family, player),
  'POST /objectives': (party) => createQuarterRequest(party, { items: ['Serve and volley'] }),
  'POST /objectives/{id}/achievement': ({ coach, objective }) =>
    buildRecordRequest(coach, objective, { item: objective.items[0], is_achieved: true }),
  'DELETE /objectives/{id}': (party) => createRecordRequest(party, postObjective),

  'GET /assessments': ({ coach, player }) => buildListRequest(coach, player),
  'POST /assessments': ({ coach, player }) => ({
    caller: coach,
    body: { player_id: player.id, quarter: QUARTER, content: { summary: 'Pasted \0 text \ud800' } },
    sanitizedFields: ['content', 'base_content'],
  }),
  'POST /assessments/{id}/preview': ({ coach, assessment }) => buildRecordRequest(coach, assessment, {}),
  'POST /assessments/{id}/publish': ({ coach, assessment }) =>
    buildRecordRequest(coach, assessment, { version: assessment.version }),
  'DELETE /assessments/{id}': (party) => createRecordRequest(party, postAssessment),

  'GET /reviews': ({ family, player }) => buildListRequest(family, player),
  'POST /reviews': async (party) => createQuarterRequest(party, { pdf_key: await uploadPdf(party.coach) }),
  'GET /reviews/worklist': ({ coach }) => ({ caller: coach, query: { quarter: QUARTER } }),
  'GET /reviews/worklist/counts': ({ coach }) => ({ caller: coach, query: { quarter: QUARTER } }),
  'GET /reviews/{id}': ({ family, review }) => ({
    ...buildRecordRequest(family, review),
    refusedRoles: ['specialist'],
  }),
  'PATCH /reviews/{id}': async (party) => ({
    ...(await createRecordRequest(party, postReview)),
    body: { pdf_key: await uploadPdf(party.coach) },
  }),
  'DELETE /reviews/{id}': (party) => createRecordRequest(party, postReview),
};
