import { useNavigation, useRoute } from '@react-navigation/native';
import { addDays, getWeekStartDate, hasSessionEnded, hasSessionStarted, MANAGER_ROLES } from '@tamis/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../services/accountStore';
import { PINNED_QUERY_META } from '../../services/cachePersistence';
import { fetchAllPages } from '../../services/pagination';
import { toCalendarDate, toTimestamp } from '../../utils/dates';
import { fetchSessionPage } from '../sessions/api';
import { useSessionListSelector } from '../sessions/hooks';

const LATER_SESSION_COUNT = 10;

/**
 * Returns `[selectedDate, selectDate]`. The route param `date` holds the selection, and `todayDate` the day
 * on which it was made: the selection goes back to today when that day ends.
 */
export function useSelectedDate(todayDate) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const selectedDate = params?.todayDate === todayDate ? params.date : todayDate;
  return [selectedDate, (date) => navigation.setParams({ date, todayDate })];
}

/**
 * Returns `[scope, selectScope]`, where `scope` is `own` or `organisation`. A manager who coaches no session
 * this week starts on `organisation`.
 */
export function useSessionScope(todayDate) {
  const account = useAccount();
  const [selectedScope, selectScope] = useState(null);
  const ownSessions = useWeekSessions(getWeekStartDate(todayDate), account.id).data;
  const isManagingOnly = MANAGER_ROLES.includes(account.role) && ownSessions?.length === 0;
  return [selectedScope ?? (isManagingOnly ? 'organisation' : 'own'), selectScope];
}

/** The first sessions from `startDate` on, however far off: after the holidays, or before the season. */
function useLaterSessions(startDate, coachId, options) {
  async function fetchSessions() {
    const from = toTimestamp(startDate, '00:00');
    const page = await fetchSessionPage({ from, coach_id: coachId, limit: LATER_SESSION_COUNT });
    return page.data;
  }

  return useQuery({
    queryKey: ['sessions', 'later', { startDate, coachId }],
    queryFn: fetchSessions,
    select: useSessionListSelector(),
    ...options,
  });
}

/** Returns a session in progress at `now`, preferably the account's own, or else the next one. */
export function useCurrentOrNextSession(now, coachId) {
  const account = useAccount();
  const isOpen = (session) => !session.cancelled_at && !hasSessionEnded(session, now);
  const weekStartDate = getWeekStartDate(toCalendarDate(now));
  const currentWeekSessions = useWeekSessions(weekStartDate, coachId).data;
  const isWeekOver = currentWeekSessions !== undefined && !currentWeekSessions.some(isOpen);
  const nextWeekSessions = useWeekSessions(addDays(weekStartDate, 7), coachId, { enabled: isWeekOver }).data;
  const nearSessions = (isWeekOver ? nextWeekSessions : currentWeekSessions)?.filter(isOpen);
  const hasNoNearSessions = nearSessions?.length === 0;
  const laterSessions = useLaterSessions(addDays(weekStartDate, 14), coachId, {
    enabled: hasNoNearSessions,
  }).data;
  const openSessions = (hasNoNearSessions ? laterSessions?.filter(isOpen) : nearSessions) ?? [];
  const isOwnInProgress = (session) => session.coach_id === account.id && hasSessionStarted(session, now);
  return openSessions.find(isOwnInProgress) ?? openSessions[0];
}

/** The sessions of `coachId` in the week of Monday `weekStartDate`; without `coachId`, the organisation's. */
export function getWeekQueryOptions(weekStartDate, coachId) {
  function fetchPage(page) {
    const from = toTimestamp(weekStartDate, '00:00');
    const to = toTimestamp(addDays(weekStartDate, 7), '00:00');
    return fetchSessionPage({ from, to, coach_id: coachId, ...page });
  }

  return queryOptions({
    queryKey: ['sessions', 'week', { weekStartDate, coachId }],
    queryFn: () => fetchAllPages(fetchPage),
    meta: coachId ? PINNED_QUERY_META : undefined,
  });
}

export function useWeekSessions(weekStartDate, coachId, options) {
  return useQuery({
    ...getWeekQueryOptions(weekStartDate, coachId),
    select: useSessionListSelector(),
    ...options,
  });
}
