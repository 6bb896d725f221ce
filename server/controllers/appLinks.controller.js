import { requireRecord } from '../utils/errors.js';

// Android reads the same list from the app's manifest; see mobile/app.config.js.
const LINK_PATHS = ['/activate', '/reset-password'];

// Apple and Google define the shape of these files, so they have no `data` envelope.

export function sendIosAssociation(request, response) {
  const { IOS_BUNDLE_ID, IOS_TEAM_ID, PUBLIC_URL } = request.app.locals.dependencies.config;
  requireRecord(IOS_TEAM_ID, 'The setting IOS_TEAM_ID');
  const components = LINK_PATHS.map((path) => ({ '/': new URL(`${PUBLIC_URL}${path}`).pathname }));
  response.json({ applinks: { details: [{ appIDs: [`${IOS_TEAM_ID}.${IOS_BUNDLE_ID}`], components }] } });
}

export function sendAndroidAssociation(request, response) {
  const { ANDROID_CERTIFICATE_SHA256, ANDROID_PACKAGE_NAME } = request.app.locals.dependencies.config;
  requireRecord(ANDROID_CERTIFICATE_SHA256, 'The setting ANDROID_CERTIFICATE_SHA256');
  response.json([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
      },
    },
  ]);
}
