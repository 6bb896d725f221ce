import { addDays, MAX_SESSION_DURATION_HOURS } from '@tamis/domain';
import dayjs from 'dayjs';
import { fetchAllPages } from '../../services/pagination';
import { getServerNow } from '../../services/serverClock';
import { toTimestamp } from '../../utils/dates';
import { fetchSessionPage } from '../sessions/api';

function getPeriodParams(period) {
  const now = dayjs(getServerNow());
  if (period === 'past') {
    return { to: now.toISOString(), order: 'desc' };
  }
  // `from` applies to starts_at, and a session in progress counts as upcoming.
  return { from: now.subtract(MAX_SESSION_DURATION_HOURS, 'hour').toISOString() };
}

/** `period` is `upcoming` or `past`. */
export function fetchSchedulePage(playerId, period, page) {
  return fetchSessionPage({ player_id: playerId, ...getPeriodParams(period), ...page });
}

/** Both dates are included, in the device's time zone. */
export function fetchSessionsInRange(playerId, { start_date, end_date }) {
  const bounds = { from: toTimestamp(start_date, '00:00'), to: toTimestamp(addDays(end_date, 1), '00:00') };
  return fetchAllPages((page) => fetchSessionPage({ player_id: playerId, ...bounds, ...page }));
}
