import { getCallUpStatus } from '@tamis/domain';
import dayjs from 'dayjs';
import { runAsAccount, setTransactionAccount } from '../database/context.js';
import { createArchive } from '../exports/archive.js';
import * as accessTokensRepo from '../repos/accessTokens.repo.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as exportsRepo from '../repos/exports.repo.js';
import * as medicalOpeningsRepo from '../repos/medicalOpenings.repo.js';
import { createSignedUrl } from '../utils/signedUrls.js';
import { MEDICAL_URL_LIFETIME_MINUTES } from './medicalDownloads.service.js';
import { assertGuardian } from './recordPermissions.service.js';

/** Takes the family role until the transaction ends, so a coach's export has nothing that only staff read. */
async function readRecordsAsGuardian(context, playerId) {
  await assertGuardian(context, playerId);
  await setTransactionAccount(context, { ...context.account, role: 'family' });
  const recordsBySubject = await exportsRepo.listRecordsBySubject(context, playerId);
  const call_ups = recordsBySubject.call_ups.map((callUp) => ({
    ...callUp,
    status: getCallUpStatus(callUp, context.now),
  }));
  return { ...recordsBySubject, call_ups };
}

function sumSizes(files) {
  return files.reduce((totalBytes, file) => totalBytes + file.size_bytes, 0);
}

export async function getExportSummary(context, playerId) {
  const recordsBySubject = await readRecordsAsGuardian(context, playerId);
  const subjects = Object.entries(recordsBySubject);
  const files = subjects.flatMap(([, records]) => records.map((record) => record.file).filter(Boolean));
  return {
    record_counts: Object.fromEntries(subjects.map(([subject, records]) => [subject, records.length])),
    file_count: files.length,
    size_bytes: sumSizes(files) + Buffer.byteLength(JSON.stringify(recordsBySubject)),
    video_size_bytes: sumSizes(files.filter((file) => file.kind === 'video')),
    restricted_document_count: recordsBySubject.medical.filter((document) => document.is_restricted).length,
  };
}

/** The archive can hold medical files, so its URL lasts as long as theirs, and signing out voids it too. */
export async function createExportUrl(context, playerId, scope) {
  await assertGuardian(context, playerId);
  const path = `/players/${playerId}/export/${scope}/${context.account.access_token_id}`;
  const expires_at = dayjs(context.now).add(MEDICAL_URL_LIFETIME_MINUTES, 'minute').toDate();
  return { url: createSignedUrl(context, path, expires_at), expires_at };
}

/** Checks again that the account of a signed URL is a guardian, records the export, and returns the archive. */
export async function openExport(ownerContext, { id: playerId, scope, access_token_id }) {
  const caller = await accessTokensRepo.getAccessTokenAccount(ownerContext, access_token_id);
  const contents = await runAsAccount(ownerContext, caller, async (context) => {
    const recordsBySubject = await readRecordsAsGuardian(context, playerId);
    const openedDocumentIds = recordsBySubject.medical.filter(({ file }) => file).map(({ id }) => id);
    await medicalOpeningsRepo.insertOpenings(context, openedDocumentIds);
    await auditRepo.insertAuditEntries(context, 'player_exported', [{ player_id: playerId }]);
    return { recordsBySubject, guardian: await accountsRepo.getAccount(context, caller.id) };
  });
  return createArchive(ownerContext, { ...contents, scope });
}
