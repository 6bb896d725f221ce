import AsyncStorage from '@react-native-async-storage/async-storage';
import { BYTES_PER_MB } from '@tamis/domain';
import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { listRequests } from '../../test/apiMock';
import { setOnline } from '../../test/device';
import { waitForAbort } from '../../test/uploadMock';
import { listUploads, startTestUploadQueue, waitForIdleQueue } from '../../test/uploadQueue';
import { ApiError } from './ApiError';
import { cancelUpload, retryUpload } from './uploadQueue';

const THREE_CHUNK_FILE = { size_bytes: BYTES_PER_MB };

function loseResponse() {
  throw new TypeError('fetch failed');
}

describe('sending', () => {
  it('creates the record from the file key and the payload', async () => {
    const { enqueueFile, handler } = await startTestUploadQueue();

    const uploadId = await enqueueFile();
    await waitForIdleQueue();

    expect(handler.createRecord.mock.calls).toEqual([['key:a.pdf', { caption: 'Serve' }, uploadId]]);
  });

  it('deletes the local copy', async () => {
    const { enqueueFile, fileSystem } = await startTestUploadQueue();

    await enqueueFile();

    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
  });

  it('keeps the screen on only while it sends', async () => {
    const { enqueueFile } = await startTestUploadQueue();

    await enqueueFile(THREE_CHUNK_FILE);

    await waitFor(() => expect(deactivateKeepAwake.mock.calls).toEqual([['uploads']]));
    expect(activateKeepAwakeAsync.mock.calls).toEqual([['uploads']]);
  });

  it('doubles the chunk size on a fast connection', async () => {
    const { enqueueFile, server } = await startTestUploadQueue();

    await enqueueFile(THREE_CHUNK_FILE);
    await waitForIdleQueue();

    expect(server.chunks).toEqual(['a.pdf 0-262143', 'a.pdf 262144-786431', 'a.pdf 786432-1048575']);
  });

  it('keeps chunks small on a slow connection', async () => {
    const { enqueueFile, server } = await startTestUploadQueue();
    server.onChunk.mockImplementation(() => jest.setSystemTime(Date.now() + 10_000));

    await enqueueFile({ size_bytes: BYTES_PER_MB });
    await waitForIdleQueue();

    expect(server.chunks).toHaveLength(4);
  });

  it('writes to storage four times, whatever the number of chunks', async () => {
    const { enqueueFile } = await startTestUploadQueue();

    await enqueueFile({ kind: 'video', size_bytes: 40 * BYTES_PER_MB });
    await waitForIdleQueue();

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(4);
  });

  it('sends the poster first and gives its key to the video', async () => {
    const { enqueueFile, fileSystem, server } = await startTestUploadQueue();
    const poster = fileSystem.createLocalFile({ kind: 'image', file_name: 'poster.jpg' });

    await enqueueFile({ kind: 'video', file_name: 'a.mp4', poster });
    await waitForIdleQueue();

    expect(server.uploads.get('upload-2')).toMatchObject({
      file_name: 'a.mp4',
      poster_key: 'key:poster.jpg',
    });
  });

  it('sends a video whose poster is refused', async () => {
    const { enqueueFile, fileSystem, listCreatedKeys, server } = await startTestUploadQueue();
    server.onChunk.mockReturnValueOnce([422, { code: 'FILE_DAMAGED' }]);
    const poster = fileSystem.createLocalFile({ kind: 'image' });

    await enqueueFile({ kind: 'video', file_name: 'a.mp4', poster });
    await waitForIdleQueue();

    expect(listCreatedKeys()).toEqual(['key:a.mp4']);
  });
});

describe('order', () => {
  it('sends small files in the order in which they were added', async () => {
    const { enqueueFile, listCreatedKeys } = await startTestUploadQueue();

    await Promise.all([enqueueFile(THREE_CHUNK_FILE), enqueueFile({ file_name: 'b.pdf' })]);
    await waitForIdleQueue();

    expect(listCreatedKeys()).toEqual(['key:a.pdf', 'key:b.pdf']);
  });

  it('sends a small file between two chunks of a large video', async () => {
    const { enqueueFile, server } = await startTestUploadQueue();
    server.onChunk.mockImplementationOnce(async () => void (await enqueueFile()));

    await enqueueFile({ kind: 'video', file_name: 'a.mp4', size_bytes: 30 * BYTES_PER_MB });
    await waitForIdleQueue();

    expect(server.chunks.slice(0, 3)).toEqual(['a.mp4 0-262143', 'a.pdf 0-999', 'a.mp4 262144-786431']);
  });
});

describe('resuming', () => {
  it('sends a file that was added offline once the network returns', async () => {
    const { enqueueFile, listCreatedKeys } = await startTestUploadQueue();
    setOnline(false);
    await enqueueFile();

    setOnline(true);

    await waitFor(() => expect(listCreatedKeys()).toEqual(['key:a.pdf']));
  });

  it("continues from the server's offset after a lost response", async () => {
    const { enqueueFile, server } = await startTestUploadQueue();
    server.onChunk.mockImplementationOnce(loseResponse);

    await enqueueFile(THREE_CHUNK_FILE);
    await waitForIdleQueue();

    expect(server.chunks).toEqual(['a.pdf 0-262143', 'a.pdf 262144-524287', 'a.pdf 524288-1048575']);
  });

  it("continues from the server's offset after a restart", async () => {
    const { enqueueFile, restartQueue, server } = await startTestUploadQueue();
    server.onChunk.mockImplementationOnce(waitForAbort);
    await enqueueFile(THREE_CHUNK_FILE);
    await waitFor(() => expect(server.chunks).toHaveLength(1));

    await restartQueue();
    await waitForIdleQueue();

    expect(server.chunks).toEqual(['a.pdf 0-262143', 'a.pdf 262144-524287', 'a.pdf 524288-1048575']);
  });

  it('starts again when the server has deleted the transfer', async () => {
    const { enqueueFile, server } = await startTestUploadQueue();
    server.onChunk.mockImplementationOnce(() => server.uploads.clear());

    await enqueueFile(THREE_CHUNK_FILE);
    await waitForIdleQueue();

    expect(server.uploads.get('upload-2').file_key).toBe('key:a.pdf');
  });

  it('starts again when the file key has expired', async () => {
    const { enqueueFile, handler, server } = await startTestUploadQueue();
    server.onChunk.mockImplementationOnce(() => server.uploads.clear());
    handler.createRecord.mockRejectedValueOnce(new ApiError({ status: 404, code: 'NOT_FOUND' }));

    await enqueueFile();
    await waitForIdleQueue();

    expect(server.chunks).toEqual(['a.pdf 0-999', 'a.pdf 0-999']);
  });

  it('succeeds when a record whose response was lost already has the file', async () => {
    const { enqueueFile, handler } = await startTestUploadQueue();
    handler.createRecord
      .mockRejectedValueOnce(new ApiError({ code: 'TIMEOUT' }))
      .mockRejectedValueOnce(new ApiError({ status: 409, code: 'FILE_ALREADY_ATTACHED' }));

    await enqueueFile();
    await waitForIdleQueue();

    expect(listUploads()).toEqual([]);
    expect(handler.updateCache.mock.calls).toEqual([[null, { caption: 'Serve' }]]);
  });

  it('doubles the delay between attempts that make no progress', async () => {
    const { enqueueFile, handler } = await startTestUploadQueue();
    handler.createRecord.mockRejectedValue(new ApiError({ status: 500, code: 'INTERNAL_ERROR' }));

    await enqueueFile();
    await jest.advanceTimersByTimeAsync(14_000);

    // At 0, 1, 3 and 7 seconds.
    expect(handler.createRecord).toHaveBeenCalledTimes(4);
  });
});

describe('failing', () => {
  it('fails only the refused file, with its reason', async () => {
    const { enqueueFile, server } = await startTestUploadQueue();
    server.onChunk.mockReturnValueOnce([422, { code: 'FILE_TYPE_UNSUPPORTED' }]);

    await Promise.all([enqueueFile(), enqueueFile({ file_name: 'b.pdf' })]);
    await waitForIdleQueue();

    expect(listUploads()).toMatchObject([
      { file: { file_name: 'a.pdf' }, errorCode: 'FILE_TYPE_UNSUPPORTED' },
    ]);
  });

  it('fails only the file that was deleted from the phone', async () => {
    const { enqueueFile, fileSystem } = await startTestUploadQueue();
    setOnline(false);
    await Promise.all([enqueueFile(), enqueueFile({ file_name: 'b.pdf' })]);
    await fileSystem.deleteFile(listUploads()[0].file.uri);

    setOnline(true);
    await waitForIdleQueue();

    expect(listUploads()).toMatchObject([{ file: { file_name: 'a.pdf' }, errorCode: 'FILE_MISSING' }]);
  });

  it('fails when what the record belongs to was deleted', async () => {
    const { enqueueFile, handler } = await startTestUploadQueue();
    handler.createRecord.mockRejectedValue(new ApiError({ status: 404, code: 'NOT_FOUND' }));

    await enqueueFile();
    await waitForIdleQueue();

    expect(listUploads()).toMatchObject([{ errorCode: 'NOT_FOUND' }]);
  });

  it('sends the next file while the first waits for its retry', async () => {
    const { enqueueFile, listCreatedKeys, server } = await startTestUploadQueue();
    server.onChunk.mockReturnValueOnce([500, { code: 'INTERNAL_ERROR' }]);

    await Promise.all([enqueueFile(), enqueueFile({ file_name: 'b.pdf' })]);
    await waitForIdleQueue();

    expect(listCreatedKeys()).toEqual(['key:b.pdf', 'key:a.pdf']);
  });

  it('retries a refused record without sending its bytes again', async () => {
    const { enqueueFile, handler, server } = await startTestUploadQueue();
    handler.createRecord.mockRejectedValueOnce(new ApiError({ status: 403, code: 'FORBIDDEN' }));
    const uploadId = await enqueueFile();
    await waitForIdleQueue();

    await retryUpload(uploadId);

    await waitFor(() => expect(listUploads()).toEqual([]));
    expect(server.chunks).toEqual(['a.pdf 0-999']);
  });
});

describe('cancelling', () => {
  async function cancelDuringFirstChunk() {
    const queue = await startTestUploadQueue();
    queue.server.onChunk.mockImplementationOnce(waitForAbort);
    const uploadId = await queue.enqueueFile(THREE_CHUNK_FILE);
    await queue.enqueueFile({ file_name: 'b.pdf' });
    await waitFor(() => expect(queue.server.chunks).toHaveLength(1));
    await cancelUpload(uploadId);
    await waitForIdleQueue();
    return queue;
  }

  it('aborts the chunk in flight and moves on', async () => {
    const { server } = await cancelDuringFirstChunk();

    expect(server.chunks).toEqual(['a.pdf 0-262143', 'b.pdf 0-999']);
  });

  it('deletes the transfer on the server', async () => {
    await cancelDuringFirstChunk();

    expect(listRequests('DELETE /media/uploads/upload-1')).toHaveLength(1);
  });
});
