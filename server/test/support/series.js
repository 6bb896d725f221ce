import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import { addDays, getDateInSameWeek } from '@tamis/domain';
import { listSessions } from './records.js';

const WEDNESDAY_INDEX = 3;

const firstWeekDate = getDateInDays(14);

/** Week 0 is two weeks from now, so none of its days has started. */
export function getSeriesDate(weekIndex, weekdayIndex = WEDNESDAY_INDEX) {
  return getDateInSameWeek(addDays(firstWeekDate, weekIndex * 7), weekdayIndex);
}

/** Returns the `skipped_ranges` that cover each of `weekIndexes`, from Monday to Sunday. */
export function buildSkippedWeeks(...weekIndexes) {
  return weekIndexes.map((index) => ({
    start_date: getSeriesDate(index, 1),
    end_date: getSeriesDate(index, 0),
  }));
}

/** A club fixture with a Wednesday `series` over weeks 0 to 3, its `sessions`, and `editSeries(changes)`. */
export async function createSeriesFixture(server, fields) {
  const club = await createClubFixture(server);
  const series = await createSeries(club, {
    start_date: getSeriesDate(0, 1),
    end_date: getSeriesDate(3, 0),
    ...fields,
  });
  const editSeries = (changes) => getData(club.admin.client.patch(`/session-series/${series.id}`, changes));
  return { ...club, series, sessions: await listSessions(club.admin), editSeries };
}
