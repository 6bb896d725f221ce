import { createFileUri } from './fileSystem';

const THUMBNAIL_HEIGHT_PX = 120;

export const videoThumbnails = {
  async createThumbnail(videoUrl, timeMs) {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
      video.addEventListener('seeked', resolve);
      video.addEventListener('error', reject);
      video.crossOrigin = 'anonymous';
      video.src = videoUrl;
      video.currentTime = timeMs / 1000;
    });
    const width = Math.round((THUMBNAIL_HEIGHT_PX * video.videoWidth) / video.videoHeight);
    const canvas = new OffscreenCanvas(width, THUMBNAIL_HEIGHT_PX);
    canvas.getContext('2d').drawImage(video, 0, 0, width, THUMBNAIL_HEIGHT_PX);
    // Closes the element's connection.
    video.removeAttribute('src');
    video.load();
    return createFileUri(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
};
