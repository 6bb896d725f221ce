import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet } from '../../components/Sheet';
import { selectPlayer } from '../../services/accountStore';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from '../players/PlayerAvatar';

export function PlayerSwitcherSheet({ isOpen, players, selectedPlayerId, onClose }) {
  const { t } = useTranslation('family');
  const { haptics } = useAdapters();

  function handleSelect(player) {
    haptics.playSelection();
    selectPlayer(player.id);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('switcher.title')} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={t('switcher.title')}>
        {players.map((player) => (
          <SelectionRow
            key={player.id}
            isSelected={player.id === selectedPlayerId}
            title={formatFullName(player)}
            leading={<PlayerAvatar player={player} size={44} />}
            onPress={() => handleSelect(player)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
