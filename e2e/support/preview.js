import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { copyPdfLibrary } from '@tamis/dev/pdfLibrary.js';
import express from 'express';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');
const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** A page without the app, which shares the app's storage. */
export const BLANK_PAGE_PATH = '/blank';

const EXPORT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Babel's syntax trees are then collected before they reach V8's old generation.
  NODE_OPTIONS: '--max-semi-space-size=128',
};

export function exportPreview() {
  copyPdfLibrary();
  // By default, Metro leaves one core idle.
  execSync(`npx expo export --platform web --no-minify --max-workers ${availableParallelism()}`, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPORT_ENVIRONMENT },
    stdio: 'pipe',
  });
}

/** Serves the build on a free port until this process exits, and returns its URL. */
export async function servePreview() {
  const httpServer = express()
    .use(express.static(OUTPUT_DIRECTORY, { immutable: true, maxAge: '1d' }))
    .get(BLANK_PAGE_PATH, (_request, response) => response.send('<!doctype html>'))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(0, '127.0.0.1')
    .unref();
  await once(httpServer, 'listening');
  return `http://127.0.0.1:${httpServer.address().port}`;
}

/** A route handler that answers a request for the build without the network. */
export function sendPreviewFile(route, request) {
  const filePath = request.isNavigationRequest() ? 'index.html' : new URL(request.url()).pathname;
  return route.fulfill({ path: path.join(OUTPUT_DIRECTORY, decodeURIComponent(filePath)) });
}
