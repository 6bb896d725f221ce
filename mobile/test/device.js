import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const networkListeners = new Set();
let networkState;

beforeEach(() => {
  networkState = { isConnected: true, isInternetReachable: true };
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });
});

/** Takes effect at once, or at launch when called before `renderApp`. */
export function setNetworkState(state) {
  networkState = state;
  act(() => networkListeners.forEach((listener) => listener(state)));
}

export function setOnline(isOnline) {
  setNetworkState({ isConnected: isOnline, isInternetReachable: isOnline });
}

/** `appState` is `active` or `background`. */
export function setAppState(appState) {
  const subscriptions = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  act(() => subscriptions.forEach(([, listener]) => listener(appState)));
}
