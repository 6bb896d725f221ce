// iOS reads the same list from the server's association file.
const LINK_PATHS = ['/activate', '/reset-password'];

/** Returns the settings that make the links in the server's mails open the app. */
function getAppLinkConfig(apiUrl) {
  // Both systems verify a host over HTTPS only, so a development build uses the link pages.
  if (!apiUrl?.startsWith('https://')) {
    return {};
  }
  const { hostname, pathname } = new URL(apiUrl);
  const basePath = pathname.replace(/\/$/, '');
  const data = LINK_PATHS.map((path) => ({ scheme: 'https', host: hostname, path: `${basePath}${path}` }));
  return {
    ios: { associatedDomains: [`applinks:${hostname}`] },
    android: {
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
}

// Adds the settings that differ between deployments to app.json.
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const appLinks = getAppLinkConfig(apiUrl);
  return {
    ...config,
    ios: { ...config.ios, ...appLinks.ios },
    android: { ...config.android, ...appLinks.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: { apiUrl },
  };
};
