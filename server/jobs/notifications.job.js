import {
  ATTENDANCE_NOTIFICATION_TYPES,
  CANCELLATION_NOTIFICATION_TYPES,
  formatNotification,
  SCHEDULE_NOTIFICATION_TYPES,
} from '@tamis/domain';
import { createDateFormatters, getTranslator } from '../i18n/index.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as jobsRepo from '../repos/jobs.repo.js';
import * as notificationsRepo from '../repos/notifications.repo.js';
import { composeMail } from '../templates/index.js';
import { waitForEarlierJobs } from './ordering.js';

const ABSENCE_REPORT_TYPES = ['absence_reported', 'absence_withdrawn'];
const COACH_CHANGE_TYPES = ['session_assigned', 'session_unassigned'];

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
  session_assigned: COACH_CHANGE_TYPES,
  session_unassigned: COACH_CHANGE_TYPES,
  absence_reported: ABSENCE_REPORT_TYPES,
  absence_withdrawn: ABSENCE_REPORT_TYPES,
};

const BACKLOG_THRESHOLD_MS = 2000;

async function isSuperseded(context, notification) {
  const { type, session_id, data } = notification;
  if (!SUPERSEDING_TYPES[type] || data.session_count > 1) {
    return false;
  }
  // Deleting a session clears session_id in its notifications and sends session_cancelled.
  if (!session_id) {
    return type === 'session_changed' || type === 'session_restored';
  }
  return notificationsRepo.hasLaterNotification(context, notification, SUPERSEDING_TYPES[type]);
}

// Reads as the recipient, so that one who has lost access since the job was queued receives nothing.
async function findDueDelivery(context, job) {
  const delivery = await notificationsRepo.findDelivery(context, job);
  if (!delivery || delivery.recipient.status === 'suspended') {
    return null;
  }
  if (delivery.has_earlier_running_job) {
    await waitForEarlierJobs(context, job);
    return findDueDelivery(context, job);
  }
  // After an outage or a backlog, "absent" could otherwise arrive after its own correction.
  const isDelayed = job.attempts > 1 || Date.now() - job.created_at > BACKLOG_THRESHOLD_MS;
  return isDelayed && (await isSuperseded(context, delivery.notification)) ? null : delivery;
}

function formatDelivery({ notification, recipient: { locale, time_zone } }) {
  const formatters = createDateFormatters(locale, time_zone);
  return formatNotification(notification, { t: getTranslator(locale), ...formatters });
}

/** Sends the push. The e-mail fallback is a job of its own, so that SMTP never occupies a push worker. */
export async function deliverNotification(context, { notification_id, account_id }, job) {
  const delivery = await findDueDelivery(context, job);
  if (!delivery) {
    return;
  }

  const { title, body } = formatDelivery(delivery);
  const { type, audience, player_id, session_id, subject_id } = delivery.notification;
  const data = { notification_id, account_id, type, audience, player_id, session_id, subject_id };
  const isActive = delivery.recipient.status === 'active';
  const isDelivered = isActive && (await context.pushSender.send(account_id, { title, body, data }));
  if (!isDelivered && MAIL_FALLBACK_TYPES.includes(type)) {
    await jobsRepo.enqueueJobs(context, 'sendNotificationMail', [job.payload], job.priority);
  }
}

export async function sendNotificationMail(context, { notification_id, account_id }, job) {
  const delivery = await findDueDelivery(context, job);
  if (!delivery) {
    return;
  }

  const { title, body } = formatDelivery(delivery);
  const account = await accountsRepo.getAccount(context, account_id);
  const t = getTranslator(account.locale);
  const note = t(account.status === 'active' ? 'mail.notification.note' : 'mail.notification.invitedNote');
  const mail = composeMail(account, { subject: title, message: body, note });
  await context.mailer.send({
    ...mail,
    id: notification_id,
    date: new Date(delivery.notification.created_at),
  });
}
