import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clearVideoCacheAsync } from 'expo-video';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createCacheFile } from '../../test/cacheFiles';
import { fileSystem } from './fileSystem';
import { sharing } from './sharing';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const FILE_URL = 'https://tamis.test/files/1/content';
const DOWNLOAD_OPTIONS = { cacheKey: 'key', onProgress: jest.fn() };

function listNames(...pathSegments) {
  return new Directory(...pathSegments).list().map((entry) => entry.name);
}

function mockDownload(finishDownload) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('%PDF');
    await finishDownload?.();
  });
}

beforeEach(() => [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete()));

it('reads only the requested bytes', async () => {
  const bytes = await fileSystem.readChunk(createCacheFile('clip.mp4'), 2, 3);

  expect(String.fromCharCode(...bytes)).toBe('cde');
});

it('ignores the deletion of a missing file', async () => {
  await expect(fileSystem.deleteFile('file:///mock/cache/missing.jpg')).resolves.toBeUndefined();
});

describe('the upload directory', () => {
  it('is outside the cache directory', async () => {
    const uri = await fileSystem.moveToUploadDirectory(createCacheFile('clip.mp4'), 'account');

    expect(uri).toBe('file:///mock/document/uploads/account/clip.mp4');
  });

  it('is excluded from iOS backups', async () => {
    await fileSystem.moveToUploadDirectory(createCacheFile('clip.mp4'), 'account');

    const expectedCalls = Platform.OS === 'ios' ? [['/mock/document/uploads/account']] : [];
    expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
  });

  it("is found again after the app's container has moved", async () => {
    const uri = await fileSystem.resolveUploadUri(
      'file:///old-container/uploads/account/clip.mp4',
      'account',
    );

    expect(uri).toBe('file:///mock/document/uploads/account/clip.mp4');
  });

  it('keeps only the queued files when it is cleared', async () => {
    const queuedUri = await fileSystem.moveToUploadDirectory(createCacheFile('queued.mp4'), 'account');
    await fileSystem.moveToUploadDirectory(createCacheFile('orphan.mp4'), 'account');

    await fileSystem.clearUploadDirectory('account', [queuedUri]);

    expect(listNames(Paths.document, 'uploads/account')).toEqual(['queued.mp4']);
  });
});

describe('downloading', () => {
  it('downloads a cached file once', async () => {
    const downloadFile = mockDownload();

    await fileSystem.downloadCachedFile(`${FILE_URL}?signature=first`, DOWNLOAD_OPTIONS);
    await fileSystem.downloadCachedFile(`${FILE_URL}?signature=second`, DOWNLOAD_OPTIONS);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('keeps nothing of an interrupted download', async () => {
    mockDownload(() => Promise.reject(new Error('Connection reset')));

    await expect(fileSystem.downloadCachedFile(FILE_URL, DOWNLOAD_OPTIONS)).rejects.toThrow(
      'Connection reset',
    );

    expect(listNames(Paths.cache)).toEqual(['temporary']);
    expect(listNames(Paths.cache, 'temporary')).toEqual([]);
  });

  it('clears a temporary download with the temporary files', async () => {
    mockDownload();
    await fileSystem.downloadTemporaryFile(FILE_URL, DOWNLOAD_OPTIONS);

    await fileSystem.clearTemporaryFiles();

    expect(listNames(Paths.cache)).toEqual([]);
  });
});

it.each([
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'VideoThumbnails',
])('clears the directory %s with the temporary files', async (directoryName) => {
  new Directory(Paths.cache, directoryName).create();

  await fileSystem.clearTemporaryFiles();

  expect(listNames(Paths.cache)).toEqual([]);
});

it("clears iOS's own temporary directory with the temporary files", async () => {
  new Directory('file:///mock/tmp/capture').create({ intermediates: true });

  await fileSystem.clearTemporaryFiles();

  expect(listNames('file:///mock/tmp')).toEqual(Platform.OS === 'ios' ? [] : ['capture']);
});

it('clears the video cache with the temporary files', async () => {
  await fileSystem.clearTemporaryFiles();

  expect(clearVideoCacheAsync).toHaveBeenCalledTimes(1);
});

it("shares a temporary copy that has the file's name", async () => {
  await sharing.shareFile({
    uri: createCacheFile('key'),
    file_name: 'Draw [U12].pdf',
    mime: 'application/pdf',
  });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/temporary\/.+\/Draw%20_U12_\.pdf$/), {
    mimeType: 'application/pdf',
  });
});
