import { i18n } from '../../i18n';
import { formatNameList } from '../../utils/names';

/** "Adam, Chloé and 4 more", in at most `maxItemCount` items. */
export function formatPlayerNames({ players }, maxItemCount) {
  if (players.length === 0) {
    return i18n.t('today:noPlayers');
  }
  const firstNames = players.map((player) => player.first_name);
  return formatNameList(firstNames, maxItemCount);
}
