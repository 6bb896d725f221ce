import { COACHING_ROLES } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import { HttpError } from '../utils/errors.js';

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
