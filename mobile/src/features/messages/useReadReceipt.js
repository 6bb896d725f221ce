import { findParticipant } from '@tamis/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAccount } from '../../services/accountStore';
import { ignoreError } from '../../services/async';
import { clearCachedUnreadCount } from '../threads/cache';
import { enqueueReadPosition } from './outbox';

/** While `isReading`, marks `thread` read up to the last received message of `history`, and no further. */
export function useReadReceipt(thread, history, isReading) {
  const account = useAccount();
  const reportedSequenceRef = useRef(0);
  const receivedSequence = history?.messages.findLast(({ sender_id }) => sender_id !== account.id)?.sequence;

  const reportPosition = useEffectEvent((sequence) => {
    const { read_sequence } = findParticipant(thread, account.id);
    if (sequence <= Math.max(read_sequence, reportedSequenceRef.current)) return;
    reportedSequenceRef.current = sequence;
    clearCachedUnreadCount(thread);
    enqueueReadPosition(thread.id, sequence).catch(ignoreError);
  });

  useEffect(() => {
    if (isReading && receivedSequence) reportPosition(receivedSequence);
  }, [isReading, receivedSequence]);
}
