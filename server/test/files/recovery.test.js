import { readFile } from 'node:fs/promises';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import { putChunk } from '@tamis/dev/testing/fileFixtures.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createRandomPdf, openChunkRequest, startUpload, waitForWrittenBytes } from '../support/chunks.js';
import { attachAndDownload, listStoredEntries, setUpFileServer } from '../support/files.js';
import { startSecondServer, startServerForTest } from '../support/productionServer.js';
import { setUpSilentServer } from '../support/server.js';

const server = setUpFileServer(setUpSilentServer());

const DISK_FULL_ERROR = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });

function mockStorageOnce(methodName, implementation) {
  const spy = vi.spyOn(server.fileStorage, methodName).mockImplementationOnce(implementation);
  onTestFinished(() => spy.mockRestore());
}

async function connectToSecondServer(firstServer, account) {
  const secondServer = await startSecondServer(firstServer);
  return {
    account: { ...account, client: createApiClient(secondServer.url, account.token) },
    readContent: (key) => readFile(secondServer.fileStorage.getFilePath(key, 'content')),
  };
}

describe('a server that is killed in the middle of a chunk', () => {
  it('leaves an upload that the next server completes intact', async () => {
    const firstServer = await startServerForTest();
    const upload = await startUpload(firstServer);
    const { id, content } = upload;
    await putChunk(upload.account, id, content, 0, 400);
    openChunkRequest(firstServer, upload, 400, 1000).request.write(content.subarray(400, 650));
    await waitForWrittenBytes(firstServer.settings, id, 650);

    await firstServer.kill();
    const { account, readContent } = await connectToSecondServer(firstServer, upload.account);
    const { received_bytes } = await getData(account.client.get(`/media/uploads/${id}`));
    const { file_key } = await getData(putChunk(account, id, content, received_bytes));

    expect(received_bytes).toBe(400);
    expect(await readContent(file_key)).toEqual(content);
  });
});

describe('two processes that share the storage', () => {
  it('agree on one file when both receive the last chunk', async () => {
    const firstServer = await startServerForTest();
    const { account, id, content } = await startUpload(firstServer);
    const second = await connectToSecondServer(firstServer, account);
    await putChunk(second.account, id, content, 0, 400);

    const uploads = await Promise.all(
      [account, second.account].map((sender) => getData(putChunk(sender, id, content, 400))),
    );

    expect(uploads[0]).toEqual(uploads[1]);
    expect(await second.readContent(uploads[0].file_key)).toEqual(content);
  });
});

describe('after a lost response to the last chunk', () => {
  it('GET gives the same file_key', async () => {
    const { account, id, content } = await startUpload(server);
    const upload = await getData(putChunk(account, id, content));

    expect(await getData(account.client.get(`/media/uploads/${id}`))).toEqual(upload);
  });

  it('the same chunk gives the same file_key', async () => {
    const { account, id, content } = await startUpload(server);
    const upload = await getData(putChunk(account, id, content));

    expect(await getData(putChunk(account, id, content))).toEqual(upload);
  });

  it('GET gives the same refusal', async () => {
    const { account, id } = await startUpload(server);
    const { body } = await putChunk(account, id, Buffer.alloc(1000, 'text'));

    expect(await account.client.get(`/media/uploads/${id}`)).toMatchObject({ status: 422, body });
  });
});

describe('a conversion', () => {
  it('runs again if it failed between saving the bytes and committing the row', async () => {
    const { account, id, content } = await startUpload(server);
    const { saveFile } = server.fileStorage;
    mockStorageOnce('saveFile', async (key, outputDirectory) => {
      await saveFile(key, outputDirectory);
      throw new Error('Simulated crash');
    });
    const failedResponse = await putChunk(account, id, content);

    const { file_key } = await getData(account.client.get(`/media/uploads/${id}`));

    expect(failedResponse.status).toBe(500);
    expect(await attachAndDownload(server, account, file_key)).toMatchObject({ content });
  });

  it('stores nothing if the upload is cancelled meanwhile', async () => {
    const { account, id, content } = await startUpload(server);
    const { runInOutputDirectory } = server.fileStorage;
    mockStorageOnce('runInOutputDirectory', async (work) => {
      await account.client.delete(`/media/uploads/${id}`);
      return runInOutputDirectory(work);
    });

    const response = await putChunk(account, id, content);

    expect(response.status).toBe(404);
    expect(await listStoredEntries(server, id)).toEqual([]);
  });
});

describe('a full storage', () => {
  async function failAfterFirstBuffer(_uploadId, _position, bytes) {
    await bytes.next();
    await bytes.return();
    throw DISK_FULL_ERROR;
  }

  it('answers 507 in the middle of a large chunk, which can then be sent again', async () => {
    const { account, id, content } = await startUpload(server, createRandomPdf(4_000_000));
    await putChunk(account, id, content, 0, 400);
    mockStorageOnce('writeUpload', failAfterFirstBuffer);

    const failedResponse = await putChunk(account, id, content, 400);
    const { file_key } = await getData(putChunk(account, id, content, 400));

    expect(failedResponse).toMatchObject({ status: 507, body: { code: 'STORAGE_FULL' } });
    const file = await attachAndDownload(server, account, file_key);
    expect(file.content.equals(content)).toBe(true);
  });

  it('answers 507 at the conversion, which later needs no chunk again', async () => {
    const { account, id, content } = await startUpload(server);
    mockStorageOnce('saveFile', () => Promise.reject(DISK_FULL_ERROR));

    const failedResponse = await putChunk(account, id, content);
    const { file_key } = await getData(account.client.get(`/media/uploads/${id}`));

    expect(failedResponse).toMatchObject({ status: 507, body: { code: 'STORAGE_FULL' } });
    expect(await attachAndDownload(server, account, file_key)).toMatchObject({ content });
  });
});

describe('an upload whose bytes the storage has lost', () => {
  it('answers 404 instead of completing with a hole', async () => {
    const { account, id, content } = await startUpload(server);
    await putChunk(account, id, content, 0, 400);
    await server.fileStorage.deleteUpload(id);

    expect(await putChunk(account, id, content, 400)).toMatchObject({ status: 404 });
  });
});
