import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { invalidateResources, queryClient } from '../../services/queryClient';
import { deletePost, updateCaption } from './api';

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
