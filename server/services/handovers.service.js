import * as accountsRepo from '../repos/accounts.repo.js';
import * as handoversRepo from '../repos/handovers.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import { HttpError } from '../utils/errors.js';
import { assertEligibleCoach, broadcastClubCoachChange } from './coaches.service.js';
import { getTodayDate } from './organisations.service.js';
import { notifyCoachChange, publishSessionChange } from './sessionChanges.service.js';

export async function countAssignments(context, accountId) {
  await accountsRepo.getOrganisationMember(context, accountId);
  return handoversRepo.countAssignments(context, accountId, await getTodayDate(context));
}

/** Gives all the assignments of `previousCoachId` to `coachId`, and returns their counts. */
export async function handOverAssignments(context, previousCoachId, coachId) {
  await sessionsRepo.lockSchedule(context);
  const counts = await countAssignments(context, previousCoachId);
  if (coachId === previousCoachId) {
    throw new HttpError(409, 'COACH_NOT_ELIGIBLE', `coach_id ${coachId} is the account that hands over`);
  }
  await assertEligibleCoach(context, coachId);

  const handover = { previousCoachId, coachId };
  await handoversRepo.reassignSeries(context, handover, await getTodayDate(context));
  const players = await handoversRepo.reassignPlayers(context, handover);
  const sessions = await sessionsRepo.getSessions(
    context,
    await handoversRepo.reassignSessions(context, handover),
  );

  const previousSessions = sessions.map((session) => ({ ...session, coach_id: previousCoachId }));
  await notifyCoachChange(context, previousSessions, sessions);
  await broadcastClubCoachChange(context, players, handover);
  await publishSessionChange(context, [
    ...players.map(({ id }) => id),
    ...sessions.flatMap(({ player_ids }) => player_ids),
  ]);
  return counts;
}
