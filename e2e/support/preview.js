import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { copyPdfLibrary } from '@tamis/dev/pdfLibrary.js';
import express from 'express';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');
const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Nothing listens at this address: `servePreview` answers its requests. */
export const PREVIEW_URL = 'http://preview.localhost';

export function exportPreview() {
  copyPdfLibrary();
  // By default, Metro leaves one core idle.
  execSync(`npx expo export --platform web --no-minify --max-workers ${availableParallelism()}`, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

let staticServerUrl;

/** Serves the build on a free port, from the first call until this process exits. */
async function getStaticServerUrl() {
  if (!staticServerUrl) {
    const httpServer = express().use(express.static(OUTPUT_DIRECTORY)).listen(0, '127.0.0.1').unref();
    await once(httpServer, 'listening');
    staticServerUrl = `http://127.0.0.1:${httpServer.address().port}`;
  }
  return staticServerUrl;
}

function sendFromDisk(route, request) {
  const filePath = request.isNavigationRequest() ? 'index.html' : new URL(request.url()).pathname;
  return route.fulfill({ path: path.join(OUTPUT_DIRECTORY, decodeURIComponent(filePath)) });
}

// `fulfill` sends a file as base64 through the DevTools protocol, which is slow for the 10 MB bundle.
async function sendBundle(route, request) {
  const isOnline = await request.frame().evaluate(() => navigator.onLine);
  const url = request.url().replace(PREVIEW_URL, await getStaticServerUrl());
  return isOnline ? route.continue({ url }) : route.fallback();
}

/** Serves the build even without a network, so that the app launches offline, as it does on a phone. */
export async function servePreview(browserContext) {
  await browserContext.route(`${PREVIEW_URL}/**`, sendFromDisk);
  await browserContext.route(`${PREVIEW_URL}/_expo/**`, sendBundle);
}
