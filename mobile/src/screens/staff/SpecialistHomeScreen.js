import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { CompactQueryFallback } from '../../components/CompactQueryFallback';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { CurrentAnnouncements } from '../../features/announcements/CurrentAnnouncements';
import { useGroups } from '../../features/groups/hooks';
import { AccountButton } from '../../features/me/AccountButton';
import { BellButton } from '../../features/notifications/BellButton';
import { NextSessionCard } from '../../features/schedule/NextSessionCard';
import { formatSessionTitle } from '../../features/sessions/formatters';
import { FollowedPlayerCard } from '../../features/specialist/FollowedPlayerCard';
import { findNextAttendance, listFollowedPlayers } from '../../features/specialist/followedPlayers';
import { useUpcomingSessions } from '../../features/specialist/hooks';
import { useAccount } from '../../services/accountStore';
import { invalidateResources } from '../../services/queryClient';
import { useServerNow } from '../../services/serverClock';

export function SpecialistHomeScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const now = useServerNow();
  const groupsQuery = useGroups({ member_id: useAccount().id });
  const { query: sessionsQuery, sessions } = useUpcomingSessions(now);
  const players = listFollowedPlayers(groupsQuery.data ?? [], sessions);
  const next = findNextAttendance(sessions ?? [], players);
  const openPlayer = (player) => navigation.navigate('Player', { playerId: player.id });

  const actions = (
    <>
      <BellButton />
      <AccountButton />
    </>
  );
  const hero = next && (
    <NextSessionCard
      session={next.session}
      playerId={next.player.id}
      title={`${next.player.first_name} · ${formatSessionTitle(next.session)}`}
      now={now}
      onPress={() => openPlayer(next.player)}
    />
  );
  const header = (
    <>
      {players.length > 0 && !sessions ? <CompactQueryFallback query={sessionsQuery} /> : hero}
      <CurrentAnnouncements now={now} />
    </>
  );

  return (
    <Screen title={t('tabs:home')} actions={actions}>
      <QueryList
        query={groupsQuery}
        items={players}
        isGrouped={false}
        header={header}
        skeleton={<Skeleton hasHero />}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('players:empty.title')}
            message={t('players:empty.specialistMessage')}
          />
        }
        getSectionTitle={() => t('home.players')}
        renderItem={({ item: player }) => (
          <FollowedPlayerCard player={player} onPress={() => openPlayer(player)} />
        )}
        onRefresh={() => invalidateResources(['announcements', 'groups', 'sessions'])}
      />
    </Screen>
  );
}
