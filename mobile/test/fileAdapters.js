import { posix } from 'node:path';
import { getFileKind } from '@tamis/domain';
import { randomUUID } from 'expo-crypto';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { FILE_FIELDS_BY_KIND } from './records';

/** Files have only a size. Their URIs start with `temporary/`, `downloads/` or `uploads/ACCOUNT_ID/`. */
function createFakeFileSystem() {
  const sizesByUri = new Map();

  function listUris(prefix = '') {
    return [...sizesByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  function deleteFiles(uris) {
    uris.forEach((uri) => sizesByUri.delete(uri));
  }

  function createFile(sizeBytes, uri = `temporary/${randomUUID()}`) {
    sizesByUri.set(uri, sizeBytes);
    return uri;
  }

  function getSize(uri) {
    if (!sizesByUri.has(uri)) {
      throw new Error(`${uri} does not exist`);
    }
    return sizesByUri.get(uri);
  }

  function moveFile(uri, destinationUri) {
    const sizeBytes = getSize(uri);
    sizesByUri.delete(uri);
    return createFile(sizeBytes, destinationUri);
  }

  function getUploadUri(uri, accountId) {
    return `uploads/${accountId}/${posix.basename(uri)}`;
  }

  return {
    readChunk: async (uri, offset, length) => new Uint8Array(Math.min(length, getSize(uri) - offset)),
    deleteFile: async (uri) => deleteFiles([uri]),
    moveToTemporaryDirectory: async (uri) => moveFile(uri),
    moveToUploadDirectory: async (uri, accountId) => moveFile(uri, getUploadUri(uri, accountId)),
    resolveUploadUri: async (uri, accountId) => getUploadUri(uri, accountId),
    clearUploadDirectory: async (accountId, keptUris = []) =>
      deleteFiles(listUris(`uploads/${accountId}/`).filter((uri) => !keptUris.includes(uri))),
    downloadTemporaryFile: jest.fn(async () => createFile(1)),
    downloadCachedFile: jest.fn(async (_url, { cacheKey }) => createFile(1, `downloads/${cacheKey}`)),
    clearTemporaryFiles: async () => deleteFiles(listUris('temporary/')),
    clearDownloads: async () => deleteFiles(listUris('downloads/')),

    listUris,
    /** Returns a local file, as a picker would: a PDF of 1,000 bytes unless `overrides` says otherwise. */
    createLocalFile: ({ kind = 'pdf', size_bytes = 1_000, ...overrides } = {}) => ({
      uri: createFile(size_bytes),
      kind,
      size_bytes,
      ...FILE_FIELDS_BY_KIND[kind],
      ...overrides,
    }),
  };
}

function createFakeFilePicker(fileSystem) {
  let selectedAssets = [];
  const takeSelection = async () => selectedAssets.splice(0);
  return {
    openCamera: jest.fn(takeSelection),
    openLibrary: jest.fn(takeSelection),
    openDocuments: jest.fn(takeSelection),
    prepareFile: async (asset) =>
      fileSystem.createLocalFile({ kind: asset.mime && getFileKind(asset.mime), ...asset }),

    /** Sets what the user chooses in the next picker, as overrides of `createLocalFile`. */
    selectFiles(...assets) {
      selectedAssets = assets;
    },
  };
}

function createFakePermissions() {
  const deniedNames = new Set();
  const isGranted = async (name) => !deniedNames.has(name);
  return { hasPermission: isGranted, requestPermission: isGranted, openSettings: jest.fn(), deniedNames };
}

/** Report a page with `fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 1, 4)`. */
function FakePdfView(pdfProps) {
  return <View testID="pdf-view" {...pdfProps} />;
}

/** Start it with `fireEvent(screen.getByTestId('camera'), 'ready')`. */
function FakeCamera({ ref, ...cameraProps }) {
  const finishRecordingRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ mime: 'image/jpeg' }),
    recordVideo: () =>
      new Promise((resolve) => {
        finishRecordingRef.current = resolve;
      }),
    stopRecording: () => finishRecordingRef.current({ mime: 'video/mp4' }),
  }));
  return <View testID="camera" {...cameraProps} />;
}

export function createFakeFileAdapters() {
  const fileSystem = createFakeFileSystem();
  return {
    Camera: FakeCamera,
    filePicker: createFakeFilePicker(fileSystem),
    fileSystem,
    PdfView: FakePdfView,
    permissions: createFakePermissions(),
    sharing: { shareFile: jest.fn(async () => {}) },
    videoThumbnails: {
      createThumbnail: jest.fn(async () => fileSystem.createLocalFile({ kind: 'image' }).uri),
    },
  };
}
