import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ignoreError } from '../../services/async';
import { enqueueItems, useQueueStore } from '../../services/offlineQueue';
import { markAnnouncementRead } from './api';
import { invalidateAnnouncements } from './hooks';

export const ANNOUNCEMENT_RECEIPT_TYPE = 'announcementReceipt';

async function sendItems([{ payload }]) {
  await markAnnouncementRead(payload);
  return [{}];
}

export const receiptQueueHandler = {
  maxBatchSize: 1,
  isSilent: true,
  sendItems,
  updateCache: () => void invalidateAnnouncements(),
};

/** Queues the report that the account has read `announcement`. */
export function useAnnouncementReceipt({ id, edited_at, is_recipient, read_at }) {
  const isReading = useIsFocused() && is_recipient && !read_at;

  useEffect(() => {
    if (isReading) enqueueItems(ANNOUNCEMENT_RECEIPT_TYPE, [{ id, edited_at }]).catch(ignoreError);
  }, [edited_at, id, isReading]);
}

/** A queued receipt counts as a reading. */
export function useIsUnread({ id, is_recipient, read_at }) {
  const isReceiptQueued = useQueueStore(({ items }) =>
    items.some(({ type, payload }) => type === ANNOUNCEMENT_RECEIPT_TYPE && payload.id === id),
  );
  return is_recipient && !read_at && !isReceiptQueued;
}
