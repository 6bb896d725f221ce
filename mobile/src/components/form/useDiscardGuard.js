import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { i18n } from '../../i18n';

const discardHandlers = new Set();

function confirmDiscard(dialogs) {
  return dialogs.confirm({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    isDestructive: true,
  });
}

/** A navigator that unmounts asks none of its screens, so whatever replaces one must check this first. */
export function hasActiveDiscardGuard() {
  return discardHandlers.size > 0;
}

/** Resolves to true once the user has discarded the changes of every screen. */
export async function confirmNavigatorChange(dialogs) {
  const isConfirmed = await confirmDiscard(dialogs);
  if (isConfirmed) discardHandlers.forEach((handleDiscard) => handleDiscard());
  return isConfirmed;
}

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges`, then calls `onDiscard`.
 * `isDraftStored` means that the changes outlive the screen, so `confirmNavigatorChange` ignores them.
 * Returns `bypassGuard(navigate)`, for leaving right after a save.
 */
export function useDiscardGuard(hasUnsavedChanges, onDiscard, { isDraftStored = false } = {}) {
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);
  const discardChanges = useEffectEvent(() => onDiscard?.());

  useEffect(() => {
    if (!hasUnsavedChanges || isDraftStored) return undefined;
    const handleDiscard = () => discardChanges();
    discardHandlers.add(handleDiscard);
    return () => void discardHandlers.delete(handleDiscard);
  }, [hasUnsavedChanges, isDraftStored]);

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
