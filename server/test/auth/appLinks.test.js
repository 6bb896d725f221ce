import { createApiClient } from '@tamis/dev/testing/apiClient.js';
import { afterEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';

const IOS_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const SETTINGS = { IOS_TEAM_ID: 'A1B2C3D4E5', ANDROID_CERTIFICATE_SHA256: Array(32).fill('4F').join(':') };

const server = setUpServer({ settings: SETTINGS });

afterEach(() => {
  Object.assign(server.config, SETTINGS);
});

describe('app association files', () => {
  it('give the iOS app the activation and reset paths only', async () => {
    const { body } = await createApiClient(server.url).get(IOS_PATH);

    expect(body.applinks.details).toEqual([
      {
        appIDs: ['A1B2C3D4E5.app.tamis.mobile'],
        components: [{ '/': '/activate' }, { '/': '/reset-password' }],
      },
    ]);
  });

  it('name the Android package and its certificate', async () => {
    const { body } = await createApiClient(server.url).get(ANDROID_PATH);

    expect(body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.tamis.mobile',
          sha256_cert_fingerprints: [SETTINGS.ANDROID_CERTIFICATE_SHA256],
        },
      },
    ]);
  });

  it.each([
    ['IOS_TEAM_ID', IOS_PATH],
    ['ANDROID_CERTIFICATE_SHA256', ANDROID_PATH],
  ])('answer 404 without %s', async (settingName, path) => {
    delete server.config[settingName];

    expect(await createApiClient(server.url).get(path)).toMatchObject({ status: 404 });
  });
});
