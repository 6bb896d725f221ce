import { MEDICAL_EXPIRY_NOTICE_DAYS } from '@tamis/domain';
import { runInTransaction } from '../database/context.js';
import * as medicalRepo from '../repos/medical.repo.js';
import { notifyGuardiansFromJob } from '../services/notifications.service.js';

// The job runs every hour, so that each time zone gets its reminders by day.
const REMINDER_SCHEDULE = {
  noticeDayCount: MEDICAL_EXPIRY_NOTICE_DAYS,
  startTime: '09:00',
  endTime: '20:00',
};

/** Neither the type nor the data of the notification says that the document is medical. */
export function sendMedicalReminders(ownerContext) {
  return runInTransaction(ownerContext, async (context) => {
    const documents = await medicalRepo.claimExpiringDocuments(context, REMINDER_SCHEDULE);
    await notifyGuardiansFromJob(
      context,
      documents.map(({ id, player_id, org_id, first_name }) => ({
        type: 'document_expiring',
        org_id,
        player_id,
        subject_id: id,
        data: { player_name: first_name },
      })),
    );
  });
}
