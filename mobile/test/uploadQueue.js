import './resetState';
import { waitFor } from '@testing-library/react-native';
import { startConnectivity } from '../src/services/connectivity';
import { enqueueUpload, loadUploads, unloadUploads, useUploadStore } from '../src/services/uploadQueue';
import { startUploadWorker } from '../src/services/uploadWorker';
import { createFakeFileAdapters } from './fileAdapters';
import { mockUploadRoutes } from './uploadMock';

const stopFunctions = [];

function stopServices() {
  stopFunctions.splice(0).forEach((stop) => stop());
}

afterEach(stopServices);

export function listUploads() {
  return useUploadStore.getState().uploads;
}

/** Waits until every upload has been sent or has failed. */
export function waitForIdleQueue() {
  return waitFor(() => expect(listUploads().filter((upload) => !upload.errorCode)).toEqual([]));
}

/** Runs the upload queue without the app, for one type whose `handler` is a pair of mocks. */
export async function startTestUploadQueue() {
  const { fileSystem } = createFakeFileAdapters();
  const handler = { createRecord: jest.fn(async (fileKey) => ({ fileKey })), updateCache: jest.fn() };

  async function restartQueue(accountId = 'first-account') {
    stopServices();
    await unloadUploads();
    await loadUploads(fileSystem, accountId);
    stopFunctions.push(startConnectivity(''), startUploadWorker(fileSystem, { post: handler }));
  }

  function enqueueFile(fileOverrides, uploadOverrides) {
    const file = fileSystem.createLocalFile({ file_name: 'a.pdf', ...fileOverrides });
    return enqueueUpload({ type: 'post', file, payload: { caption: 'Serve' }, ...uploadOverrides });
  }

  function listCreatedKeys() {
    return handler.createRecord.mock.calls.map(([fileKey]) => fileKey);
  }

  await restartQueue();
  return { server: mockUploadRoutes(), fileSystem, handler, enqueueFile, listCreatedKeys, restartQueue };
}
