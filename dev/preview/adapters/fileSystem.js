// A file is a blob, and its URI is an object URL with the file's name as the fragment. Queued uploads and
// downloads are also in Cache Storage, so they survive a reload as they survive a restart on a phone.

const DOWNLOAD_CACHE_NAME = 'downloads';

const blobsByUri = new Map();

export function createFileUri(blob, name = crypto.randomUUID()) {
  const uri = `${URL.createObjectURL(blob)}#${name}`;
  blobsByUri.set(uri, blob);
  return uri;
}

/** Resolves to a file's URI for `url`, which may also be a recorder's output or a bundled asset. */
export async function importUrl(url) {
  return blobsByUri.has(url) ? url : createFileUri(await downloadBlob(url, {}));
}

export function getBlob(uri) {
  if (!blobsByUri.has(uri)) {
    throw new Error(`${uri} does not exist`);
  }
  return blobsByUri.get(uri);
}

function getFileName(uri) {
  return uri.split('#')[1];
}

function openUploadCache(accountId) {
  return caches.open(`uploads:${accountId}`);
}

async function downloadBlob(url, { headers, signal }) {
  const response = await fetch(url, { headers, signal, cache: 'no-store' });
  if (!response.ok) {
    throw new Error(`The download answered ${response.status}`);
  }
  return response.blob();
}

function moveFile(uri, name) {
  const movedUri = createFileUri(getBlob(uri), name);
  blobsByUri.delete(uri);
  return movedUri;
}

export const fileSystem = {
  async readChunk(uri, offset, length) {
    const chunk = getBlob(uri).slice(offset, offset + length);
    return new Uint8Array(await chunk.arrayBuffer());
  },

  async deleteFile(uri) {
    if (!blobsByUri.delete(uri)) {
      return;
    }
    for (const cacheName of await caches.keys()) {
      await (await caches.open(cacheName)).delete(`/${getFileName(uri)}`);
    }
  },

  moveToTemporaryDirectory: async (uri) => moveFile(uri),

  async moveToUploadDirectory(uri, accountId) {
    const cache = await openUploadCache(accountId);
    await cache.put(`/${getFileName(uri)}`, new Response(getBlob(uri)));
    return moveFile(uri, getFileName(uri));
  },

  async resolveUploadUri(storedUri, accountId) {
    const cache = await openUploadCache(accountId);
    const response = await cache.match(`/${getFileName(storedUri)}`);
    return response ? createFileUri(await response.blob(), getFileName(storedUri)) : storedUri;
  },

  async clearUploadDirectory(accountId, keptUris = []) {
    const cache = await openUploadCache(accountId);
    for (const request of await cache.keys()) {
      if (!keptUris.some((uri) => request.url.endsWith(getFileName(uri)))) {
        await cache.delete(request);
      }
    }
  },

  downloadTemporaryFile: async (url, options) => createFileUri(await downloadBlob(url, options)),

  async downloadCachedFile(url, { cacheKey, ...options }) {
    const cache = await caches.open(DOWNLOAD_CACHE_NAME);
    if (!(await cache.match(`/${cacheKey}`))) {
      await cache.put(`/${cacheKey}`, new Response(await downloadBlob(url, options)));
    }
    const response = await cache.match(`/${cacheKey}`);
    return createFileUri(await response.blob());
  },

  // Temporary files exist only in the page's memory.
  clearTemporaryFiles: async () => {},

  clearDownloads: () => caches.delete(DOWNLOAD_CACHE_NAME),
};
