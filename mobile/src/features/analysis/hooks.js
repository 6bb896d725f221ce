import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '../../services/pagination';
import { invalidateResources, queryClient } from '../../services/queryClient';
import { fetchAnnotationPage } from './api';

function getQueryKey(postId) {
  return ['annotations', 'list', postId];
}

/** Queries every annotation of a video, in frame order. */
export function useAnnotations(postId) {
  return useQuery({
    queryKey: getQueryKey(postId),
    queryFn: () => fetchAllPages((page) => fetchAnnotationPage(postId, page)),
  });
}

function replaceCachedAnnotation({ id, media_id }, replacements) {
  queryClient.setQueryData(getQueryKey(media_id), (annotations) =>
    annotations
      ?.filter((annotation) => annotation.id !== id)
      .concat(replacements)
      .sort((first, second) => first.frame_ms - second.frame_ms),
  );
  invalidateResources(['annotations', 'posts']);
}

export function cacheAnnotation(annotation) {
  replaceCachedAnnotation(annotation, [annotation]);
}

export function evictAnnotation(annotation) {
  replaceCachedAnnotation(annotation, []);
}
