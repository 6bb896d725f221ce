// Set `localStorage.deniedPermissions` to names such as `camera,microphone` to simulate refusals.

async function hasPermission(name) {
  return !localStorage.deniedPermissions?.split(',').includes(name);
}

export const permissions = {
  hasPermission,
  requestPermission: hasPermission,

  /** Acts as a user who allows everything in Settings and returns to the app. */
  async openSettings() {
    localStorage.removeItem('deniedPermissions');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
