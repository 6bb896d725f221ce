import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { useCursorList } from '../../services/pagination';
import { invalidateResources, queryClient } from '../../services/queryClient';
import { useDetailQuery } from '../../services/useDetailQuery';
import { deletePost, fetchFrameTimes, fetchPost, fetchPostPage, updateCaption } from './api';

const PAGE_SIZE = 12;

/** Queries posts page by page, newest first. `filters` has `player_id`, `group_id` or `is_own`, and `kind?`. */
export function usePosts(filters) {
  return useCursorList({
    queryKey: ['posts', 'list', filters],
    fetchPage: (page) => fetchPostPage({ ...filters, ...page, limit: PAGE_SIZE }),
  });
}

export function usePost(postId) {
  return useDetailQuery('posts', postId, { queryFn: () => fetchPost(postId) });
}

/** Queries a video's presentation times in ms. They never change, and can be too large for the stored cache. */
export function useFrameTimes(postId) {
  return useQuery({
    queryKey: ['frame-times', postId],
    queryFn: () => fetchFrameTimes(postId),
    staleTime: 'static',
    meta: MEMORY_ONLY_QUERY_META,
  });
}

function invalidatePosts() {
  invalidateResources(['posts']);
}

// A list that is not on screen is not refetched, and would still show the post offline.
function removeFromCachedLists(postId) {
  queryClient.setQueriesData({ queryKey: ['posts', 'list'] }, (queryData) => {
    const pages = queryData?.pages.map((page) => ({
      ...page,
      data: page.data.filter(({ id }) => id !== postId),
    }));
    return queryData && { ...queryData, pages };
  });
}

export function useUpdateCaption(postId) {
  return useMutation({ mutationFn: (caption) => updateCaption(postId, caption), onSuccess: invalidatePosts });
}

export function useDeletePost(post, onDeleted) {
  const { t } = useTranslation('media');

  function handleDeleted() {
    removeFromCachedLists(post.id);
    invalidatePosts();
    onDeleted?.();
  }

  return useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message'),
    successMessage: t('delete.success'),
    deleteRecord: () => deletePost(post.id),
    onDeleted: handleDeleted,
  });
}
