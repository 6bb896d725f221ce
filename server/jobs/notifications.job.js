import { formatNotification } from '@tamis/domain';
import { runAsAccount } from '../database/context.js';
import { createDateFormatters, getTranslator } from '../i18n/index.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as notificationsRepo from '../repos/notifications.repo.js';
import { composeMail } from '../templates/index.js';

const ATTENDANCE_TYPES = ['attendance_absent', 'attendance_late', 'attendance_corrected'];
const CANCELLATION_TYPES = ['session_cancelled', 'session_restored'];

/** Types that go by e-mail to an account that cannot receive a push. */
const MAIL_FALLBACK_TYPES = [...ATTENDANCE_TYPES, ...CANCELLATION_TYPES, 'session_changed'];

/** Within a group, a later notification about the same session and player replaces an earlier one. */
const SUPERSEDING_TYPE_GROUPS = [
  ATTENDANCE_TYPES,
  CANCELLATION_TYPES,
  ['session_changed'],
  ['absence_reported', 'absence_withdrawn'],
];

async function isSuperseded(context, notification) {
  const types = SUPERSEDING_TYPE_GROUPS.find((group) => group.includes(notification.type));
  if (!types || notification.data.session_count > 1) {
    return false;
  }
  return notificationsRepo.hasLaterNotification(context, notification, types);
}

// Reads as the recipient, so that one who has lost access since the job was queued receives nothing.
function findDeliverableNotification(ownerContext, account, notificationId, isRetry) {
  return runAsAccount(ownerContext, account, async (context) => {
    const notification = await notificationsRepo.findNotification(context, notificationId);
    // After an outage, a retried "absent" could otherwise arrive after its own correction.
    if (notification && isRetry && (await isSuperseded(context, notification))) {
      return null;
    }
    return notification;
  });
}

export async function deliverNotification(context, { notification_id, account_id }, job) {
  const account = await accountsRepo.getAccount(context, account_id);
  const notification = await findDeliverableNotification(context, account, notification_id, job.attempts > 1);
  if (account.status !== 'active' || !notification) {
    return;
  }

  const t = getTranslator(account.locale);
  const formatters = createDateFormatters(account.locale, account.organisation.time_zone);
  const { title, body } = formatNotification(notification, { t, ...formatters });
  const { type, audience, player_id, session_id } = notification;
  const data = { notification_id, account_id, type, audience, player_id, session_id };

  const isDelivered = await context.pushSender.send(account_id, { title, body, data });
  if (!isDelivered && MAIL_FALLBACK_TYPES.includes(type)) {
    await context.mailer.send(
      composeMail(account, { subject: title, message: body, note: t('mail.notification.note') }),
    );
  }
}
