import { listPlayersWithoutConsent } from '@tamis/domain';
import { i18n } from '../../i18n';
import { formatFullName, formatNameList } from '../../utils/names';

/** Names every player of `session` who must not appear in a picture for its families. Empty if all may. */
export function formatMissingConsent(session) {
  const players = listPlayersWithoutConsent(session.players);
  const lines = ['refused', 'unanswered'].flatMap((answer) => {
    const names = players.filter((player) => player.media_consent === answer).map(formatFullName);
    return names.length > 0
      ? i18n.t(`attachments:consent.${answer}`, { names: formatNameList(names, Infinity) })
      : [];
  });
  return lines.join('\n');
}

/**
 * Asks for confirmation if a picture goes to families and a consent is missing. Resolves to whether to send.
 */
export async function confirmConsent(dialogs, { session, audience, hasPicture }) {
  const message = formatMissingConsent(session);
  if (!hasPicture || audience !== 'families' || !message) {
    return true;
  }
  const count = listPlayersWithoutConsent(session.players).length;
  return dialogs.confirm({
    title: i18n.t('attachments:consent.title', { count }),
    message,
    confirmLabel: i18n.t('attachments:consent.confirm'),
  });
}
