import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SelectSheet } from '../../components/SelectSheet';
import { formatAge } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { usePlayers } from './hooks';
import { PlayerAvatar } from './PlayerAvatar';

/** A SelectSheet of the players that match `filters`. The server searches and pages them while it is open. */
export function PlayersSheet({ isOpen, filters, ...sheetProps }) {
  const { t } = useTranslation('playerPicker');
  const [search, setSearch] = useState('');
  const query = usePlayers({ ...filters, search }, { enabled: isOpen });

  return (
    <SelectSheet
      isOpen={isOpen}
      query={query}
      getLabel={formatFullName}
      getDescription={(player) => player.birth_date && formatAge(player.birth_date)}
      renderLeading={(player) => <PlayerAvatar player={player} size={36} />}
      empty={<EmptyState icon={Users} title={t('emptyTitle')} message={t('emptyMessage')} />}
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}
