import { useNavigation } from '@react-navigation/native';
import { QueryList } from '../../components/QueryList';
import { usePendingUploads } from '../files/hooks';
import { usePosts } from './hooks';
import { PendingPostCard } from './PendingPostCard';
import { stopPlayback } from './playback';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { POST_UPLOAD_TYPE } from './uploadHandler';

function isUpload(item) {
  return item.type === POST_UPLOAD_TYPE;
}

function getItemType(item) {
  return isUpload(item) ? 'upload' : item.kind;
}

function stopHiddenItems({ changed }) {
  changed.filter(({ isViewable }) => !isViewable).forEach(({ item }) => stopPlayback(item?.id));
}

/** Lists the unsent posts that match `filters`, newest first, without those that `posts` already holds. */
function useUnsentPosts({ is_own, ...fieldFilters }, posts) {
  const postedFileKeys = posts.map((post) => post.file_key);
  return usePendingUploads(POST_UPLOAD_TYPE)
    .filter(({ payload }) =>
      Object.entries(fieldFilters).every(([name, value]) => !value || payload.fields[name] === value),
    )
    .filter(({ transfers }) => !postedFileKeys.includes(transfers.file?.file_key))
    .reverse();
}

/** The posts that match the `filters` of `usePosts`, under those that are still being sent. */
export function PostList({ filters, ...listProps }) {
  const navigation = useNavigation();
  const postsQuery = usePosts(filters);
  const posts = postsQuery.data ?? [];
  const uploads = useUnsentPosts(filters, posts);

  function renderItem({ item }) {
    if (isUpload(item)) {
      return <PendingPostCard upload={item} />;
    }
    return (
      <PostCard
        post={item}
        isPlayerShown={filters.is_own}
        onOpen={() => navigation.navigate('Post', { postId: item.id })}
      />
    );
  }

  return (
    <QueryList
      query={postsQuery}
      items={[...uploads, ...posts]}
      isGrouped={false}
      getItemType={getItemType}
      renderItem={renderItem}
      skeleton={<PostSkeleton />}
      onViewableItemsChanged={stopHiddenItems}
      {...listProps}
    />
  );
}
