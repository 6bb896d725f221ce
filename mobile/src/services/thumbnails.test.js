import '../../test/resetState';
import { Image } from 'expo-image';
import { mockData, mockError } from '../../test/apiMock';
import { buildFile } from '../../test/records';
import { prefetchThumbnails } from './thumbnails';

const file = buildFile({ key: 'portrait', kind: 'image' });
const { signal } = new AbortController();

beforeEach(() => mockData('GET /files/portrait', file));

it('downloads a thumbnail once, under the cache key that images use', async () => {
  await Promise.all([prefetchThumbnails(['portrait'], signal), prefetchThumbnails(['portrait'], signal)]);

  expect(Image.loadAsync.mock.calls).toEqual([[{ uri: file.thumbnail_url, cacheKey: 'portrait/thumbnail' }]]);
});

it('tries a failed download again', async () => {
  Image.loadAsync.mockRejectedValueOnce(new Error('Failed to load an image'));
  await prefetchThumbnails(['portrait'], signal);

  await prefetchThumbnails(['portrait'], signal);

  expect(Image.loadAsync).toHaveBeenCalledTimes(2);
});

it('continues after a deleted file', async () => {
  mockError('GET /files/deleted', 404, 'NOT_FOUND');

  await prefetchThumbnails(['deleted', 'portrait'], signal);

  expect(Image.loadAsync).toHaveBeenCalledTimes(1);
});

it('downloads nothing once aborted', async () => {
  const controller = new AbortController();
  const prefetch = prefetchThumbnails(['portrait'], controller.signal);

  controller.abort();
  await prefetch;

  expect(Image.loadAsync).not.toHaveBeenCalled();
});
