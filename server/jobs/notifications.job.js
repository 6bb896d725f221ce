import {
  ATTENDANCE_NOTIFICATION_TYPES,
  CANCELLATION_NOTIFICATION_TYPES,
  formatNotification,
  SCHEDULE_NOTIFICATION_TYPES,
} from '@tamis/domain';
import { runAsAccount } from '../database/context.js';
import { createDateFormatters, getTranslator } from '../i18n/index.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as notificationsRepo from '../repos/notifications.repo.js';
import { composeMail } from '../templates/index.js';

const ABSENCE_REPORT_TYPES = ['absence_reported', 'absence_withdrawn'];

/** Types that go by e-mail to an account that cannot receive a push. */
const MAIL_FALLBACK_TYPES = [
  ...SCHEDULE_NOTIFICATION_TYPES,
  'account_deletion_requested',
  'player_deletion_requested',
];

/** For each type, the types of a later notification about the same session and player that replace it. */
const SUPERSEDING_TYPES = {
  attendance_absent: ATTENDANCE_NOTIFICATION_TYPES,
  attendance_late: ATTENDANCE_NOTIFICATION_TYPES,
  attendance_corrected: ATTENDANCE_NOTIFICATION_TYPES,
  session_cancelled: CANCELLATION_NOTIFICATION_TYPES,
  cancellation_announced: CANCELLATION_NOTIFICATION_TYPES,
  session_restored: CANCELLATION_NOTIFICATION_TYPES,
  session_changed: ['session_changed', 'session_cancelled', 'cancellation_announced'],
  absence_reported: ABSENCE_REPORT_TYPES,
  absence_withdrawn: ABSENCE_REPORT_TYPES,
};

const BACKLOG_THRESHOLD_MS = 2000;

function isJobDelayed(job, now) {
  return job.attempts > 1 || now - job.created_at > BACKLOG_THRESHOLD_MS;
}

async function isSuperseded(context, notification) {
  const { type, session_id, data } = notification;
  if (!SUPERSEDING_TYPES[type] || data.session_count > 1) {
    return false;
  }
  // Deleting a session clears session_id in its notifications and announces a cancellation.
  if (!session_id) {
    return type === 'session_changed' || type === 'session_restored';
  }
  return notificationsRepo.hasLaterNotification(context, notification, SUPERSEDING_TYPES[type]);
}

// Reads as the recipient, so that one who has lost access since the job was queued receives nothing.
function findDeliverableNotification(ownerContext, account, notificationId, isDelayed) {
  return runAsAccount(ownerContext, account, async (context) => {
    const notification = await notificationsRepo.findNotification(context, notificationId);
    // After an outage or a backlog, "absent" could otherwise arrive after its own correction.
    if (notification && isDelayed && (await isSuperseded(context, notification))) {
      return null;
    }
    return notification;
  });
}

export async function deliverNotification(context, { notification_id, account_id }, job) {
  const account = await accountsRepo.getAccount(context, account_id);
  const isDelayed = isJobDelayed(job, context.now);
  const notification = await findDeliverableNotification(context, account, notification_id, isDelayed);
  if (account.status === 'suspended' || !notification) {
    return;
  }

  const t = getTranslator(account.locale);
  const formatters = createDateFormatters(account.locale, account.organisation.time_zone);
  const { title, body } = formatNotification(notification, { t, ...formatters });
  const { type, audience, player_id, session_id, subject_id } = notification;
  const data = { notification_id, account_id, type, audience, player_id, session_id, subject_id };

  const isActive = account.status === 'active';
  const isDelivered = isActive && (await context.pushSender.send(account_id, { title, body, data }));
  if (!isDelivered && MAIL_FALLBACK_TYPES.includes(type)) {
    const note = t(isActive ? 'mail.notification.note' : 'mail.notification.invitedNote');
    await context.mailer.send(composeMail(account, { subject: title, message: body, note }));
  }
}
