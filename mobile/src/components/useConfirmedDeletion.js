import { useTranslation } from 'react-i18next';
import { useAdapters } from '../adapters/AdaptersContext';
import { showErrorToast, showToast } from './toast';

/** Returns a function that asks for confirmation, calls `deleteRecord`, and resolves to true on success. */
export function useConfirmedDeletion({ title, message, successMessage, deleteRecord, onDeleted }) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();

  return async function confirmDeletion() {
    if (!(await dialogs.confirm({ title, message, confirmLabel: t('delete'), isDestructive: true }))) {
      return false;
    }
    try {
      await deleteRecord();
    } catch (error) {
      // NOT_FOUND means that someone else deleted it first.
      if (error.code !== 'NOT_FOUND') {
        showErrorToast(error);
        return false;
      }
    }
    onDeleted?.();
    showToast({ message: successMessage });
    return true;
  };
}
