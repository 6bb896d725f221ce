import { COACHING_ROLES } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import { HttpError } from '../utils/errors.js';
import { publishEvent } from './events.service.js';
import { notifyGuardians } from './notifications.service.js';

/** Checks a newly chosen coach. A record keeps `currentCoachId` even if that account was suspended since. */
export async function assertEligibleCoach(context, coachId, currentCoachId) {
  if (!coachId || coachId === currentCoachId) {
    return;
  }
  const { role, status } = await accountsRepo.getOrganisationMember(context, coachId);
  if (!COACHING_ROLES.includes(role) || status === 'suspended') {
    throw new HttpError(
      409,
      'COACH_NOT_ELIGIBLE',
      `Account ${coachId} (${role}, ${status}) cannot be a coach`,
    );
  }
}

/**
 * Audits that `coachId`, or nobody if it is null, has replaced `previousCoachId` as the club coach of `players`.
 * Their guardians are notified, because a club coach reads and writes the full record. Returns those drafts.
 */
export async function broadcastClubCoachChange(context, players, { previousCoachId, coachId }) {
  const status = coachId ? 'chosen' : 'removed';
  const author = await accountsRepo.getOrganisationMember(context, context.account.id);
  const coach = coachId ? await accountsRepo.getOrganisationMember(context, coachId) : null;
  const subjects = players.map(({ id }) => ({ player_id: id, account_id: coachId ?? previousCoachId }));
  const drafts = players.map(({ id, first_name }) => ({
    type: 'club_coach_changed',
    player_id: id,
    named_account_id: coachId,
    data: {
      player_name: first_name,
      coach_name: coach?.display_name ?? null,
      author_name: author.display_name,
      status,
    },
  }));

  await auditRepo.insertAuditEntries(context, `club_coach_${status}`, subjects);
  await notifyGuardians(context, drafts);
  publishEvent(context, [previousCoachId, coachId].filter(Boolean), 'account.changed');
  return drafts;
}
