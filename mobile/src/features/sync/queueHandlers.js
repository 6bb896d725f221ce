import { ASSESSMENT_ITEM_TYPE, assessmentQueueHandler } from '../assessments/queueHandler';
import { attendanceQueueHandler } from '../attendance/queueHandler';
import { trainingLogQueueHandler } from '../training/queueHandler';

/**
 * The handler of each type of queue item: the members that `startQueueReplay` documents, and
 * `describeRefusal(refusal)`, which returns the sentence that the user reads.
 */
export const QUEUE_HANDLERS = {
  [ASSESSMENT_ITEM_TYPE]: assessmentQueueHandler,
  attendance: attendanceQueueHandler,
  trainingLog: trainingLogQueueHandler,
};
