import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SelectSheet } from '../../components/SelectSheet';
import { useAccount } from '../../services/accountStore';
import { formatFullName } from '../../utils/names';
import { ClubFilter } from '../organisations/ClubFilter';
import { useCanFilterByClub } from '../organisations/hooks';
import { formatPlayerSubtitle } from './formatters';
import { usePlayers } from './hooks';
import { PlayerAvatar } from './PlayerAvatar';

/** A SelectSheet of the players that match `filters`. The server searches and pages them while it is open. */
export function PlayersSheet({ isOpen, filters, ...sheetProps }) {
  const { t } = useTranslation('playerPicker');
  const account = useAccount();
  const [search, setSearch] = useState('');
  const [club, setClub] = useState(null);
  const hasClubFilter = useCanFilterByClub() && !filters?.org_id && !filters?.session_id;
  const query = usePlayers({ org_id: club?.id, ...filters, search }, { enabled: isOpen });
  const emptyContent = club
    ? { title: t('players:clubs.emptyTitle'), message: t('players:clubs.emptyMessage') }
    : { title: t('emptyTitle'), message: t(hasClubFilter ? 'players:empty.sharedMessage' : 'emptyMessage') };

  return (
    <SelectSheet
      isOpen={isOpen}
      query={query}
      getLabel={formatFullName}
      getDescription={(player) => formatPlayerSubtitle(player, account)}
      renderLeading={(player) => <PlayerAvatar player={player} size={36} />}
      empty={<EmptyState icon={Users} {...emptyContent} />}
      filterControl={hasClubFilter && <ClubFilter value={club} onChange={setClub} />}
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}
