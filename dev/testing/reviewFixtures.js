import { uploadPdf } from './fileFixtures.js';

// Remarks, objectives and reviews. Each `post…` function resolves to the response.

const QUARTER = '2025-Q4';

export function postRemark(account, player, fields) {
  return account.client.post('/remarks', { player_id: player.id, body: 'Great footwork today.', ...fields });
}

export function postObjective(account, player, fields) {
  const items = ['Land the first serve', 'Play three tournaments'];
  return account.client.post('/objectives', { player_id: player.id, quarter: QUARTER, items, ...fields });
}

export function postAssessment(account, player, fields) {
  const content = { summary: 'A very good quarter.' };
  return account.client.post('/assessments', { player_id: player.id, quarter: QUARTER, content, ...fields });
}

export function postPublication(account, { id, version }, fields) {
  return account.client.post(`/assessments/${id}/publish`, { version, ...fields });
}

/** Publishes `pdf_key`, by default a new upload, as a review. */
export async function postReview(account, player, { pdf_key, ...fields } = {}) {
  return account.client.post('/reviews', {
    player_id: player.id,
    quarter: QUARTER,
    pdf_key: pdf_key ?? (await uploadPdf(account)),
    ...fields,
  });
}
