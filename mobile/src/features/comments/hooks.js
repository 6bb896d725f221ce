import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { useCursorList } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { createComment, deleteComment, fetchCommentPage, updateComment } from './api';

// Posts carry their comment_count.
function invalidateComments() {
  invalidateResources(['comments', 'posts']);
}

/** Queries a post's comments page by page, newest first. */
export function useComments(postId) {
  return useCursorList({
    queryKey: ['comments', 'list', postId],
    fetchPage: (page) => fetchCommentPage(postId, page),
  });
}

export function useCreateComment(postId) {
  return useMutation({ mutationFn: (body) => createComment(postId, body), onSuccess: invalidateComments });
}

export function useUpdateComment(commentId) {
  return useMutation({ mutationFn: (body) => updateComment(commentId, body), onSuccess: invalidateComments });
}

export function useDeleteComment(comment) {
  const { t } = useTranslation('comments');

  return useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message'),
    successMessage: t('delete.success'),
    deleteRecord: () => deleteComment(comment.id),
    onDeleted: invalidateComments,
  });
}
