import { addDays, COACHING_ROLES, getWeekStartDate } from '@tamis/domain';
import { QueriesObserver } from '@tanstack/react-query';
import { useAccountStore } from '../../services/accountStore';
import { addResumeListener } from '../../services/connectivity';
import { queryClient } from '../../services/queryClient';
import { prefetchThumbnails } from '../../services/thumbnails';
import { getTodayDate } from '../../utils/dates';
import { getWeekQueryOptions } from './hooks';

// The current week and the next two hold at least the next 14 days, whatever the weekday.
const WEEK_OFFSETS_DAYS = [0, 7, 14];

function listPrefetchQueries() {
  const { account } = useAccountStore.getState();
  if (!COACHING_ROLES.includes(account.role)) {
    return [];
  }
  const weekStartDate = getWeekStartDate(getTodayDate());
  return WEEK_OFFSETS_DAYS.map((offset) => getWeekQueryOptions(addDays(weekStartDate, offset), account.id));
}

function listPhotoKeys(queryResults) {
  const sessions = queryResults.flatMap((result) => result.data ?? []);
  return sessions.flatMap((session) => session.players.map((player) => player.photo_key)).filter(Boolean);
}

/**
 * Keeps a coach's upcoming sessions in the cache, with their rosters, photos and emergency contacts,
 * whichever screen is open: an observed query is refetched when it is invalidated. Returns a stop function.
 */
export function startSessionPrefetch() {
  const observer = new QueriesObserver(queryClient, listPrefetchQueries());
  const photoController = new AbortController();
  const updateQueries = () => observer.setQueries(listPrefetchQueries());
  const stopFunctions = [
    observer.subscribe((results) => prefetchThumbnails(listPhotoKeys(results), photoController.signal)),
    () => photoController.abort(),
    addResumeListener(updateQueries),
    useAccountStore.subscribe(updateQueries),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
