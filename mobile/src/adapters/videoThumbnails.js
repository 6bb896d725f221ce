import { getThumbnailAsync } from 'expo-video-thumbnails';
import { fileSystem } from './fileSystem';

const JPEG_QUALITY = 0.4;

export const videoThumbnails = {
  /**
   * Resolves to the URI of a temporary JPEG, which the caller deletes. On Android it shows the keyframe
   * nearest to `timeMs`, so it cannot stand for an exact frame.
   */
  async createThumbnail(videoUrl, timeMs) {
    const { uri } = await getThumbnailAsync(videoUrl, { time: Math.round(timeMs), quality: JPEG_QUALITY });
    return fileSystem.moveToTemporaryDirectory(uri);
  },
};
