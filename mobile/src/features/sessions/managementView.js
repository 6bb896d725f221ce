import { create } from 'zustand';

/** What SessionManagement lists: `view` is `series` or `dates`, the latter from `fromDate` or else today. */
export const useManagementViewStore = create(() => ({ view: 'series', fromDate: null }));

export function selectManagementView(view) {
  useManagementViewStore.setState({ view });
}

export function showSessionsFrom(fromDate) {
  useManagementViewStore.setState({ view: 'dates', fromDate });
}

export function resetManagementView() {
  useManagementViewStore.setState(useManagementViewStore.getInitialState());
}
