import { once } from 'node:events';
import path from 'node:path';
import express from 'express';

// Written by ../exportPreview.js.
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview/dist');

/** A page without the app, which shares the app's storage. */
export const BLANK_PAGE_PATH = '/blank';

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
