import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges`, then calls `onDiscard`.
 * Returns `bypassGuard(navigate)`, for leaving right after a save.
 */
export function useDiscardGuard(hasUnsavedChanges, onDiscard) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);

  function confirmDiscard() {
    return dialogs.confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return function bypassGuard(navigate) {
    isBypassedRef.current = true;
    navigate();
    isBypassedRef.current = false;
  };
}
