import { execSync } from 'node:child_process';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');

/** Nothing listens at this address: `servePreview` answers its requests. */
export const PREVIEW_URL = 'http://preview.localhost';

export function exportPreview() {
  execSync('npx expo export --platform web --no-minify', {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

/** Serves the build from disk, so that the app launches without a network, as it does on a phone. */
export async function servePreview(browserContext) {
  await browserContext.route(`${PREVIEW_URL}/**`, (route) => {
    const request = route.request();
    const filePath = request.isNavigationRequest() ? 'index.html' : new URL(request.url()).pathname;
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, 'dist', decodeURIComponent(filePath)) });
  });
}
