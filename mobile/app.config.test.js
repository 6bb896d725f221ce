import createConfig from './app.config';
import appJson from './app.json';

function getConfig(apiUrl) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return createConfig({ config: appJson.expo });
}

it('associates the iOS app with the host of the API', () => {
  expect(getConfig('https://tamis.example.org').ios.associatedDomains).toEqual([
    'applinks:tamis.example.org',
  ]);
});

it.each([
  ['https://example.org', ['/activate', '/reset-password']],
  ['https://example.org/tamis/', ['/tamis/activate', '/tamis/reset-password']],
])('opens only the mailed links of %s on Android', (apiUrl, expectedPaths) => {
  expect(getConfig(apiUrl).android.intentFilters).toMatchObject([
    { autoVerify: true, data: expectedPaths.map((path) => ({ scheme: 'https', host: 'example.org', path })) },
  ]);
});

it('declares no app link for an API without HTTPS', () => {
  const { ios, android } = getConfig('http://localhost:3000');

  expect(ios.associatedDomains).toBeUndefined();
  expect(android.intentFilters).toBeUndefined();
});
