import { attendanceQueueHandler } from '../attendance/queueHandler';

/**
 * The handler of each type of queue item: the members that `startQueueReplay` documents, and
 * `describeRefusal(refusal)`, which returns the sentence that the user reads.
 */
export const QUEUE_HANDLERS = {
  attendance: attendanceQueueHandler,
};
