import { useMutation } from '@tanstack/react-query';
import { cacheRecord, invalidateResources } from '../../services/queryClient';
import { useIdempotentMutation } from '../../services/useIdempotentMutation';
import { createAnnouncement, createCancellation, updateAnnouncement } from './api';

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
