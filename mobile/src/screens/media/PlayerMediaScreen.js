import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { PlayerFeed } from '../../features/media/PlayerFeed';
import { PostSkeleton } from '../../features/media/PostSkeleton';
import { useKnownPlayer } from '../../features/players/hooks';
import { useCanPost } from '../../features/posting/hooks';
import { PostingBar } from '../../features/posting/PostingBar';
import { formatFullName } from '../../utils/names';

/** A player's feed or, with `group` (`{ id, name }`), the posts of one of the player's groups. */
export function PlayerMediaScreen({ route }) {
  const { t } = useTranslation('media');
  const { playerId, group, lastPostTime } = route.params;
  const { player, playerQuery } = useKnownPlayer(playerId);
  const canPost = useCanPost(player);

  if (!player) {
    return (
      <Screen isScrollable title={t('title')}>
        <QueryFallback query={playerQuery} skeleton={<PostSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={!player.has_full_record}
      title={t('title')}
      subtitle={group?.name ?? formatFullName(player)}
      footer={canPost && <PostingBar player={player} group={group} />}
    >
      {player.has_full_record ? (
        // After a post, the feed starts again from the top and without a filter, where that post is.
        <PlayerFeed key={lastPostTime} player={player} groupId={group?.id} />
      ) : (
        <EmptyState
          icon={Lock}
          title={t('restricted.title')}
          message={t('restricted.message', { name: player.first_name })}
        />
      )}
    </Screen>
  );
}
