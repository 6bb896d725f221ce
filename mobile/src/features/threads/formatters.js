import { findParticipant } from '@tamis/domain';
import { i18n } from '../../i18n';
import { formatFullName, formatNameList, shortenName } from '../../utils/names';

function formatNames(accounts) {
  return formatNameList(accounts.map(({ display_name }) => display_name));
}

/** Names the group or, in a direct thread, the other side: the staff for a family, the player for staff. */
export function formatThreadTitle({ group_name, audience, player, staff }) {
  if (group_name) {
    return group_name;
  }
  return audience === 'staff'
    ? formatFullName(player)
    : formatNames(staff) || i18n.t('messages:erasedAccount');
}

export function formatThreadSubtitle({ group_id, audience, player, staff }) {
  if (group_id) {
    const name = audience === 'staff' ? formatFullName(player) : player.first_name;
    return i18n.t('threads:subtitle', { role: i18n.t('threads:group'), name });
  }
  if (audience === 'staff') {
    return i18n.t('threads:withFamily');
  }
  const role = i18n.t(staff.length === 1 ? `roles.${staff[0].role}` : 'threads:staff');
  return i18n.t('threads:subtitle', { role, name: player.first_name });
}

/** Says who, besides `account`, will read a message. */
export function formatReaders({ participants }, account) {
  const readers = participants.filter(({ id }) => id !== account.id);
  return readers.length > 0
    ? i18n.t('threads:readers', { names: formatNames(readers) })
    : i18n.t('threads:noReaders');
}

/** Returns a message's text on one line, or the kind of its file. */
export function formatContent({ body, attachment_kind }) {
  return body?.replace(/\s+/g, ' ') ?? i18n.t(`messages:fileKinds.${attachment_kind}`);
}

/** Sums up the last message of `thread`, with its sender unless the title names them. */
export function formatLastMessage(thread, account) {
  const { sender_id, body, attachment_kind } = thread.last_message;
  if (!body && !attachment_kind) {
    return i18n.t('messages:deleted');
  }
  const text = formatContent(thread.last_message);
  const name =
    sender_id === account.id ? i18n.t('threads:you') : findParticipant(thread, sender_id)?.display_name;
  return name && name !== formatThreadTitle(thread)
    ? i18n.t('threads:preview', { name: shortenName(name), text })
    : text;
}
