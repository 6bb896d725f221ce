import { notificationTexts as en } from './locales/en.js';
import { notificationTexts as fr } from './locales/fr.js';
import { formatCourt } from './sessions.js';

export const NOTIFICATION_NAMESPACE = 'notificationTexts';

/** i18next resources of `NOTIFICATION_NAMESPACE` by locale, shared by pushes, mail and the inbox. */
export const NOTIFICATION_TEXTS = { en, fr };

export const NOTIFICATION_TYPES = Object.keys(en);

export const ATTENDANCE_NOTIFICATION_TYPES = ['attendance_absent', 'attendance_late', 'attendance_corrected'];

export const CANCELLATION_NOTIFICATION_TYPES = [
  'session_cancelled',
  'cancellation_announced',
  'session_restored',
];

/** Types about where a child is or should be. They also reach a guardian who has not activated yet. */
export const SCHEDULE_NOTIFICATION_TYPES = [
  ...ATTENDANCE_NOTIFICATION_TYPES,
  ...CANCELLATION_NOTIFICATION_TYPES,
  'session_changed',
  'tournament_cancelled',
  'tournament_changed',
];

/** "Hugo, Léa and Zoé" */
function formatList(items, conjunction) {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/**
 * Returns the `title` and `body` of a notification. `t` is an i18next translation function, and
 * `formatDate` and `formatTime` format an ISO timestamp in the reader's locale and time zone.
 */
export function formatNotification({ type, audience, data }, { t, formatDate, formatTime }) {
  const count = data.session_count ?? data.record_count;
  const joinItems = (items) =>
    formatList([...new Set(items)], t(`${NOTIFICATION_NAMESPACE}:${type}.conjunction`));
  const options = {
    ns: NOTIFICATION_NAMESPACE,
    context: data.status ?? audience,
    count,
    replace: {
      ...data,
      count,
      court: data.court && formatCourt(data.court),
      date: data.starts_at && formatDate(data.starts_at),
      time: data.starts_at && formatTime(data.starts_at),
      end_time: data.ends_at && formatTime(data.ends_at),
      start_date: data.start_date && formatDate(data.start_date),
      end_date: data.end_date && formatDate(data.end_date),
      deadline_date: data.deadline && formatDate(data.deadline),
      deadline_time: data.deadline && formatTime(data.deadline),
      start_times: data.start_times && joinItems(data.start_times.map((time) => formatTime(time))),
      player_names: data.player_names && joinItems(data.player_names),
    },
  };
  return { title: t(`${type}.title`, options), body: t(`${type}.body`, options) };
}

const MIN_NOTIFICATION_INTERVAL_MS = 12 * 60 * 60 * 1000;

/** Whether the last notification about `record` is old enough for an edit to cause another. */
export function canNotifyAgain(record, now) {
  return now - new Date(record.notified_at) >= MIN_NOTIFICATION_INTERVAL_MS;
}
