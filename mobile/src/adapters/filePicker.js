import { MAX_FILE_DURATION_S } from '@tamis/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { prepareFile } from './filePreparation';

const MAX_SELECTION_COUNT = 20;
const MEDIA_TYPES_BY_KIND = { image: 'images', video: 'videos' };
const MIME_PATTERNS_BY_KIND = {
  image: 'image/*',
  video: 'video/*',
  audio: 'audio/*',
  pdf: 'application/pdf',
  // Document providers give CSV files many types, and an unsupported file is better explained than greyed out.
  spreadsheet: '*/*',
};

// By default iOS returns HEVC unchanged, which many Android phones cannot play.
const VIDEO_OPTIONS = { videoExportPreset: VideoExportPreset.H264_1920x1080 };

function getCropOptions(isSquare) {
  return isSquare ? { allowsEditing: true, aspect: [1, 1] } : {};
}

function listAssets(result) {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    file_name: asset.fileName ?? asset.name,
    mime: asset.mimeType,
    duration_ms: asset.duration,
  }));
}

/** Each picker resolves to the assets that `prepareFile` takes, or to an empty array when cancelled. */
export const filePicker = {
  /** `kind` is `image` or `video`: Android's camera app cannot offer both. */
  async openCamera({ kind, isSquare }) {
    const result = await launchCameraAsync({
      ...VIDEO_OPTIONS,
      ...getCropOptions(isSquare),
      mediaTypes: [MEDIA_TYPES_BY_KIND[kind]],
      videoMaxDuration: MAX_FILE_DURATION_S.video,
    });
    return listAssets(result);
  },

  async openLibrary({ kinds, isMultiple, isSquare }) {
    const result = await launchImageLibraryAsync({
      ...VIDEO_OPTIONS,
      ...getCropOptions(isSquare),
      mediaTypes: kinds.flatMap((kind) => MEDIA_TYPES_BY_KIND[kind] ?? []),
      allowsMultipleSelection: isMultiple,
      orderedSelection: isMultiple,
      selectionLimit: MAX_SELECTION_COUNT,
    });
    return listAssets(result);
  },

  async openDocuments({ kinds, isMultiple }) {
    const result = await getDocumentAsync({
      type: kinds.map((kind) => MIME_PATTERNS_BY_KIND[kind]),
      multiple: isMultiple,
      // iOS already returns a copy; a second one would orphan the first.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    return listAssets(result);
  },

  prepareFile,
};
