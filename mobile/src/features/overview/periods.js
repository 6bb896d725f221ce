import { addDays, getSeasonRange } from '@tamis/domain';
import { getTodayDate } from '../../utils/dates';

export const OVERVIEW_PERIOD_NAMES = ['last30Days', 'last90Days', 'season'];

export const EXPORT_PERIOD_NAMES = [...OVERVIEW_PERIOD_NAMES, 'previousSeason'];

/** Returns the dates `from` and `to`, both included. */
export function getPeriodDates(periodName, todayDate = getTodayDate()) {
  const season = getSeasonRange(todayDate);
  const previousSeason = getSeasonRange(addDays(season.start_date, -1));
  const datesByPeriodName = {
    last30Days: { from: addDays(todayDate, -29), to: todayDate },
    last90Days: { from: addDays(todayDate, -89), to: todayDate },
    season: { from: season.start_date, to: todayDate },
    previousSeason: { from: previousSeason.start_date, to: previousSeason.end_date },
  };
  return datesByPeriodName[periodName];
}
