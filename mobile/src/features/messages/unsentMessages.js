import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { acknowledgeRefusals, useQueueStore } from '../../services/offlineQueue';
import { usePendingUploads } from '../files/hooks';
import { getEntryErrorCode, hasThreadAccess, MESSAGE_DELETION_TYPE, MESSAGE_TYPE } from './outbox';

function selectTextEntries({ refusals, items }) {
  return [...refusals, ...items].filter(({ type }) => type === MESSAGE_TYPE);
}

function selectDeletedIds({ items }) {
  return items.filter(({ type }) => type === MESSAGE_DELETION_TYPE).map(({ payload }) => payload.id);
}

function toUnsentMessages(entries) {
  // A retried text is briefly both a refusal and a queue item.
  const entriesById = new Map(entries.map((entry) => [entry.payload.id, entry]));
  return [...entriesById.values()]
    .map((entry) => ({ ...entry.payload, entry, errorCode: getEntryErrorCode(entry) }))
    .sort((first, second) => first.queueIndex - second.queueIndex);
}

/**
 * Lists the queued and failed messages of every thread, in order within each. Such a message has the `entry`
 * that holds it (a queue item, a refusal or an upload), and an `errorCode` if it failed.
 */
export function useUnsentMessages() {
  const textEntries = useQueueStore(useShallow(selectTextEntries));
  const uploads = usePendingUploads(MESSAGE_TYPE);
  return useMemo(() => toUnsentMessages([...textEntries, ...uploads]), [textEntries, uploads]);
}

/** Lists the ids of the messages whose deletion is queued. */
export function useDeletedMessageIds() {
  return useQueueStore(useShallow(selectDeletedIds));
}

/** A visible thread shows its refused texts itself, so they need no banner. */
export function useRefusalAcknowledgement(messages, isVisible) {
  useEffect(() => {
    const refusals = messages
      .map(({ entry }) => entry)
      .filter((entry) => entry?.code && !entry.isAcknowledged && hasThreadAccess(entry));
    if (isVisible && refusals.length > 0) acknowledgeRefusals(refusals, hasThreadAccess);
  }, [isVisible, messages]);
}
