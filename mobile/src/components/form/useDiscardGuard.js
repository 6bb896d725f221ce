import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { i18n } from '../../i18n';

let activeGuardCount = 0;

/** A navigator that unmounts asks none of its screens, so whatever replaces one must check this first. */
export function hasActiveDiscardGuard() {
  return activeGuardCount > 0;
}

export function confirmDiscard(dialogs) {
  return dialogs.confirm({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    isDestructive: true,
  });
}

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges`, then calls `onDiscard`.
 * Returns `bypassGuard(navigate)`, for leaving right after a save.
 */
export function useDiscardGuard(hasUnsavedChanges, onDiscard) {
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    activeGuardCount += 1;
    return () => {
      activeGuardCount -= 1;
    };
  }, [hasUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard(dialogs)) {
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
