import { create } from 'zustand';

/** `bottomOffset` is the height of the focused screen's tab bar and footer. */
export const useToastStore = create(() => ({ toast: null, bottomOffset: 0 }));

/** Confirms an action for a few seconds, replacing the visible toast. */
export function showToast({ message, actionLabel, onAction }) {
  useToastStore.setState({ toast: { message, actionLabel, onAction } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function setToastBottomOffset(bottomOffset) {
  useToastStore.setState({ bottomOffset });
}
