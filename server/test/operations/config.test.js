import { readFile } from 'node:fs/promises';
import { DEV_SETTINGS } from '@tamis/dev/server.js';
import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../config/index.js';

describe('settings', () => {
  it.each(['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'STORAGE_DIRECTORY', 'URL_SIGNING_SECRET'])(
    'names a missing %s',
    (name) => {
      expect(() => loadConfig({ ...DEV_SETTINGS, [name]: undefined })).toThrow(`"${name}" is required`);
    },
  );

  it.each([
    ['DATABASE_URL', 'mysql://localhost/tamis'],
    ['PUBLIC_URL', 'tamis.example.org'],
    ['SMTP_URL', 'https://mail.example.org'],
    ['MAIL_FROM', 'Tamis'],
    ['URL_SIGNING_SECRET', 'short'],
    ['PORT', '70000'],
    ['PUSH_GATEWAY_URL', 'gorush'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['DATABASE_POOL_SIZE', '3'],
    ['IOS_TEAM_ID', 'app.tamis.mobile'],
    ['ANDROID_CERTIFICATE_SHA256', 'AB:CD'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => loadConfig({ ...DEV_SETTINGS, [name]: value })).toThrow(`"${name}"`);
  });

  it('reports every fault at once', () => {
    expect(() => loadConfig({})).toThrow(/DATABASE_URL.*URL_SIGNING_SECRET/);
  });

  it.each(['DATABASE_URL', 'SMTP_URL', 'URL_SIGNING_SECRET'])('does not print an invalid %s', (name) => {
    expect(() => loadConfig({ ...DEV_SETTINGS, [name]: 'confidential' })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('confidential') }),
    );
  });

  it('treats an empty value as unset', () => {
    expect(loadConfig({ ...DEV_SETTINGS, PORT: '' }).PORT).toBe(3000);
  });

  it('removes the trailing slash of a base URL', () => {
    expect(loadConfig({ ...DEV_SETTINGS, PUBLIC_URL: 'https://example.org/' }).PUBLIC_URL).toBe(
      'https://example.org',
    );
  });

  it('defaults to the ids and the scheme of the app', async () => {
    const { expo } = JSON.parse(await readFile(new URL('../../../mobile/app.json', import.meta.url)));

    expect(loadConfig(DEV_SETTINGS)).toMatchObject({
      IOS_BUNDLE_ID: expo.ios.bundleIdentifier,
      ANDROID_PACKAGE_NAME: expo.android.package,
      APP_LINK_PREFIX: `${expo.scheme}://`,
    });
  });
});
