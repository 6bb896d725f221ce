import { getData } from './apiClient.js';
import { uploadPdf } from './fileFixtures.js';

/** Attaches `file_key`, by default a new PDF, for the session's families. Resolves to the response. */
export async function postAttachment(account, session, { file_key, ...fields } = {}) {
  return account.client.post('/attachments', {
    session_id: session.id,
    file_key: file_key ?? (await uploadPdf(account)),
    audience: fields.group_id ? 'group' : 'families',
    ...fields,
  });
}

export function createAttachment(account, session, fields) {
  return getData(postAttachment(account, session, fields));
}
