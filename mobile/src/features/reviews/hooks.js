import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../services/accountStore';
import { fetchAllPages, keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { useDetailQuery } from '../../services/useDetailQuery';
import { fetchReview, fetchReviewPage, fetchWorklistCounts, fetchWorklistPage } from './api';

export function invalidateReviews() {
  return invalidateResources(['reviews', 'review-worklist']);
}

/** Queries a player's published reviews, the latest quarter first. */
export function useReviews(playerId) {
  return useQuery({
    queryKey: ['reviews', 'list', playerId],
    queryFn: () => fetchAllPages((page) => fetchReviewPage({ player_id: playerId, ...page })),
  });
}

export function findOwnReview(account, reviews, quarter) {
  return reviews?.find((review) => review.quarter === quarter && review.org_id === account.org_id);
}

/**
 * Returns `reviewsQuery` and the `review` that the account's organisation published for `quarter`, if any.
 * It `isLocked` if someone else is its author.
 */
export function useOwnReview(playerId, quarter) {
  const account = useAccount();
  const reviewsQuery = useReviews(playerId);
  const review = findOwnReview(account, reviewsQuery.data, quarter);
  return { reviewsQuery, review, isLocked: Boolean(review) && review.author_id !== account.id };
}

export function useReview(reviewId) {
  return useDetailQuery('reviews', reviewId, { queryFn: () => fetchReview(reviewId) });
}

// Each autosave invalidates the worklist. While the editor covers it, it waits instead of refetching.
function useWorklistOptions() {
  return { subscribed: useIsFocused(), placeholderData: keepPreviousDataWhileOnline };
}

/** `filters` are the parameters of `GET /reviews/worklist`. */
export function useWorklist(filters) {
  return useCursorList({
    queryKey: ['review-worklist', 'list', filters],
    fetchPage: (page) => fetchWorklistPage({ ...filters, ...page }),
    ...useWorklistOptions(),
  });
}

export function useWorklistCounts(filters) {
  return useQuery({
    queryKey: ['review-worklist', 'counts', filters],
    queryFn: () => fetchWorklistCounts(filters),
    ...useWorklistOptions(),
  });
}
