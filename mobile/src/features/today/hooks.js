import { addDays, getWeekStartDate, hasSessionEnded, hasSessionStarted, MANAGER_ROLES } from '@tamis/domain';
import { useState } from 'react';
import { useAccount } from '../../services/accountStore';
import { toCalendarDate } from '../../utils/dates';
import { useWeekSessions } from './weekSessions';

/** Returns `[selectedDate, selectDate]`. The selection goes back to `todayDate` when that date changes. */
export function useSelectedDate(todayDate) {
  const [selection, setSelection] = useState(null);
  const selectedDate = selection?.todayDate === todayDate ? selection.date : todayDate;
  return [selectedDate, (date) => setSelection({ date, todayDate })];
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

/**
 * Returns a session in progress at `now`, preferably the account's own, or else the next one of this week or
 * the following week.
 */
export function useCurrentOrNextSession(now, coachId) {
  const account = useAccount();
  const isOpen = (session) => !session.cancelled_at && !hasSessionEnded(session, now);
  const weekStartDate = getWeekStartDate(toCalendarDate(now));
  const currentWeekSessions = useWeekSessions(weekStartDate, coachId).data;
  const isWeekOver = currentWeekSessions !== undefined && !currentWeekSessions.some(isOpen);
  const nextWeekSessions = useWeekSessions(addDays(weekStartDate, 7), coachId, { enabled: isWeekOver }).data;
  const openSessions = (isWeekOver ? nextWeekSessions : currentWeekSessions)?.filter(isOpen) ?? [];
  const isOwnInProgress = (session) => session.coach_id === account.id && hasSessionStarted(session, now);
  return openSessions.find(isOwnInProgress) ?? openSessions[0];
}
