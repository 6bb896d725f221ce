import { randomUUID } from 'node:crypto';
import { hasSuccessor } from '@tamis/domain';
import * as sessionsRepo from '../repos/sessions.repo.js';
import * as seriesRepo from '../repos/sessionSeries.repo.js';
import { HttpError } from '../utils/errors.js';
import { assertEligibleCoach } from './coaches.service.js';
import { getTimeZone } from './organisations.service.js';
import { planSessions } from './seriesPlan.service.js';
import { publishSessionChange } from './sessionChanges.service.js';
import { assertValidDates } from './sessionSeries.service.js';

function assertEndsBefore(source, startDate) {
  if (source.end_date >= startDate) {
    const message = `start_date ${startDate} is not after end_date ${source.end_date} of series ${source.id}`;
    throw new HttpError(409, 'SERIES_OVERLAP', message);
  }
}

async function assertEligibleCoaches(context, sources, coachIdsBySourceId) {
  const series_ids = sources
    .filter((source) => !source.has_eligible_coach && !coachIdsBySourceId.get(source.id))
    .map((source) => source.id);
  if (series_ids.length > 0) {
    throw new HttpError(409, 'COACH_NOT_ELIGIBLE', `Series [${series_ids}] need a coach_id`, { series_ids });
  }
  for (const coachId of new Set(coachIdsBySourceId.values())) {
    await assertEligibleCoach(context, coachId);
  }
}

function buildCopy(source, dates, coachId) {
  const { title, weekday_index, start_time, end_time, court } = source;
  return {
    id: randomUUID(),
    source_series_id: source.id,
    title,
    weekday_index,
    start_time,
    end_time,
    court,
    coach_id: coachId ?? source.coach_id,
    // Archiving a player or revoking a share has already removed that player from every series.
    player_ids: source.player_ids,
    ...dates,
  };
}

function listEnrolments({ id, player_ids }) {
  return player_ids.map((playerId) => ({ series_id: id, player_id: playerId }));
}

/** Copies each of `series` to `dates`, except those that already have a successor on these dates. */
export async function copySeries(context, { series, include_players, ...dates }) {
  await sessionsRepo.lockSchedule(context);
  const coachIdsBySourceId = new Map(series.map(({ id, coach_id }) => [id, coach_id]));
  const requestedSources = await seriesRepo.getSeriesList(context, [...coachIdsBySourceId.keys()]);
  requestedSources.forEach((source) => assertEndsBefore(source, dates.start_date));

  const plannedSeries = await seriesRepo.listSeriesFrom(context, dates.start_date);
  const sources = requestedSources.filter((source) => !hasSuccessor(source, plannedSeries, dates));
  const copies = sources.map((source) => buildCopy(source, dates, coachIdsBySourceId.get(source.id)));
  await assertEligibleCoaches(context, sources, coachIdsBySourceId);
  copies.forEach(assertValidDates);

  const timeZone = await getTimeZone(context);
  const sessions = copies.flatMap((copy) => planSessions(copy, timeZone));
  const enrolments = include_players ? copies.flatMap(listEnrolments) : [];
  const series_ids = await seriesRepo.insertSeriesList(context, copies);
  await sessionsRepo.insertSessions(context, sessions);
  await seriesRepo.insertEnrolments(context, enrolments);
  await publishSessionChange(
    context,
    enrolments.map((enrolment) => enrolment.player_id),
  );
  return { series_ids, session_count: sessions.length, skipped_count: series.length - copies.length };
}
