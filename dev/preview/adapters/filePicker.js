// Every source, the camera included, opens the browser's file chooser.

import { getFileKind } from '@tamis/domain';
import { createFileUri, getBlob, importUrl } from './fileSystem';

const ACCEPTED_TYPES_BY_KIND = {
  image: 'image/*,.heic',
  video: 'video/*',
  audio: 'audio/*',
  pdf: '.pdf',
  spreadsheet: '',
};

async function openFileChooser({ kinds, isMultiple = false }) {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = isMultiple;
  input.accept = kinds.map((kind) => ACCEPTED_TYPES_BY_KIND[kind]).join(',');
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return [...input.files].map((file) => ({
    uri: createFileUri(file),
    file_name: file.name,
    mime: file.type,
  }));
}

function describeAsset(asset) {
  return { ...asset, kind: getFileKind(asset.mime), size_bytes: getBlob(asset.uri).size };
}

/** Resolves to `{ duration_ms, poster }`, or to null if the browser cannot decode the video. */
async function inspectVideo(uri) {
  const video = document.createElement('video');
  await new Promise((resolve) => {
    video.addEventListener('seeked', resolve);
    video.addEventListener('error', resolve);
    video.src = uri;
    video.currentTime = 0.001;
  });
  if (video.videoWidth === 0) {
    return null;
  }
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  const posterUri = createFileUri(await canvas.convertToBlob({ type: 'image/jpeg' }));
  return {
    duration_ms: video.duration * 1000,
    poster: describeAsset({ uri: posterUri, file_name: 'poster.jpg', mime: 'image/jpeg' }),
  };
}

export const filePicker = {
  openCamera: ({ kind }) => openFileChooser({ kinds: [kind] }),
  openLibrary: openFileChooser,
  openDocuments: openFileChooser,

  async prepareFile(asset) {
    const file = describeAsset({ ...asset, uri: await importUrl(asset.uri) });
    return file.kind === 'video' ? { ...file, ...(await inspectVideo(file.uri)) } : file;
  },
};
