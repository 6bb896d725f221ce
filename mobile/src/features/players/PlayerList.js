import { useNavigation } from '@react-navigation/native';
import { ADMIN_ROLES, COACHING_ROLES } from '@tamis/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryList } from '../../components/QueryList';
import { SearchField } from '../../components/SearchField';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { formatFullName } from '../../utils/names';
import { ClubFilter } from '../organisations/ClubFilter';
import { useCanFilterByClub } from '../organisations/hooks';
import { RankingBadge } from '../rankings/RankingBadge';
import { formatPlayerSubtitle } from './formatters';
import { PlayerAvatar } from './PlayerAvatar';
import { PlayerFilterSheet } from './PlayerFilterSheet';
import { usePlayerSearch } from './usePlayerSearch';

function getEmptyMessageKey({ role, organisation }) {
  if (role === 'specialist') {
    return 'empty.specialistMessage';
  }
  if (organisation.type !== 'club') {
    return 'empty.sharedMessage';
  }
  return role === 'admin' ? 'empty.adminMessage' : 'empty.coachMessage';
}

function createClubFilter(club) {
  return { id: club.id, params: { org_id: club.id }, club };
}

/**
 * The staff's players, with search and filter. It fills a Screen, and calls `onSelect(player)`. `header`
 * leads the unfiltered list.
 */
export function PlayerList({ header, onSelect }) {
  const { t } = useTranslation('players');
  const navigation = useNavigation();
  const account = useAccount();
  const canFilterByClub = useCanFilterByClub();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(null);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const playersQuery = usePlayerSearch(search, filter);
  const clearFilter = () => setFilter(null);

  function getEmptyContent() {
    if (filter?.club) {
      return { icon: UsersRound, title: t('clubs.emptyTitle'), message: t('clubs.emptyMessage') };
    }
    const message = t(filter ? 'empty.filterMessage' : getEmptyMessageKey(account));
    return { icon: UsersRound, title: t('empty.title'), message };
  }

  function getEmptyAction() {
    if (filter) {
      return { actionLabel: t('filter.remove'), onAction: clearFilter };
    }
    if (!search && ADMIN_ROLES.includes(account.role) && account.organisation.type === 'club') {
      return { actionLabel: t('empty.adminAction'), onAction: () => navigation.navigate('PlayerImport') };
    }
    return {};
  }

  const filterButton = COACHING_ROLES.includes(account.role) && (
    <IconButton
      icon={SlidersHorizontal}
      variant="plain"
      label={t('filter.title')}
      onPress={() => setIsFilterSheetOpen(true)}
    />
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('search')} accessory={filterButton} onSearch={setSearch} />
        {canFilterByClub && (
          <ClubFilter
            value={filter?.club ?? null}
            onChange={(club) => setFilter(club && createClubFilter(club))}
          />
        )}
        {filter && !filter.club && (
          <FilterChips
            filters={[{ label: `${filter.label} · ${filter.description}`, onRemove: clearFilter }]}
          />
        )}
      </View>
      <QueryList
        // New criteria start at the top of the list.
        key={`${search}/${filter?.id}`}
        query={playersQuery}
        header={search || filter || playersQuery.data?.length === 0 ? undefined : header}
        empty={
          search ? (
            <NoMatchState {...getEmptyAction()} />
          ) : (
            <EmptyState {...getEmptyContent()} {...getEmptyAction()} />
          )
        }
        renderItem={({ item: player }) => (
          <ListRow
            leading={<PlayerAvatar player={player} />}
            title={formatFullName(player)}
            subtitle={formatPlayerSubtitle(player, account)}
            figure={player.ranking && <RankingBadge ranking={player.ranking} />}
            onPress={() => onSelect(player)}
          />
        )}
      />
      {isFilterSheetOpen && (
        <PlayerFilterSheet value={filter} onChange={setFilter} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
