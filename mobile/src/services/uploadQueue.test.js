import AsyncStorage from '@react-native-async-storage/async-storage';
import { BYTES_PER_MB } from '@tamis/domain';
import { setOnline } from '../../test/device';
import { listUploads, startTestUploadQueue } from '../../test/uploadQueue';
import { cancelUpload } from './uploadQueue';

beforeEach(() => setOnline(false));

it('moves the file out of the temporary directory', async () => {
  const { enqueueFile, fileSystem } = await startTestUploadQueue();

  await enqueueFile();

  expect(fileSystem.listUris()).toEqual([expect.stringMatching(/^uploads\/first-account\//)]);
});

it('finds the file again after a restart', async () => {
  const { enqueueFile, fileSystem, restartQueue } = await startTestUploadQueue();
  await enqueueFile();

  await restartQueue();

  expect(listUploads()).toMatchObject([{ file: { uri: fileSystem.listUris()[0] } }]);
});

it('hides uploads from another account', async () => {
  const { enqueueFile, restartQueue } = await startTestUploadQueue();
  await enqueueFile();

  await restartQueue('second-account');

  expect(listUploads()).toEqual([]);
});

it.each([
  ['FILE_TOO_LARGE', { kind: 'image', size_bytes: 15 * BYTES_PER_MB + 1 }],
  ['FILE_TOO_LARGE', { kind: 'pdf', size_bytes: 20 * BYTES_PER_MB + 1 }],
  ['FILE_TOO_LARGE', { kind: 'video', size_bytes: 500 * BYTES_PER_MB + 1 }],
  ['FILE_TOO_LONG', { kind: 'video', duration_ms: 601_000 }],
  ['FILE_TOO_LONG', { kind: 'audio', duration_ms: 181_000 }],
  ['FILE_DAMAGED', { kind: 'pdf', size_bytes: 0 }],
])('rejects with %s for %j', async (code, fileOverrides) => {
  const { enqueueFile } = await startTestUploadQueue();

  await expect(enqueueFile(fileOverrides)).rejects.toMatchObject({ code });
});

it('leaves the file with the caller when storage is full', async () => {
  const { enqueueFile, fileSystem } = await startTestUploadQueue();
  const storageError = new Error('database or disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

  await expect(enqueueFile()).rejects.toMatchObject({ code: 'STORAGE_FAILED' });

  expect(fileSystem.listUris('temporary/')).toHaveLength(1);
});

it('stores nothing for a file that no longer exists', async () => {
  const { enqueueFile } = await startTestUploadQueue();

  await expect(enqueueFile({ uri: 'temporary/deleted' })).rejects.toMatchObject({ code: 'FILE_MISSING' });

  expect(await AsyncStorage.getItem('uploads:first-account')).toBe('[]');
});

it('deletes a cancelled video and its poster', async () => {
  const { enqueueFile, fileSystem } = await startTestUploadQueue();
  const uploadId = await enqueueFile({
    kind: 'video',
    poster: fileSystem.createLocalFile({ kind: 'image' }),
  });

  await cancelUpload(uploadId);

  expect(fileSystem.listUris()).toEqual([]);
});

it('deletes at launch a copy that no upload refers to', async () => {
  const { enqueueFile, fileSystem, restartQueue } = await startTestUploadQueue();
  await enqueueFile();
  await AsyncStorage.clear();

  await restartQueue();

  expect(fileSystem.listUris()).toEqual([]);
});

describe('a confidential upload', () => {
  it('stores neither its name nor its payload', async () => {
    const { enqueueFile } = await startTestUploadQueue();

    await enqueueFile({ file_name: 'asthma.pdf' }, { isConfidential: true, payload: { note: 'inhaler' } });

    expect(await AsyncStorage.getItem('uploads:first-account')).not.toMatch(/asthma|inhaler/);
  });

  it('stays in the temporary directory', async () => {
    const { enqueueFile, fileSystem } = await startTestUploadQueue();

    await enqueueFile({}, { isConfidential: true });

    expect(fileSystem.listUris()).toEqual([expect.stringMatching(/^temporary\//)]);
  });

  it('is reported as interrupted after a restart', async () => {
    const { enqueueFile, restartQueue } = await startTestUploadQueue();
    await enqueueFile({}, { isConfidential: true });

    await restartQueue();

    expect(listUploads()).toMatchObject([{ errorCode: 'UPLOAD_INTERRUPTED' }]);
  });
});
