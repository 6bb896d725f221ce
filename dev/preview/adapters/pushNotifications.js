// Simulates a tap on a push in two ways:
// - at launch, with the address `/?push=<URL-encoded JSON data>`;
// - while running, with `dispatchEvent(new CustomEvent('push-tap', { detail: data }))`.
// Set `localStorage.pushPermission` to `denied` to simulate a refused permission.

const TAP_EVENT = 'push-tap';

let launchPushData = JSON.parse(new URLSearchParams(location.search).get('push'));

export const pushNotifications = {
  setChannelName: async () => {},
  setForegroundFilter: () => {},
  dismissPushes: async () => {},
  addDeviceListener: () => () => {},
  // The token stays the same, as on iOS, so that the server's part in a sign-out is exercised.
  unregisterDevice: async () => {},

  async getPermission() {
    return localStorage.pushPermission ?? 'undetermined';
  },

  async requestPermission() {
    localStorage.pushPermission ??= 'granted';
    return localStorage.pushPermission;
  },

  /** Acts as a user who allows notifications in Settings and returns to the app. */
  async openSettings() {
    localStorage.pushPermission = 'granted';
    document.dispatchEvent(new Event('visibilitychange'));
  },

  async getDevice() {
    localStorage.pushToken ??= `preview-${crypto.randomUUID()}`;
    return { token: localStorage.pushToken, platform: 'ios' };
  },

  addTapListener(listener) {
    const handleTap = (event) => listener(event.detail);
    window.addEventListener(TAP_EVENT, handleTap);
    if (launchPushData) {
      listener(launchPushData);
      launchPushData = null;
    }
    return () => window.removeEventListener(TAP_EVENT, handleTap);
  },
};
