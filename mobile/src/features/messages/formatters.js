import { isPictureKind } from '@tamis/domain';
import { i18n } from '../../i18n';
import { formatRelativeDay, formatTime } from '../../utils/dates';

export function formatSenderName({ sender_name }, isOwn) {
  return isOwn ? i18n.t('threads:you') : (sender_name ?? i18n.t('messages:erasedAccount'));
}

/** "Yesterday, 9:30" */
export function formatSendingTime({ sent_at }) {
  return `${formatRelativeDay(sent_at)}, ${formatTime(sent_at)}`;
}

/** A picture is titled by its kind, because a `file_name` such as IMG_0042.jpg is not descriptive. */
export function formatFileTitle({ kind, file_name }) {
  return isPictureKind(kind) ? i18n.t(`messages:fileKinds.${kind}`) : file_name;
}
