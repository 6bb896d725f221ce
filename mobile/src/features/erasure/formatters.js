import { DELETION_ANSWER_PERIOD_MONTHS } from '@tamis/domain';
import dayjs from 'dayjs';
import { i18n } from '../../i18n';
import { formatNonBreakingDate } from '../../utils/dates';

export function getAnswerDeadline(request) {
  return dayjs(request.created_at).add(DELETION_ANSWER_PERIOD_MONTHS, 'month');
}

export function isOverdue(request, now) {
  return getAnswerDeadline(request).isBefore(now, 'day');
}

/** "Answer by 8 Feb 2027" or "Overdue since 8 Feb 2027" */
export function formatAnswerDeadline(request, now) {
  const date = formatNonBreakingDate(getAnswerDeadline(request));
  return i18n.t(isOverdue(request, now) ? 'erasure:requests.overdue' : 'erasure:requests.due', { date });
}

/** "Requested by Claire Martin on 8 Jan 2027", or without the name of an erased account. */
export function formatRequestOrigin({ requester_name: name, created_at }) {
  const date = formatNonBreakingDate(created_at);
  return i18n.t(name ? 'erasure:requests.origin' : 'erasure:requests.originWithoutName', { name, date });
}
