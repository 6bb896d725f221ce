import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** The server addresses every Android push to this channel. */
const ANDROID_CHANNEL_ID = 'default';

let lastUnregistration = Promise.resolve();

// Android 13 reports `denied` before its first prompt, and `granted: true` with notifications switched off.
function getPermissionStatus({ status, granted, canAskAgain }) {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function createDevice(devicePushToken) {
  return { token: devicePushToken.data, platform: devicePushToken.type };
}

function getPushData(notification) {
  return notification.request.content.data ?? {};
}

export const pushNotifications = {
  /** Creates or renames the Android channel, which must exist before the permission prompt. */
  async setChannelName(name) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  /** `shouldShow(data)` decides whether a push that arrives in the foreground is presented. */
  setForegroundFilter(shouldShow) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = shouldShow(getPushData(notification));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },

  /** Resolves to `granted`, `undetermined` (the app may prompt) or `denied` (only Settings can allow). */
  async getPermission() {
    return getPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    return getPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  openSettings() {
    return Linking.openSettings();
  },

  /** Resolves to `{ token, platform }`, with the APNs or FCM token. */
  async getDevice() {
    // An unregistration in progress would delete the token that this call returns.
    await lastUnregistration;
    return createDevice(await Notifications.getDevicePushTokenAsync());
  },

  /** Calls `listener({ token, platform })` when the token rotates, and after each `getDevice()`. */
  addDeviceListener(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(createDevice(token)));
    return () => subscription.remove();
  },

  /** Calls `listener(data)` for each tap on a push, including the tap that launched the app. */
  addTapListener(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(getPushData(response.notification));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },

  /** Removes from the notification centre the delivered pushes whose data `shouldDismiss` selects. */
  async dismissPushes(shouldDismiss) {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      notifications
        .filter((notification) => shouldDismiss(getPushData(notification)))
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },

  /** Invalidates the token and clears delivered pushes. Never rejects, although FCM fails offline. */
  async unregisterDevice() {
    lastUnregistration = Promise.allSettled([
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
    await lastUnregistration;
  },
};
