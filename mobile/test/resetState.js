import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { hideToast } from '../src/components/toast';
import { useOpenedNotificationStore } from '../src/features/notifications/openNotification';
import { setLanguage } from '../src/i18n';
import { useAccountStore } from '../src/services/accountStore';
import { setAuthFailureHandler } from '../src/services/apiClient';
import { setServerResponsive } from '../src/services/connectivity';
import { unloadQueue } from '../src/services/offlineQueue';
import { queryClient } from '../src/services/queryClient';
import { restoreClockOffset } from '../src/services/serverClock';
import { unloadUploads } from '../src/services/uploadQueue';

// In fake time. Longer than the app's debounce, autosave and refetch delays.
configure({ asyncUtilTimeout: 5_000 });

// A failed query shows its error at once.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaultOptions, queries: { ...defaultOptions.queries, retry: false } });

/** Discards what the app holds in memory, as when its process ends. Storage is kept. */
export async function resetMemoryState() {
  useAccountStore.setState(useAccountStore.getInitialState());
  useOpenedNotificationStore.setState({ notification: null });
  setAuthFailureHandler(null);
  setServerResponsive(true);
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  hideToast();
  await Promise.all([unloadQueue(), unloadUploads(), setLanguage('en')]);
}

beforeEach(async () => {
  // Queries and services update state in the background, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await resetMemoryState();
  await AsyncStorage.clear();
  await restoreClockOffset();
});
