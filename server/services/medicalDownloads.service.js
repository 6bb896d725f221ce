import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { runAsAccount } from '../database/context.js';
import * as accessTokensRepo from '../repos/accessTokens.repo.js';
import * as medicalRepo from '../repos/medical.repo.js';
import * as medicalOpeningsRepo from '../repos/medicalOpenings.repo.js';
import { createSignedUrl } from '../utils/signedUrls.js';

export const MEDICAL_URL_LIFETIME_MINUTES = 5;

/**
 * The URL holds the id of the caller's access token, so signing out voids it, and the id of a new opening.
 */
export async function createDownloadUrl(context, documentId) {
  const { kind, mime } = await medicalRepo.getDocumentFile(context, documentId);
  const path = `/medical/${documentId}/content/${context.account.access_token_id}/${randomUUID()}`;
  const expires_at = dayjs(context.now).add(MEDICAL_URL_LIFETIME_MINUTES, 'minute').toDate();
  return { url: createSignedUrl(context, path, expires_at), expires_at, kind, mime };
}

/** Checks again that the account of a signed URL is a reader, records the opening, and returns the file. */
export async function openDocument(ownerContext, { id, access_token_id, opening_id }) {
  const account = await accessTokensRepo.getAccessTokenAccount(ownerContext, access_token_id);
  return runAsAccount(ownerContext, account, async (context) => {
    const file = await medicalRepo.getDocumentFile(context, id);
    await medicalOpeningsRepo.insertOpening(context, id, opening_id);
    return file;
  });
}
