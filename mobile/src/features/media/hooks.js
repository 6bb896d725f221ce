import { useQuery } from '@tanstack/react-query';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { useCursorList } from '../../services/pagination';
import { useDetailQuery } from '../../services/useDetailQuery';
import { fetchFrameTimes, fetchPost, fetchPostPage } from './api';

const PAGE_SIZE = 12;

/** Queries posts page by page, newest first. `filters` has `player_id`, `group_id` or `is_own`, and `kind?`. */
export function usePosts(filters, options) {
  return useCursorList({
    queryKey: ['posts', 'list', filters],
    fetchPage: (page) => fetchPostPage({ ...filters, ...page, limit: PAGE_SIZE }),
    ...options,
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
