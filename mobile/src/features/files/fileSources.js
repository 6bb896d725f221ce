import { getFileKind } from '@tamis/domain';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import { findFileErrorCode } from '../../services/localFiles';
import { formatShortDate } from '../../utils/dates';

const CAPTURED_KINDS_BY_SOURCE = { photoCamera: 'image', videoCamera: 'video' };

/** Lists the sources that can supply a file of one of `kinds`. */
export function listSources(kinds) {
  const cameras = Object.keys(CAPTURED_KINDS_BY_SOURCE).filter((source) =>
    kinds.includes(CAPTURED_KINDS_BY_SOURCE[source]),
  );
  return cameras.length > 0 ? [...cameras, 'library', 'documents'] : ['documents'];
}

export function listRequiredPermissions(source) {
  switch (source) {
    case 'photoCamera':
      return ['camera'];
    case 'videoCamera':
      // Android's camera app records sound under its own permission.
      return Platform.OS === 'android' ? ['camera'] : ['camera', 'microphone'];
    case 'library':
      return ['photos'];
    default:
      return [];
  }
}

// The camera names its output with a UUID.
function formatCaptureName(kind) {
  const now = dayjs();
  return i18n.t(`files:captureName.${kind}`, {
    date: formatShortDate(now),
    hour: now.format('H'),
    minute: now.format('mm'),
  });
}

/** Resolves to the local file for an `asset` that the app recorded itself. */
export async function prepareCapture(filePicker, asset) {
  const file_name = formatCaptureName(getFileKind(asset.mime));
  return { ...(await filePicker.prepareFile({ ...asset, file_name })), isOnlyCopy: true };
}

async function pickAssets(filePicker, source, options) {
  if (source === 'library') {
    return filePicker.openLibrary(options);
  }
  if (source === 'documents') {
    return filePicker.openDocuments(options);
  }
  const kind = CAPTURED_KINDS_BY_SOURCE[source];
  const assets = await filePicker.openCamera({ kind, isSquare: options.isSquare });
  return assets.map((asset) => ({ ...asset, file_name: formatCaptureName(kind) }));
}

/**
 * Opens `source` with `options`, `{ kinds, isMultiple, isSquare }`. Resolves to the local `files` that are
 * within the limits, and to `refusals`, the `{ file, code }` of the others. A file from the camera
 * has `isOnlyCopy`, because it is not saved to the photo library.
 */
export async function pickFiles(filePicker, source, options) {
  const files = [];
  const refusals = [];
  // One at a time: a conversion holds a decoded photo in memory.
  for (const asset of await pickAssets(filePicker, source, options)) {
    const file = { ...(await filePicker.prepareFile(asset)), isOnlyCopy: source in CAPTURED_KINDS_BY_SOURCE };
    const code = findFileErrorCode(file, options.kinds);
    if (code) {
      refusals.push({ file, code });
    } else {
      files.push(file);
    }
  }
  return { files, refusals };
}
