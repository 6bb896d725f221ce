import { create } from 'zustand';
import { createMutex, ignoreError } from '../../services/async';
import { runNowAndOnResume } from '../../services/connectivity';
import { registerDevice, unregisterDevice } from './api';

const usePermissionStore = create(() => ({ permission: null }));

/** Returns `granted`, `undetermined` or `denied`, or null until the system has answered. */
export function usePushPermission() {
  return usePermissionStore((state) => state.permission);
}

export async function requestPushPermission(pushNotifications) {
  usePermissionStore.setState({ permission: await pushNotifications.requestPermission() });
}

/** Keeps the phone's push token registered for the signed-in account while permitted. Returns a stop function. */
export function startDeviceRegistration(pushNotifications) {
  const runExclusive = createMutex();
  let isStopped = false;
  // The token that the server holds: null for none, undefined if unknown, as after a lost response.
  let registeredToken;

  function canRegister() {
    return !isStopped && usePermissionStore.getState().permission === 'granted';
  }

  function sendDevice(device) {
    runExclusive(async () => {
      if (canRegister() && device.token !== registeredToken) {
        registeredToken = undefined;
        await registerDevice(device);
        registeredToken = device.token;
      }
    }).catch(ignoreError);
  }

  // APNs and FCM accept a push that the phone will not show, so the server would send no e-mail in its place.
  function removeDevice() {
    runExclusive(async () => {
      if (!isStopped && registeredToken !== null) {
        registeredToken = undefined;
        await unregisterDevice();
        registeredToken = null;
      }
    }).catch(ignoreError);
  }

  // Runs after every permission check, changed or not, which retries a failed call.
  const unsubscribeFromPermission = usePermissionStore.subscribe(() => {
    if (canRegister()) {
      pushNotifications.getDevice().then(sendDevice).catch(ignoreError);
    } else {
      removeDevice();
    }
  });
  const stopPermissionChecks = runNowAndOnResume(async () => {
    usePermissionStore.setState({ permission: await pushNotifications.getPermission() });
  });
  const removeDeviceListener = pushNotifications.addDeviceListener(sendDevice);

  return () => {
    isStopped = true;
    unsubscribeFromPermission();
    stopPermissionChecks();
    removeDeviceListener();
  };
}
