import Constants from 'expo-constants';

/** Returns the server's origin, which app.config.js reads from the build's environment. */
export function getApiUrl() {
  const apiUrl = Constants.expoConfig.extra?.apiUrl;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');
  }
  return apiUrl.replace(/\/$/, '');
}
