import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { SearchField } from '../../components/SearchField';
import { useAccount } from '../../services/accountStore';
import { invalidateResources } from '../../services/queryClient';
import { formatAge } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { useSetupProgress } from '../setup/hooks';
import { usePlayers } from './hooks';
import { PlayerAvatar } from './PlayerAvatar';

/** The players that an admin manages: the organisation's own, not those shared with it. */
export function PlayerAdminList({ header, search, onSearch }) {
  const { t } = useTranslation('playerAdmin');
  const { org_id } = useAccount();
  const [isUnlinkedOnly, setIsUnlinkedOnly] = useState(false);
  const playersQuery = usePlayers({ search, org_id, has_family: isUnlinkedOnly ? false : undefined });
  const unlinkedCount = useSetupProgress().data?.unlinked_player_count ?? 0;

  const listHeader = (
    <>
      {header}
      <SearchField label={t('list.search')} onSearch={onSearch} />
      {(unlinkedCount > 0 || isUnlinkedOnly) && (
        <ChipGroup
          label={t('list.filter')}
          options={[
            { value: false, label: t('list.all') },
            { value: true, label: t('list.unlinked', { unlinkedCount }) },
          ]}
          value={isUnlinkedOnly}
          onChange={setIsUnlinkedOnly}
        />
      )}
    </>
  );

  return (
    <QueryList
      query={playersQuery}
      header={listHeader}
      empty={<NoPlayersState hasSearch={search !== ''} isUnlinkedOnly={isUnlinkedOnly} />}
      renderItem={({ item }) => <PlayerAdminRow player={item} />}
      onRefresh={() => invalidateResources(['players', 'setup'])}
    />
  );
}

function PlayerAdminRow({ player }) {
  const { t } = useTranslation('playerAdmin');
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<PlayerAvatar player={player} />}
      title={formatFullName(player)}
      subtitle={[formatAge(player.birth_date), player.club_coach_name].filter(Boolean).join(' · ')}
      trailing={!player.has_family && <Badge tone="warning" label={t('noFamily')} />}
      onPress={() => navigation.navigate('PlayerAdmin', { playerId: player.id })}
    />
  );
}

function NoPlayersState({ hasSearch, isUnlinkedOnly }) {
  const { t } = useTranslation('playerAdmin');
  const navigation = useNavigation();
  const { organisation } = useAccount();

  if (hasSearch) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common:search.emptyTitle')}
        message={t('common:search.emptyMessage')}
      />
    );
  }
  if (isUnlinkedOnly) {
    return <EmptyState icon={UserRoundCheck} tone="success" title={t('list.allLinkedTitle')} />;
  }
  return (
    <EmptyState
      icon={Users}
      title={organisation.type === 'club' ? t('list.emptyTitle') : t('list.sharedOnlyTitle')}
      message={organisation.type === 'club' ? t('list.emptyMessage') : t('list.sharedOnlyMessage')}
      actionLabel={t('add')}
      onAction={() => navigation.navigate('NewPlayer')}
    />
  );
}
