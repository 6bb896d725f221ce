import dayjs from 'dayjs';
import { isActiveCancellation } from './formatters';

const MAX_UNREAD_AGE_DAYS = 14;
const MAX_READ_AGE_DAYS = 2;

function isAddressedTo(announcement, audience) {
  return audience === 'family' ? announcement.player_ids.length > 0 : announcement.is_staff_recipient;
}

function isCurrent({ sessions, created_at, edited_at, read_at }, now) {
  if (sessions.length > 0) return !dayjs(now).isAfter(sessions.at(-1).ends_at, 'day');
  return (
    dayjs(now).diff(edited_at ?? created_at, 'day') < (read_at ? MAX_READ_AGE_DAYS : MAX_UNREAD_AGE_DAYS)
  );
}

function getPriority(announcement) {
  return (announcement.read_at ? 0 : 2) + (isActiveCancellation(announcement) ? 1 : 0);
}

/**
 * Returns the received `announcements` that the home tab of `audience` shows: unread ones first, and
 * cancellations before the others. One about sessions stays until the end of their last day.
 */
export function listCurrentAnnouncements(announcements, audience, now) {
  return announcements
    .filter((announcement) => isAddressedTo(announcement, audience) && isCurrent(announcement, now))
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) || second.created_at.localeCompare(first.created_at),
    );
}
