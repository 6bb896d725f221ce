import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { CommentComposer } from '../../features/comments/CommentComposer';
import { CommentList } from '../../features/comments/CommentList';
import { usePost } from '../../features/media/hooks';
import { PostCard } from '../../features/media/PostCard';
import { PostSkeleton } from '../../features/media/PostSkeleton';
import { selectPlayer, useAudience } from '../../services/accountStore';
import { invalidateResources } from '../../services/queryClient';
import { formatFullName } from '../../utils/names';
import { goBackIfFocused } from '../../utils/navigation';

/** A post and its comments. With `isScrolledToEnd`, it opens on the latest comment. */
export function PostScreen({ navigation, route }) {
  const { t } = useTranslation('media');
  const { postId, isScrolledToEnd = false } = route.params;
  const isFamily = useAudience() === 'family';
  const postQuery = usePost(postId);
  const post = postQuery.data;
  const scrollViewRef = useRef(null);
  const isPinnedToEndRef = useRef(isScrolledToEnd);

  function setIsPinnedToEnd(isPinned) {
    isPinnedToEndRef.current = isPinned;
  }

  function handleContentSizeChange() {
    if (isPinnedToEndRef.current) scrollViewRef.current?.scrollToEnd();
  }

  function openFeed() {
    if (isFamily) {
      selectPlayer(post.player_id);
      navigation.popTo('FamilyTabs', { screen: 'Media' });
    } else {
      navigation.popTo('PlayerMedia', { playerId: post.player_id });
    }
  }

  if (!post) {
    return (
      <Screen isScrollable title={t('title')}>
        <QueryFallback
          query={postQuery}
          unavailableProps={{ icon: ImageOff, title: t('removedTitle') }}
          skeleton={<PostSkeleton cardCount={1} />}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={t(`kinds.${post.kind}`)}
      subtitle={formatFullName(post.player)}
      actions={<IconButton icon={Clapperboard} label={t('openFeed')} onPress={openFeed} />}
      footer={<CommentComposer post={post} onSent={() => setIsPinnedToEnd(true)} />}
      scrollViewProps={{
        ref: scrollViewRef,
        onContentSizeChange: handleContentSizeChange,
        onTouchStart: () => setIsPinnedToEnd(false),
      }}
      onRefresh={() => invalidateResources(['comments', 'posts'])}
    >
      <PostCard post={post} onDeleted={() => goBackIfFocused(navigation)} />
      <CommentList postId={postId} />
    </Screen>
  );
}
