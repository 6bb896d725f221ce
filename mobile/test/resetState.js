import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { hideToast } from '../src/components/toast';
import { setLanguage } from '../src/i18n';
import { setAuthFailureHandler } from '../src/services/apiClient';
import { unloadQueue } from '../src/services/offlineQueue';
import { queryClient } from '../src/services/queryClient';
import { restoreClockOffset } from '../src/services/serverClock';
import { unloadUploads } from '../src/services/uploadQueue';
import { resetStores } from './mocks/zustand';

const REGULAR_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// In fake time. Longer than the app's debounce, autosave and refetch delays.
configure({ asyncUtilTimeout: 5_000 });

// A failed query shows its error at once.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaultOptions, queries: { ...defaultOptions.queries, retry: false } });

/** Discards what the app holds in memory, as when its process ends. Storage is kept. */
export async function resetMemoryState() {
  resetStores();
  setAuthFailureHandler(null);
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  hideToast();
  await Promise.all([unloadQueue(), unloadUploads(), setLanguage('en')]);
}

beforeEach(async () => {
  // Queries and services update state in the background, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: REGULAR_WINDOW });
  await resetMemoryState();
  await AsyncStorage.clear();
  await restoreClockOffset();
});
