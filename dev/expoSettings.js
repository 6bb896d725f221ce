/** With these environment variables, Expo's commands do not use the internet. */
export const EXPO_OFFLINE_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
