import { hasTournamentEnded } from '@tamis/domain';
import * as jobsRepo from '../repos/jobs.repo.js';
import * as tournamentsRepo from '../repos/tournaments.repo.js';
import { HttpError } from '../utils/errors.js';
import { publishToCoachesAndGuardians } from './events.service.js';
import { getTodayDate } from './organisations.service.js';

const NOTIFIED_FIELDS = ['start_date', 'end_date', 'location'];

function assertInCatalogue(tournament) {
  if (!tournament.is_in_catalogue) {
    throw new HttpError(
      409,
      'TOURNAMENT_NOT_IN_CATALOGUE',
      `Tournament ${tournament.id} is archived or belongs to another catalogue`,
    );
  }
}

/** Returns the tournament for a new programme entry or call-up. */
export async function getCatalogueTournament(context, tournamentId) {
  const tournament = await tournamentsRepo.lockTournamentForShare(context, tournamentId);
  assertInCatalogue(tournament);
  return tournament;
}

async function lockOwnTournament(context, tournamentId) {
  const tournament = await tournamentsRepo.lockTournamentForUpdate(context, tournamentId);
  if (tournament.org_id !== context.account.org_id) {
    throw new HttpError(
      403,
      'FORBIDDEN',
      `Tournament ${tournamentId} belongs to organisation ${tournament.org_id}`,
    );
  }
  assertInCatalogue(tournament);
  return tournament;
}

function publishTournamentChange(context, { id, org_id }) {
  return publishToCoachesAndGuardians(context, { orgIds: [org_id], playerIds: [] }, 'tournament.changed', {
    tournament_id: id,
  });
}

// A job notifies the families, because the caller may not know which players of other organisations take part.
function enqueueBroadcast(context, tournamentId, type) {
  return jobsRepo.enqueueJobs(context, 'broadcastTournamentChange', [{ tournament_id: tournamentId, type }]);
}

export async function createTournament(context, fields) {
  const tournamentId = await tournamentsRepo.insertTournament(context, fields);
  const tournament = await tournamentsRepo.getTournament(context, tournamentId);
  await publishTournamentChange(context, tournament);
  return tournament;
}

export async function updateTournament(context, tournamentId, changes) {
  const previous = await lockOwnTournament(context, tournamentId);
  await tournamentsRepo.updateTournament(context, tournamentId, changes);
  const tournament = { ...previous, ...changes };

  const todayDate = await getTodayDate(context);
  const isHistory = hasTournamentEnded(previous, todayDate) && hasTournamentEnded(tournament, todayDate);
  if (!isHistory && NOTIFIED_FIELDS.some((field) => tournament[field] !== previous[field])) {
    await enqueueBroadcast(context, tournamentId, 'tournament_changed');
  }
  await publishTournamentChange(context, tournament);
  return tournament;
}

/** Returns null, or the tournament if records refer to it: it is then archived, and cancelled unless it is over. */
export async function removeTournament(context, tournamentId) {
  const tournament = await lockOwnTournament(context, tournamentId);
  await publishTournamentChange(context, tournament);
  if (!(await tournamentsRepo.isTournamentInUse(context, tournamentId))) {
    await tournamentsRepo.deleteTournament(context, tournamentId);
    return null;
  }

  const is_cancelled = !hasTournamentEnded(tournament, await getTodayDate(context));
  await tournamentsRepo.updateTournament(context, tournamentId, { archived_at: context.now, is_cancelled });
  if (is_cancelled) {
    await enqueueBroadcast(context, tournamentId, 'tournament_cancelled');
  }
  return tournamentsRepo.getTournament(context, tournamentId);
}
