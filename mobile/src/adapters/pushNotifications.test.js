import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushNotifications } from './pushNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'fcm-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notification = { request: { content: { data: { account_id: 'first' } } } };

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await pushNotifications.getPermission()).toBe(expectedPermission);
});

it('creates the default channel on Android only', async () => {
  await pushNotifications.setChannelName('Sessions and news');

  const expectedCalls = { android: [['default', { name: 'Sessions and news', importance: 6 }]], ios: [] };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls[Platform.OS]);
});

it('hides a foreground push that the filter rejects', async () => {
  pushNotifications.setForegroundFilter((data) => data.account_id === 'second');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(notification)).toEqual({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

it('reports a rotated token', () => {
  const listener = jest.fn();
  pushNotifications.addDeviceListener(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  emitToken({ type: 'ios', data: 'apns-token' });

  expect(listener).toHaveBeenCalledWith({ token: 'apns-token', platform: 'ios' });
});

it('reports a tap', () => {
  const listener = jest.fn();
  pushNotifications.addTapListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification });

  expect(listener.mock.calls).toEqual([[{ account_id: 'first' }]]);
});

it('consumes the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  pushNotifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ account_id: 'first' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('dismisses delivered pushes even when unregistering fails', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await pushNotifications.unregisterDevice();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('fetches a token only after an unregistration has finished', async () => {
  let finishUnregistration;
  Notifications.unregisterForNotificationsAsync.mockReturnValueOnce(
    new Promise((resolve) => {
      finishUnregistration = resolve;
    }),
  );
  pushNotifications.unregisterDevice();

  const device = pushNotifications.getDevice();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  finishUnregistration();

  expect(await device).toEqual({ token: 'fcm-token', platform: 'android' });
});

it('dismisses only the selected pushes', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier: 'first', content: { data: { subject_id: 'thread' } } } },
    { request: { identifier: 'second', content: { data: null } } },
  ]);

  await pushNotifications.dismissPushes((data) => data.subject_id === 'thread');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['first']]);
});
