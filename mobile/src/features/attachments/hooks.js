import { getAttachmentPermissions } from '@tamis/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { showErrorToast, showToast } from '../../components/toast';
import { useAccount } from '../../services/accountStore';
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
  const isGuardian = account.players.some((player) => player.id === attachment.player_id);
  return getAttachmentPermissions(account, attachment, isGuardian);
}

export function useUpdateAudience(attachmentId) {
  return useMutation({
    mutationFn: (audienceFields) => updateAttachment(attachmentId, audienceFields),
    onSuccess: invalidateAttachments,
  });
}

/** Returns a function that asks for confirmation, deletes `attachment`, and resolves to whether it is gone. */
export function useDeleteAttachment(attachment) {
  const { t } = useTranslation('attachments');
  const { dialogs } = useAdapters();

  return async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: t('delete.title'),
      message: t('delete.message', { name: attachment.file.file_name }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await deleteAttachment(attachment.id);
    } catch (error) {
      // NOT_FOUND means that someone else deleted it first.
      if (error.code !== 'NOT_FOUND') {
        showErrorToast(error);
        return false;
      }
    }
    invalidateAttachments();
    showToast({ message: t('delete.success') });
    return true;
  };
}
