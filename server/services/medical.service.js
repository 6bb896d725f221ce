import { MEDICAL_FILE_KINDS, MEDICAL_WRITE_RULE } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as medicalRepo from '../repos/medical.repo.js';
import * as medicalOpeningsRepo from '../repos/medicalOpenings.repo.js';
import * as medicalReadersRepo from '../repos/medicalReaders.repo.js';
import { removeDuplicates } from '../utils/collections.js';
import { HttpError } from '../utils/errors.js';
import { publishEvent } from './events.service.js';
import { claimFile } from './files.service.js';
import { getWritablePlayers } from './recordPermissions.service.js';

function assertUploader({ account }, document) {
  if (document.uploader_id !== account.id) {
    throw new HttpError(403, 'FORBIDDEN', `Account ${account.id} did not upload document ${document.id}`);
  }
}

async function setReaders(context, documentId, readerIds) {
  const ineligibleIds = await medicalReadersRepo.listIneligibleReaderIds(context, documentId, readerIds);
  if (ineligibleIds.length > 0) {
    throw new HttpError(
      409,
      'READER_NOT_ELIGIBLE',
      `reader_ids ${ineligibleIds.join(', ')} are not active accounts that read the player's record`,
      { reader_ids: ineligibleIds },
    );
  }
  await medicalReadersRepo.replaceReaders(context, documentId, readerIds);
}

async function publishDocumentChange(context, document) {
  const guardianIds = await familyLinksRepo.listGuardianIds(context, [document.player_id]);
  const staff = await accountsRepo.listStaffReaders(context, document);
  const accountIds = [...guardianIds, ...staff.map(({ id }) => id)];
  publishEvent(context, removeDuplicates(accountIds), 'medical.changed');
}

export async function listEligibleReaders(context, filters) {
  await getWritablePlayers(context, [filters.player_id], MEDICAL_WRITE_RULE);
  return medicalReadersRepo.listEligibleReaders(context, filters);
}

export async function getDocument(context, documentId) {
  const document = await medicalRepo.getDocument(context, documentId);
  const can_delete = await medicalRepo.canDeleteDocument(context, documentId);
  if (document.is_restricted) {
    return { ...document, can_delete };
  }
  const { kind, file_name, size_bytes } = await medicalRepo.getDocumentFile(context, documentId);
  const readers = await medicalReadersRepo.listReaders(context, document);
  return { ...document, can_delete, file: { kind, file_name, size_bytes }, readers };
}

export async function createDocument(context, { reader_ids, ...fields }) {
  await claimFile(context, fields.file_key, MEDICAL_FILE_KINDS);
  await getWritablePlayers(context, [fields.player_id], MEDICAL_WRITE_RULE);
  const documentId = await medicalRepo.insertDocument(context, fields);
  await setReaders(context, documentId, reader_ids);
  const document = await getDocument(context, documentId);
  await publishDocumentChange(context, document);
  return document;
}

export async function updateDocument(context, documentId, { reader_ids, ...changes }) {
  assertUploader(context, await medicalRepo.lockDocument(context, documentId));
  await medicalRepo.updateDocument(context, documentId, changes);
  if (reader_ids) {
    await setReaders(context, documentId, reader_ids);
  }
  const document = await getDocument(context, documentId);
  await publishDocumentChange(context, document);
  return document;
}

export async function deleteDocument(context, documentId) {
  const document = await medicalRepo.getDocument(context, documentId);
  const isDeleted = await medicalRepo.deleteDocument(context, documentId);
  if (!isDeleted) {
    throw new HttpError(
      403,
      'FORBIDDEN',
      `Account ${context.account.id} may not delete document ${documentId}`,
    );
  }
  await auditRepo.insertAuditEntries(context, 'medical_document_deleted', [
    { player_id: document.player_id },
  ]);
  await publishDocumentChange(context, document);
}

export async function listOpenings(context, documentId, page) {
  assertUploader(context, await medicalRepo.getDocument(context, documentId));
  return medicalOpeningsRepo.listOpenings(context, documentId, page);
}
