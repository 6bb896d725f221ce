import { getThumbnailAsync } from 'expo-video-thumbnails';
import { videoThumbnails } from './videoThumbnails';

jest.mock('expo-video-thumbnails', () => ({
  getThumbnailAsync: jest.fn(async () => ({ uri: 'frame.jpg' })),
}));

jest.mock('./fileSystem', () => ({
  fileSystem: { moveToTemporaryDirectory: async (uri) => `temporary/${uri}` },
}));

it('passes the time in whole milliseconds, as the native options require', async () => {
  await videoThumbnails.createThumbnail('https://tamis.test/serve', 122.9);

  expect(getThumbnailAsync).toHaveBeenCalledWith('https://tamis.test/serve', { time: 123, quality: 0.4 });
});

it('moves the thumbnail to the directory that sign-out clears', async () => {
  expect(await videoThumbnails.createThumbnail('https://tamis.test/serve', 0)).toBe('temporary/frame.jpg');
});
