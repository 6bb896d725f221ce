import { getFileKind } from '@tamis/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { fileSystem } from './fileSystem';

const UNCONVERTED_IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
const JPEG_QUALITY = 0.85;

// At full size, the JPEG of a 48-megapixel HEIC photo can exceed the size limit.
const MAX_CONVERTED_SIDE_PX = 4096;

async function importAsset({ uri, file_name, mime }) {
  const file = new File(await fileSystem.moveToTemporaryDirectory(uri));
  const knownMime = mime || file.type || 'application/octet-stream';
  return {
    uri: file.uri,
    kind: getFileKind(knownMime),
    mime: knownMime,
    file_name: file_name ?? file.name,
    size_bytes: file.size,
  };
}

async function saveAsJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = MAX_CONVERTED_SIDE_PX / Math.max(image.width, image.height);
  if (scale < 1) {
    const fullSizeImage = image;
    image = await context.resize({ width: Math.round(image.width * scale) }).renderAsync();
    fullSizeImage.release();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return result.uri;
}

async function convertImage(file) {
  const jpegFile = await importAsset({
    uri: await saveAsJpeg(file.uri),
    file_name: file.file_name.replace(/(\.\w+)?$/, '.jpg'),
    mime: 'image/jpeg',
  });
  await fileSystem.deleteFile(file.uri);
  return jpegFile;
}

/** Resolves to null if the phone cannot read the video. */
async function readVideoDurationMs(uri) {
  const player = createVideoPlayer(uri);
  const durationMs = await new Promise((resolve) => {
    player.addListener('sourceLoad', ({ duration }) => resolve(duration * 1000));
    player.addListener('statusChange', ({ status }) => status === 'error' && resolve(null));
  });
  player.release();
  return durationMs;
}

async function createPoster(videoUri) {
  const { uri } = await getThumbnailAsync(videoUri, { quality: JPEG_QUALITY });
  return importAsset({ uri, mime: 'image/jpeg' });
}

/**
 * Takes over a picked or recorded `asset`, `{ uri, mime?, file_name?, duration_ms? }`, and resolves to a
 * local file: `{ uri, kind, mime, file_name, size_bytes, duration_ms?, poster? }`. A file that the phone
 * cannot decode is left as it is, for the server to validate.
 */
export async function prepareFile(asset) {
  const file = await importAsset(asset);
  if (file.kind === 'image') {
    return UNCONVERTED_IMAGE_MIMES.includes(file.mime) ? file : convertImage(file).catch(() => file);
  }
  if (file.kind === 'video') {
    return {
      ...file,
      duration_ms: asset.duration_ms ?? (await readVideoDurationMs(file.uri)),
      poster: await createPoster(file.uri).catch(() => null),
    };
  }
  return { ...file, duration_ms: asset.duration_ms };
}
