import { useMutation } from '@tanstack/react-query';
import { createDetailQueryOptions, invalidateResources, queryClient } from '../../services/queryClient';
import { useIdempotentMutation } from '../../services/useIdempotentMutation';
import { createAnnouncement, createCancellation, updateAnnouncement } from './api';

export function invalidateAnnouncements() {
  return invalidateResources(['announcement-recipients', 'announcements', 'notifications']);
}

function cacheAnnouncement(announcement) {
  queryClient.setQueryData(createDetailQueryOptions('announcements', announcement.id).queryKey, announcement);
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
