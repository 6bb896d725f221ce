import { useTranslation } from 'react-i18next';
import { useAdapters } from '../adapters/AdaptersContext';
import { ignoreNotFoundError } from '../services/ApiError';
import { reportOutcome } from './toast';

/** Returns a function that asks for confirmation, calls `deleteRecord`, and resolves to true on success. */
export function useConfirmedDeletion({ title, message, successMessage, deleteRecord, onDeleted }) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();

  return async function confirmDeletion() {
    if (!(await dialogs.confirm({ title, message, confirmLabel: t('delete'), isDestructive: true }))) {
      return false;
    }
    const isDeleted = await reportOutcome(deleteRecord().catch(ignoreNotFoundError), successMessage);
    if (isDeleted) onDeleted?.();
    return isDeleted;
  };
}
