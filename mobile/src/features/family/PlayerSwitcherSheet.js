import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet } from '../../components/Sheet';
import { selectPlayer } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { AudienceSwitch } from '../me/AudienceSwitch';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { useNextSession } from '../schedule/hooks';

export function PlayerSwitcherSheet({ isOpen, account, selectedPlayerId, onClose }) {
  const { t } = useTranslation('family');
  const { haptics } = useAdapters();
  const title = t('switcher.title', { count: account.players.length });

  function handleSelect(player) {
    haptics.playSelection();
    selectPlayer(player.id);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={title}>
        {account.players.map((player) => (
          <ChildRow
            key={player.id}
            player={player}
            isSelected={player.id === selectedPlayerId}
            onPress={() => handleSelect(player)}
          />
        ))}
      </ListGroup>
      <AudienceSwitch account={account} />
    </Sheet>
  );
}

function ChildRow({ player, isSelected, onPress }) {
  const { t } = useTranslation('family');
  const now = useServerNow();
  const startsAt = useNextSession(player.id, now)?.starts_at;

  return (
    <SelectionRow
      isSelected={isSelected}
      title={formatFullName(player)}
      subtitle={
        startsAt &&
        t('switcher.nextSession', { day: formatRelativeDay(startsAt, now), time: formatTime(startsAt) })
      }
      leading={<PlayerAvatar player={player} size={44} />}
      onPress={onPress}
    />
  );
}
