import { act } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createFakeRealtime } from '../../dev/fakeRealtime';
import { createFakeFileAdapters } from './fileAdapters';

function createFakeSecureStore() {
  const valuesByKey = new Map();
  return {
    readJson: async (key) => valuesByKey.get(key) ?? null,
    writeJson: async (key, value) => valuesByKey.set(key, value),
    removeItem: async (key) => valuesByKey.delete(key),
  };
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function createFakePushNotifications(pushPermission, launchPushData) {
  const tapListeners = new Set();
  const deviceListeners = new Set();
  return {
    setChannelName: jest.fn(),
    setForegroundFilter: jest.fn(),
    getPermission: jest.fn(async () => pushPermission),
    requestPermission: jest.fn(async () => (pushPermission === 'denied' ? 'denied' : 'granted')),
    openSettings: jest.fn(),
    getDevice: async () => ({ token: 'device-token', platform: 'ios' }),
    dismissPushes: jest.fn(async () => {}),
    unregisterDevice: jest.fn(),
    addDeviceListener: (listener) => addListener(deviceListeners, listener),
    addTapListener(listener) {
      if (launchPushData) {
        listener(launchPushData);
      }
      return addListener(tapListeners, listener);
    },

    tapPush: (data) => act(() => tapListeners.forEach((listener) => listener(data))),
    rotateToken: (token) => deviceListeners.forEach((listener) => listener({ token, platform: 'ios' })),
  };
}

/** Pick a value with `fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-03-24T17:00')`. */
function FakeDateTimePicker({ onConfirm }) {
  return <TextInput testID="date-time-picker" onChangeText={(text) => onConfirm(new Date(text))} />;
}

/** `dialogs.confirm` resolves to true unless the test mocks another answer. */
export function createTestAdapters({ pushPermission = 'granted', launchPushData } = {}) {
  return {
    DateTimePicker: FakeDateTimePicker,
    dialogs: { confirm: jest.fn(async () => true) },
    ...createFakeFileAdapters(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    pushNotifications: createFakePushNotifications(pushPermission, launchPushData),
    realtime: createFakeRealtime(),
    screenCapture: { setCapturePrevented: jest.fn() },
    secureStore: createFakeSecureStore(),
  };
}
