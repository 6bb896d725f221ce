import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryList } from '../../components/QueryList';
import { SearchField } from '../../components/SearchField';
import { useAccount } from '../../services/accountStore';
import { invalidateResources } from '../../services/queryClient';
import { ImportPlayersRow } from '../imports/ImportPlayersRow';
import { useSetupProgress } from '../setup/hooks';
import { usePlayers } from './hooks';
import { PlayerAdminRow } from './PlayerAdminRow';

const PARAMS_BY_FILTER = { all: {}, unlinked: { has_family: false }, archived: { status: 'archived' } };

/** The players that an admin manages: the organisation's own, not those shared with it. */
export function PlayerAdminList({ header, search, filter, onSearch, onFilterChange }) {
  const { t } = useTranslation('playerAdmin');
  const { org_id } = useAccount();
  const playersQuery = usePlayers({ search, org_id, ...PARAMS_BY_FILTER[filter] });
  const { data: setupProgress } = useSetupProgress();
  const unlinkedCount = setupProgress?.unlinked_player_count ?? 0;
  const archivedCount = setupProgress?.archived_player_count ?? 0;
  const filterOptions = [
    { value: 'all', label: t('list.all') },
    (unlinkedCount > 0 || filter === 'unlinked') && {
      value: 'unlinked',
      label: t('list.unlinked', { unlinkedCount }),
    },
    (archivedCount > 0 || filter === 'archived') && {
      value: 'archived',
      label: t('list.archived', { archivedCount }),
    },
  ].filter(Boolean);
  const hasNoPlayers = playersQuery.data?.length === 0 && setupProgress?.player_count === 0;

  const listHeader = (
    <>
      {header}
      {(!hasNoPlayers || search !== '') && <SearchField label={t('list.search')} onSearch={onSearch} />}
      {search === '' && <ImportPlayersRow />}
      {filterOptions.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('list.filter')}
          options={filterOptions}
          value={filter}
          onChange={onFilterChange}
        />
      )}
    </>
  );

  return (
    <QueryList
      query={playersQuery}
      header={listHeader}
      empty={<NoPlayersState hasSearch={search !== ''} filter={filter} />}
      renderItem={({ item }) => <PlayerAdminRow player={item} />}
      onRefresh={() => invalidateResources(['players', 'setup'])}
    />
  );
}

function NoPlayersState({ hasSearch, filter }) {
  const { t } = useTranslation('playerAdmin');
  const navigation = useNavigation();
  const { organisation } = useAccount();

  if (hasSearch) {
    return <NoMatchState />;
  }
  if (filter === 'archived') {
    return (
      <EmptyState icon={Archive} title={t('list.noArchivedTitle')} message={t('list.noArchivedMessage')} />
    );
  }
  if (filter === 'unlinked') {
    return <EmptyState icon={UserRoundCheck} tone="success" title={t('list.allLinkedTitle')} />;
  }
  return (
    <EmptyState
      icon={UsersRound}
      title={organisation.type === 'club' ? t('list.emptyTitle') : t('list.sharedOnlyTitle')}
      message={organisation.type === 'club' ? t('list.emptyMessage') : t('list.sharedOnlyMessage')}
      actionLabel={t('add')}
      onAction={() => navigation.navigate('NewPlayer')}
    />
  );
}
