import { ANNOUNCEMENT_RECEIPT_TYPE, receiptQueueHandler } from '../announcements/readReceipts';
import { ASSESSMENT_ITEM_TYPE, assessmentQueueHandler } from '../assessments/queueHandler';
import { attendanceQueueHandler } from '../attendance/queueHandler';
import { ATTENDANCE_ITEM_TYPE } from '../attendance/queueItems';
import { MESSAGE_DELETION_TYPE, MESSAGE_TYPE, READ_POSITION_TYPE } from '../messages/outbox';
import { deletionQueueHandler, readPositionQueueHandler, textQueueHandler } from '../messages/queueHandlers';
import { TRAINING_LOG_ITEM_TYPE } from '../training/logQueue';
import { trainingLogQueueHandler } from '../training/queueHandler';

/**
 * The handler of each type of queue item: the members that `startQueueReplay` documents, and:
 * - `describeRefusal(refusal)`: returns the sentence that the user reads;
 * - `getRefusalAction(refusal)`, optional: returns `{ label, routeName, params }`, a screen to offer;
 * - `getUnsavedText(refusal)`, optional: returns the typed text, if any, that dismissing it would lose;
 * - `shouldKeepRefusal(refusal)`, optional: whether its feature still shows it after the banner is dismissed.
 */
export const QUEUE_HANDLERS = {
  [ANNOUNCEMENT_RECEIPT_TYPE]: receiptQueueHandler,
  [ASSESSMENT_ITEM_TYPE]: assessmentQueueHandler,
  [ATTENDANCE_ITEM_TYPE]: attendanceQueueHandler,
  [MESSAGE_TYPE]: textQueueHandler,
  [MESSAGE_DELETION_TYPE]: deletionQueueHandler,
  [READ_POSITION_TYPE]: readPositionQueueHandler,
  [TRAINING_LOG_ITEM_TYPE]: trainingLogQueueHandler,
};

/** Counts the items of `queue` that the user asked for, which leaves out read receipts. */
export function countUnsentChanges(queue) {
  return queue.items.filter(({ type }) => !QUEUE_HANDLERS[type].isSilent).length;
}
