import { addDays, countDaysBetween, getSeasonDates, getSeasonRange, hasSuccessor } from '@tamis/domain';

// A season is named by the year in which it starts. A source is a series that can be copied to the next one.

// Whole weeks, so that every date keeps its weekday.
const SEASON_OFFSET_DAYS = 52 * 7;
const END_TOLERANCE_DAYS = 28;

export function getSeason(date) {
  return Number(getSeasonRange(date).start_date.slice(0, 4));
}

// By its middle date, because a series can start in late August or end in early September.
function getSeriesSeason({ start_date, end_date }) {
  return getSeason(addDays(start_date, Math.floor(countDaysBetween(start_date, end_date) / 2)));
}

/** A class that was planned term by term is listed once, as its last series. */
export function listSources(seriesList, season) {
  const seasonSeries = seriesList.filter((series) => getSeriesSeason(series) === season);
  return seasonSeries.filter((series) => {
    const laterSeries = seasonSeries.filter(({ start_date }) => start_date > series.end_date);
    return !hasSuccessor(series, laterSeries, getSeasonDates(season));
  });
}

/** Lists those of the previous and the current season that have sources, oldest first. */
export function listSourceSeasons(seriesList, todayDate) {
  const currentSeason = getSeason(todayDate);
  return [currentSeason - 1, currentSeason].filter((season) => listSources(seriesList, season).length > 0);
}

/** Until December a club is still setting the current season up; from January it prepares the next. */
export function getDefaultSourceSeason(seasons, todayDate) {
  const previousYear = Number(todayDate.slice(0, 4)) - 1;
  return seasons.includes(previousYear) ? previousYear : seasons.at(-1);
}

function getMedianDate(dates) {
  return [...dates].sort()[Math.floor(dates.length / 2)];
}

/** Tells whether `source` stopped well before most of `sources`. */
export function hasEndedEarly(source, sources) {
  const usualEndDate = getMedianDate(sources.map(({ end_date }) => end_date));
  return countDaysBetween(source.end_date, usualEndDate) > END_TOLERANCE_DAYS;
}

function shiftToNextSeason({ start_date, end_date }) {
  return {
    start_date: addDays(start_date, SEASON_OFFSET_DAYS),
    end_date: addDays(end_date, SEASON_OFFSET_DAYS),
  };
}

/** Returns the usual dates of the `sources` of `season`, a year later and not before `todayDate`. */
export function getDefaultCopyDates(sources, season, todayDate) {
  const nextSeason = getSeasonDates(season + 1);
  const usualDates = shiftToNextSeason({
    start_date: getMedianDate(sources.map((source) => source.start_date)),
    end_date: getMedianDate(sources.map((source) => source.end_date)),
  });
  const start_date = [usualDates.start_date, nextSeason.start_date, todayDate].sort().at(-1);
  return {
    start_date,
    end_date: usualDates.end_date > start_date ? usualDates.end_date : nextSeason.end_date,
  };
}

export function listSuggestedHolidays(sources) {
  return sources.flatMap((source) => source.skipped_ranges).map(shiftToNextSeason);
}
