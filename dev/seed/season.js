import { addDays, getDateInSameWeek, getSeasonRange } from '@tamis/domain';

const SATURDAY_INDEX = 6;
// Days from 1 September to the week in which the autumn, Christmas, winter and spring holidays begin.
const HOLIDAY_OFFSETS_DAYS = [46, 109, 158, 221];
const HOLIDAY_DURATION_DAYS = 15;
const MIN_MARGIN_DAYS = 28;

function listSchoolHolidays(seasonStartDate) {
  return HOLIDAY_OFFSETS_DAYS.map((offsetDays) => {
    const startDate = getDateInSameWeek(addDays(seasonStartDate, offsetDays), SATURDAY_INDEX);
    return { start_date: startDate, end_date: addDays(startDate, HOLIDAY_DURATION_DAYS) };
  });
}

/**
 * Returns the dates of the classes: September to June without the school holidays, adjusted so that
 * classes always run in the week before and the week after `todayDate`.
 */
export function getClassDates(todayDate) {
  const season = getSeasonRange(todayDate);
  const startDates = [addDays(season.start_date, 7), addDays(todayDate, -MIN_MARGIN_DAYS)];
  const endDates = [season.end_date.replace('08-31', '06-30'), addDays(todayDate, MIN_MARGIN_DAYS)];
  return {
    start_date: startDates.sort().at(0),
    end_date: endDates.sort().at(-1),
    skipped_ranges: listSchoolHolidays(season.start_date).filter(
      (holiday) => holiday.end_date < addDays(todayDate, -7) || holiday.start_date > addDays(todayDate, 7),
    ),
  };
}
