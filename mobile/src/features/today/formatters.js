import { i18n } from '../../i18n';
import { formatNameList } from '../../utils/names';

const MAX_LONG_ITEM_COUNT = 4;
const MAX_SHORT_NAME_COUNT = 2;

/** "Adam, Chloé, Hugo and 3 more" */
export function formatPlayerNames(players) {
  const firstNames = players.map((player) => player.first_name);
  return formatNameList(firstNames, MAX_LONG_ITEM_COUNT) || i18n.t('today:noPlayers');
}

/** "Adam, Chloé +4" */
export function formatShortPlayerNames(players) {
  if (players.length <= MAX_SHORT_NAME_COUNT) {
    return formatPlayerNames(players);
  }
  const firstNames = players.slice(0, MAX_SHORT_NAME_COUNT).map((player) => player.first_name);
  return `${firstNames.join(', ')}\u00a0+${players.length - firstNames.length}`;
}
