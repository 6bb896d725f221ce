import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { createDetailQueryOptions, invalidateResources, queryClient } from '../../services/queryClient';
import { createAnnouncement, createCancellation, markAnnouncementRead, updateAnnouncement } from './api';

export function invalidateAnnouncements() {
  return invalidateResources(['announcement-recipients', 'announcements', 'notifications']);
}

function cacheAnnouncement(announcement) {
  queryClient.setQueryData(createDetailQueryOptions('announcements', announcement.id).queryKey, announcement);
  invalidateAnnouncements();
}

/** Returns a function that gives `fields` an `id`. Equal fields get the same one, so a retry sends nothing twice. */
function useIdempotentFields() {
  const idsRef = useRef({});
  return function addId(fields) {
    const key = JSON.stringify(fields);
    idsRef.current[key] ??= randomUUID();
    return { ...fields, id: idsRef.current[key] };
  };
}

export function useCreateAnnouncement() {
  const addId = useIdempotentFields();
  return useMutation({
    mutationFn: (fields) => createAnnouncement(addId(fields)),
    onSuccess: cacheAnnouncement,
  });
}

export function useCreateCancellation() {
  const addId = useIdempotentFields();
  return useMutation({
    mutationFn: (fields) => createCancellation(addId(fields)),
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

/** Reports that the account is reading `announcement`. Offline, the report waits for the network. */
export function useReadReceipt({ id, is_recipient, read_at }) {
  const { mutate } = useMutation({
    mutationFn: markAnnouncementRead,
    networkMode: 'online',
    retry: queryClient.getDefaultOptions().queries.retry,
    onSuccess: invalidateAnnouncements,
  });
  const isReading = useIsFocused() && is_recipient && !read_at;

  useEffect(() => {
    if (isReading) mutate(id);
  }, [id, isReading, mutate]);
}
