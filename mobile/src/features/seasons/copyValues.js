import { hasSuccessor } from '@tamis/domain';
import { lazy, object } from 'yup';
import { createEndDateSchema, createRequiredSelectionSchema } from '../../utils/validation';
import { skippedRangesSchema } from '../series/seriesValues';
import { getDefaultCopyDates, hasEndedEarly } from './sources';

/** `coaches` holds, by source id, the replacement for a coach who is no longer eligible. */
export function getInitialCopyValues(sources, season, todayDate) {
  return {
    ...getDefaultCopyDates(sources, season, todayDate),
    skipped_ranges: [],
    include_players: true,
    source_ids: sources.filter((source) => !hasEndedEarly(source, sources)).map(({ id }) => id),
    coaches: Object.fromEntries(sources.map(({ id }) => [id, null])),
  };
}

/** Returns the checked series of `seriesList`, except those that already continue on the chosen dates. */
export function listSelectedSources(seriesList, values) {
  return seriesList.filter(
    (series) => values.source_ids.includes(series.id) && !hasSuccessor(series, seriesList, values),
  );
}

export function createCopySchema(seriesList) {
  return lazy((values) => {
    const coachSchemas = listSelectedSources(seriesList, values)
      .filter((source) => !source.has_eligible_coach)
      .map(({ id }) => [id, createRequiredSelectionSchema()]);
    return object({
      end_date: createEndDateSchema(),
      skipped_ranges: skippedRangesSchema,
      coaches: object(Object.fromEntries(coachSchemas)),
    });
  });
}

/** Returns the body of `POST /session-series/copies`. */
export function toCopyFields(seriesList, values) {
  const { source_ids, coaches, ...fields } = values;
  const series = listSelectedSources(seriesList, values).map(({ id }) => ({ id, coach_id: coaches[id]?.id }));
  return { ...fields, series };
}
