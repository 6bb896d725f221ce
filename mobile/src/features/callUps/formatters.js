import { countDaysBetween } from '@tamis/domain';
import dayjs from 'dayjs';
import { i18n } from '../../i18n';
import { formatNonBreakingShortDate, formatTime, toCalendarDate } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

function getDeadlineKey(dayCount) {
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount > 1 && dayCount < DAYS_PER_WEEK ? 'weekday' : 'date';
}

/** "18:00 today", "Friday 18:00" within a week, otherwise "23 Jan, 18:00". For use inside a sentence. */
export function formatDeadline(deadline, now) {
  const dayCount = countDaysBetween(toCalendarDate(now), toCalendarDate(deadline));
  return i18n.t(`callUps:deadlines.${getDeadlineKey(dayCount)}`, {
    weekday: dayjs(deadline).format('dddd'),
    date: formatNonBreakingShortDate(deadline),
    time: formatTime(deadline),
  });
}

/** "Accepted by Claire Martin on 12 Jan", or without the name of an erased account. */
export function formatAnswer({ status, guardian_name, answered_at }) {
  return i18n.t(`callUps:${guardian_name ? 'namedAnswers' : 'answers'}.${status}`, {
    name: guardian_name,
    date: formatNonBreakingShortDate(answered_at),
  });
}

/** "Called up by Anne Perrin, section head", or by the organisation of an erased account. */
export function formatIssuer({ author_name, author_role, organisation_name }) {
  const role = i18n.t(`roles.${author_role}`).toLowerCase();
  return i18n.t('callUps:issuer', { name: author_name ? `${author_name}, ${role}` : organisation_name });
}
