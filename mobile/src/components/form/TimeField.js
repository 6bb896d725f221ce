import Clock from 'lucide-react-native/icons/clock';
import { formatClockTime, toClockTime, toTimestamp } from '../../utils/dates';
import { DateTimeField } from './DateTimeField';

// A day without a daylight-saving change, so that every clock time exists on it.
const REFERENCE_DATE = '2024-01-15';

/** Holds a clock time (`HH:mm`). An empty field opens on `initialTime`. */
export function TimeField({ initialTime = '17:00', ...fieldProps }) {
  function parseClockTime(clockTime) {
    return new Date(toTimestamp(REFERENCE_DATE, clockTime || initialTime));
  }

  return (
    <DateTimeField
      icon={Clock}
      pickerProps={{ mode: 'time' }}
      formatValue={formatClockTime}
      parseValue={parseClockTime}
      serializeDate={toClockTime}
      {...fieldProps}
    />
  );
}
