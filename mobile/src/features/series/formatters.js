import { formatClockTimeRange, formatWeekday } from '../../utils/dates';

/** "Wednesday · 17:00 – 18:30" */
export function formatSeriesSlot(series) {
  return `${formatWeekday(series.weekday_index)} · ${formatClockTimeRange(series)}`;
}
