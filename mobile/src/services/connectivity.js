import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { ignoreError } from './async';

const useConnectivityStore = create(() => ({
  isConnected: true,
  isServerReachable: true,
  isServerResponsive: true,
}));

const resumeListeners = new Set();

function notifyResumeListeners() {
  resumeListeners.forEach((listener) => listener());
}

/** Calls `listener` on reconnection, on return to the foreground and on Retry. Returns its remover. */
export function addResumeListener(listener) {
  resumeListeners.add(listener);
  return () => resumeListeners.delete(listener);
}

/** Runs the async `task` now and on every resume, which is its retry. Returns a stop function. */
export function runNowAndOnResume(task) {
  const runTask = () => task().catch(ignoreError);
  runTask();
  return addResumeListener(runTask);
}

// NetInfo reports null while a value is unknown.
function handleNetworkChange(networkState) {
  const isConnected = networkState.isConnected !== false;
  const isServerReachable = isConnected && networkState.isInternetReachable !== false;
  const hasReconnected = isServerReachable && !onlineManager.isOnline();
  useConnectivityStore.setState({ isConnected, isServerReachable });
  onlineManager.setOnline(isServerReachable);
  if (hasReconnected) {
    setServerResponsive(true);
    notifyResumeListeners();
  }
}

function handleAppStateChange(appState) {
  focusManager.setFocused(appState === 'active');
  if (appState === 'active') {
    retryConnection();
  }
}

/** Follows the network and the app's foreground state. Returns a stop function. */
export function startConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

/** Checks the network again (iOS reports no change to a background app) and resumes waiting tasks. */
export function retryConnection() {
  NetInfo.refresh();
  notifyResumeListeners();
}

export function setServerResponsive(isServerResponsive) {
  useConnectivityStore.setState({ isServerResponsive });
}

/** Returns `offline` (no network), `degraded` (the server is slow, failing or unreachable) or `online`. */
export function useConnectionStatus() {
  return useConnectivityStore(({ isConnected, isServerReachable, isServerResponsive }) => {
    if (!isConnected) {
      return 'offline';
    }
    return isServerReachable && isServerResponsive ? 'online' : 'degraded';
  });
}
