import { foldText } from '@tamis/domain';
import { addClockMinutes } from '../../utils/dates';

const DEFAULT_DURATION_MINUTES = 60;

// By weekday index.
const WEEKDAY_PATTERNS = [
  /\b(dimanche|sunday)/,
  /\b(lundi|monday)/,
  /\b(mardi|tuesday)/,
  /\b(mercredi|wednesday)/,
  /\b(jeudi|thursday)/,
  /\b(vendredi|friday)/,
  /\b(samedi|saturday)/,
];

// From 7:00 to 22:59, so that the duration "1h30" is not taken for a time.
const TIME_PATTERN = /\b(0?[7-9]|1\d|2[0-2])[h:]([0-5]\d)?\b/g;

/** Returns the starting values of the class form for a title such as "U10 mercredi 14h-15h30". */
export function guessClassSlot(title) {
  const text = foldText(title);
  const weekdayIndex = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(text));
  const [startTime = null, endTime] = [...text.matchAll(TIME_PATTERN)].map(
    ([, hour, minute = '00']) => `${hour.padStart(2, '0')}:${minute}`,
  );
  return {
    weekday_index: weekdayIndex === -1 ? null : weekdayIndex,
    start_time: startTime,
    end_time: endTime ?? (startTime && addClockMinutes(startTime, DEFAULT_DURATION_MINUTES)),
  };
}
