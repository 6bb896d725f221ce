// Adds the settings that differ between deployments to app.json.
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
});
