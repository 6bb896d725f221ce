import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import { formatMediumDate, getTodayDate, toCalendarDate } from '../../utils/dates';
import { DateTimeField } from './DateTimeField';

function clampDate(date, minDate, maxDate) {
  if (minDate && date < minDate) return minDate;
  if (maxDate && date > maxDate) return maxDate;
  return date;
}

/**
 * Holds a calendar date (`YYYY-MM-DD`), as are `minDate`, `maxDate` and `initialDate`, on which an empty
 * field opens. `startsWithYear` suits distant dates, such as a birth date.
 */
export function DateField({ minDate, maxDate, initialDate, startsWithYear = false, ...fieldProps }) {
  const pickerProps = {
    mode: 'date',
    startsWithYear,
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    // The native picker throws when maximumDate precedes minimumDate.
    maximumDate: maxDate ? dayjs(clampDate(maxDate, minDate)).endOf('day').toDate() : undefined,
  };

  function parseCalendarDate(date) {
    return dayjs(clampDate(date || initialDate || getTodayDate(), minDate, maxDate)).toDate();
  }

  return (
    <DateTimeField
      icon={Calendar}
      pickerProps={pickerProps}
      formatValue={formatMediumDate}
      parseValue={parseCalendarDate}
      serializeDate={toCalendarDate}
      {...fieldProps}
    />
  );
}
