import { getAttachmentPermissions } from '@tamis/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { isLinkedToPlayer, useAccount } from '../../services/accountStore';
import { useCursorList } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { deleteAttachment, fetchAttachmentPage, updateAttachment } from './api';

function invalidateAttachments() {
  return invalidateResources(['attachments']);
}

/** Queries attachments page by page, with the parameters of `GET /attachments`. */
export function useAttachments(filters) {
  return useCursorList({
    queryKey: ['attachments', 'list', filters],
    fetchPage: (page) => fetchAttachmentPage({ ...filters, ...page }),
  });
}

export function useAttachmentPermissions(attachment) {
  const account = useAccount();
  const isGuardian = isLinkedToPlayer(account, attachment.player_id);
  return getAttachmentPermissions(account, attachment, isGuardian);
}

export function useUpdateAudience(attachmentId) {
  return useMutation({
    mutationFn: (audienceFields) => updateAttachment(attachmentId, audienceFields),
    onSuccess: invalidateAttachments,
  });
}

/** Returns a function that asks for confirmation, deletes `attachment`, and resolves to true on success. */
export function useDeleteAttachment(attachment) {
  const { t } = useTranslation('attachments');

  return useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message', { name: attachment.file.file_name }),
    successMessage: t('delete.success'),
    deleteRecord: () => deleteAttachment(attachment.id),
    onDeleted: invalidateAttachments,
  });
}
