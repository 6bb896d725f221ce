import { useIsFocused } from '@react-navigation/native';
import { hasSessionEnded } from '@tamis/domain';
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { fetchAllPages } from '../../services/pagination';
import { getServerNow } from '../../services/serverClock';
import { fetchSessionPage } from '../sessions/api';

const PERIOD_DAYS = 14;

function fetchUpcomingSessions() {
  const dayStart = dayjs(getServerNow()).startOf('day');
  const period = { from: dayStart.toISOString(), to: dayStart.add(PERIOD_DAYS + 1, 'day').toISOString() };
  return fetchAllPages((page) => fetchSessionPage({ ...period, ...page }));
}

/** Returns `{ query, sessions }`: the next two weeks of the specialist's players, undefined until loaded. */
export function useUpcomingSessions(now) {
  // Refetched on return to the screen: a specialist gets no event about attendance or another organisation's sessions.
  const subscribed = useIsFocused();
  const query = useQuery({ queryKey: ['sessions', 'followed'], queryFn: fetchUpcomingSessions, subscribed });
  return { query, sessions: query.data?.filter((session) => !hasSessionEnded(session, now)) };
}
