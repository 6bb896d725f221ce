import { showToast } from '../../components/toast';
import { i18n } from '../../i18n';
import { createDocument } from './api';
import { invalidateDocumentLists } from './hooks';

/** The queue stores the type of a confidential upload, so the type does not say what the document is. */
export const MEDICAL_UPLOAD_TYPE = 'restrictedDocument';

// A reader can lose access while the file waits in the queue. Leaving them out saves the document.
async function createRecord(file_key, fields) {
  try {
    return await createDocument({ ...fields, file_key });
  } catch (error) {
    if (error.code !== 'READER_NOT_ELIGIBLE') {
      throw error;
    }
    const reader_ids = fields.reader_ids.filter((id) => !error.details.reader_ids.includes(id));
    return createDocument({ ...fields, file_key, reader_ids });
  }
}

async function updateCache(document, { reader_ids }) {
  await invalidateDocumentLists();
  const hasMissingReader = document && reader_ids.some((id) => !document.reader_ids.includes(id));
  showToast({
    message: i18n.t(hasMissingReader ? 'medical:create.partialSuccess' : 'medical:create.success'),
  });
}

export const medicalUploadHandler = { createRecord, updateCache };
