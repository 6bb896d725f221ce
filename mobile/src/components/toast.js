import { create } from 'zustand';
import { getErrorMessage } from '../utils/errors';

/** `tabBarHeight` and `footerHeight` are those of the focused screen. */
export const useToastStore = create(() => ({ toast: null, tabBarHeight: 0, footerHeight: 0 }));

/** Confirms an action for a few seconds, replacing the visible toast. */
export function showToast({ message, actionLabel, onAction }) {
  useToastStore.setState({ toast: { message, actionLabel, onAction } });
}

export function showErrorToast(error) {
  showToast({ message: getErrorMessage(error) });
}

/** Shows `successMessage` when `requestPromise` resolves, or else its error. Resolves to true on success. */
export async function reportOutcome(requestPromise, successMessage) {
  try {
    await requestPromise;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  showToast({ message: successMessage });
  return true;
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function setToastOffsets({ tabBarHeight = 0, footerHeight }) {
  useToastStore.setState({ tabBarHeight, footerHeight });
}
