import { Image } from 'expo-image';
import { createMutex } from './async';
import { fetchFile } from './filesApi';
import { queryClient } from './queryClient';

const runExclusive = createMutex();

export function getThumbnailUrlQueryKey(fileKey) {
  return ['thumbnail-urls', fileKey];
}

/** Returns expo-image's source. The signature in the URL changes every few minutes; the bytes of a key never do. */
export function toThumbnailSource({ key, thumbnail_url }) {
  return { uri: thumbnail_url, cacheKey: `${key}/thumbnail` };
}

async function prefetchThumbnail(fileKey, signal) {
  const queryKey = getThumbnailUrlQueryKey(fileKey);
  if (signal.aborted || queryClient.getQueryData(queryKey)) return;
  const file = await fetchFile(fileKey);
  if (signal.aborted) return;
  // Image.prefetch takes no cacheKey. loadAsync does, and fills the disk cache on both platforms.
  const image = await Image.loadAsync(toThumbnailSource(file));
  image.release();
  if (!signal.aborted) queryClient.setQueryData(queryKey, file.thumbnail_url);
}

/** Downloads, one at a time, the thumbnails that the phone has not shown yet, so that they show offline. */
export function prefetchThumbnails(fileKeys, signal) {
  async function prefetchAll() {
    for (const fileKey of new Set(fileKeys)) {
      try {
        await prefetchThumbnail(fileKey, signal);
      } catch (error) {
        // The next call tries again. Without a connection, the other files would fail too.
        if (error.isTransient) return;
      }
    }
  }
  return runExclusive(prefetchAll);
}
