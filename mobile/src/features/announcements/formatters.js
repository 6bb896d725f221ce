import { i18n } from '../../i18n';
import { formatNonBreakingShortDate } from '../../utils/dates';
import { formatNameList } from '../../utils/names';

/** Tells whether `announcement` cancelled sessions, and they have not all been restored since. */
export function isActiveCancellation({ is_cancellation, sessions }) {
  return is_cancellation && (sessions.length === 0 || sessions.some((session) => session.cancelled_at));
}

export function formatAnnouncementTitle(announcement) {
  const { is_cancellation, title, sessions } = announcement;
  if (!is_cancellation) return title;
  // The sessions have been deleted.
  if (sessions.length === 0) return i18n.t('announcements:cancellation.undated');

  const cancelledCount = sessions.filter((session) => session.cancelled_at).length;
  const date = formatNonBreakingShortDate(sessions[0].starts_at);
  return cancelledCount > 0
    ? i18n.t('announcements:cancellation.title', { count: cancelledCount, date })
    : i18n.t('announcements:cancellation.withdrawn', { count: sessions.length, date });
}

/** Says whom `announcement` addresses, as far as `account` may know. It is empty for a staff recipient. */
export function formatAudience(announcement, account) {
  const { scope, class_titles = [], player_ids, is_recipient } = announcement;
  if (is_recipient) {
    const names = account.players
      .filter(({ id }) => player_ids.includes(id))
      .map((player) => player.first_name);
    return names.length > 0 ? i18n.t('announcements:forPlayers', { names: formatNameList(names) }) : '';
  }
  if (class_titles.length > 0) {
    return i18n.t('announcements:toClasses', { names: formatNameList(class_titles) });
  }
  return i18n.t(`announcements:audiences.${scope}`);
}

/** Says how many will receive an announcement, from the `query` of `useAudiencePreview`. */
export function describeAudiencePreview({ data, isError, isFetching, isPaused }) {
  if (data) return i18n.t('announcements:preview.count', { count: data.recipient_count });
  if (isError || isPaused) return i18n.t('announcements:preview.unavailable');
  return isFetching ? i18n.t('announcements:preview.loading') : i18n.t('announcements:preview.incomplete');
}
