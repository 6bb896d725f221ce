import { getData } from './apiClient.js';
import { downloadFile, uploadPdf } from './fileFixtures.js';

/** Sends a certificate, a new PDF unless `file_key` is given, and resolves to the response. */
export async function postMedicalDocument(uploader, player, { readers = [], ...fields } = {}) {
  return uploader.client.post('/medical', {
    player_id: player.id,
    kind: 'certificate',
    reader_ids: readers.map((reader) => reader.id),
    file_key: fields.file_key ?? (await uploadPdf(uploader)),
    ...fields,
  });
}

export function createMedicalDocument(uploader, player, fields) {
  return getData(postMedicalDocument(uploader, player, fields));
}

export async function getMedicalUrl(reader, document) {
  const { url } = await getData(reader.client.get(`/medical/${document.id}/url`));
  return url;
}

/** Downloads the document through a new URL, and resolves to `{ status, headers, content }`. */
export async function openMedicalDocument(reader, document) {
  return downloadFile(await getMedicalUrl(reader, document));
}
