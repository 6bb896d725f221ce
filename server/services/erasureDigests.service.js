import { createHmac } from 'node:crypto';
import { toPlayerKey } from '@tamis/domain';
import * as erasureRepo from '../repos/erasure.repo.js';

// Names, birth dates and addresses can be guessed, so the digest is keyed with a secret that the database lacks.
function createDigest({ config, account }, identifier) {
  return createHmac('sha256', config.URL_SIGNING_SECRET)
    .update(`erasure ${account.org_id} ${identifier}`)
    .digest('hex');
}

export function recordErasedPlayer(context, player) {
  return erasureRepo.insertDigest(context, createDigest(context, toPlayerKey(player)));
}

export function recordErasedEmail(context, email) {
  return erasureRepo.insertDigest(context, createDigest(context, email));
}

/** Returns predicates that tell whether the caller's organisation has erased a player or an address. */
export async function loadErasures(context) {
  const digests = new Set(await erasureRepo.listDigests(context));
  return {
    hasPlayer: (player) => digests.has(createDigest(context, toPlayerKey(player))),
    hasEmail: (email) => digests.has(createDigest(context, email)),
  };
}
