import { addDays } from '@tamis/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { fetchAllPages, useCursorList } from '../../services/pagination';
import { cacheRecord, invalidateResources } from '../../services/queryClient';
import { useDetailQuery } from '../../services/useDetailQuery';
import { useIdempotentMutation } from '../../services/useIdempotentMutation';
import { getTodayDate, toTimestamp } from '../../utils/dates';
import { fetchSessionPage } from '../sessions/api';
import {
  createAnnouncement,
  createCancellation,
  fetchAnnouncement,
  fetchAudiencePreview,
  fetchReceivedPage,
  fetchRecipientPage,
  fetchSentPage,
  updateAnnouncement,
} from './api';

const PAGE_SIZE = 10;
const ADDRESSABLE_DAY_COUNT = 14;

export function useReceivedAnnouncements() {
  return useCursorList({
    queryKey: ['announcements', 'received'],
    fetchPage: (page) => fetchReceivedPage({ ...page, limit: PAGE_SIZE }),
  });
}

export function useSentAnnouncements(options) {
  return useCursorList({
    queryKey: ['announcements', 'sent'],
    fetchPage: (page) => fetchSentPage({ ...page, limit: PAGE_SIZE }),
    ...options,
  });
}

export function useAnnouncement(announcementId) {
  return useDetailQuery('announcements', announcementId, {
    queryFn: () => fetchAnnouncement(announcementId),
    staleTime: 0,
  });
}

export function useAnnouncementRecipients(announcementId, isRead) {
  return useCursorList({
    queryKey: ['announcement-recipients', announcementId, isRead],
    fetchPage: (page) => fetchRecipientPage(announcementId, { ...page, is_read: isRead }),
    staleTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
  });
}

/** Queries who `audience` would reach. It is null while the form has no complete one. */
export function useAudiencePreview(audience) {
  return useQuery({
    queryKey: ['announcement-previews', audience],
    queryFn: () => fetchAudiencePreview(audience),
    enabled: audience !== null,
    staleTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
  });
}

/** Queries the next two weeks' sessions of `coachId`, or without it the organisation's. */
export function useAddressableSessions(coachId) {
  function fetchPage(page) {
    const from = toTimestamp(getTodayDate(), '00:00');
    const to = toTimestamp(addDays(getTodayDate(), ADDRESSABLE_DAY_COUNT + 1), '00:00');
    return fetchSessionPage({ ...page, from, to, coach_id: coachId });
  }

  return useQuery({
    queryKey: ['sessions', 'addressable', { coachId }],
    queryFn: () => fetchAllPages(fetchPage),
    meta: MEMORY_ONLY_QUERY_META,
  });
}

export function invalidateAnnouncements() {
  return invalidateResources(['announcement-recipients', 'announcements', 'notifications']);
}

function cacheAnnouncement(announcement) {
  cacheRecord('announcements', announcement);
  invalidateAnnouncements();
}

export function useCreateAnnouncement() {
  return useIdempotentMutation({ mutationFn: createAnnouncement, onSuccess: cacheAnnouncement });
}

export function useCreateCancellation() {
  return useIdempotentMutation({
    mutationFn: createCancellation,
    onSuccess: cacheAnnouncement,
    onSettled() {
      invalidateResources(['session-series', 'sessions']);
    },
  });
}

export function useUpdateAnnouncement(announcementId) {
  return useMutation({
    mutationFn: (changes) => updateAnnouncement(announcementId, changes),
    onSuccess: cacheAnnouncement,
  });
}
