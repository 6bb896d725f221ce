import { mkdir, readdir, readFile, utimes } from 'node:fs/promises';
import path from 'node:path';
import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  downloadFile,
  postUpload,
  putChunk,
  uploadImage,
  uploadPdf,
} from '@tamis/dev/testing/fileFixtures.js';
import { createImageSample, createPdfSample, readSample } from '@tamis/dev/testing/sampleFiles.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { createDiskFileStorage } from '../../adapters/diskFileStorage.js';
import { createOwnerContext } from '../../database/context.js';
import { deleteAbandonedUploads } from '../../jobs/files.job.js';
import { CRONTAB } from '../../jobs/worker.js';
import { storeFile } from '../../services/files.service.js';
import { startUpload } from '../support/chunks.js';
import {
  attachFile,
  createUploader,
  insertRecord,
  listStoredEntries,
  runAs,
  setUpFileServer,
} from '../support/files.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { queryAs } from '../support/policies.js';

const server = setUpFileServer();

function cleanUpAfter(hourCount) {
  return deleteAbandonedUploads({
    ...createOwnerContext(server),
    now: dayjs().add(hourCount, 'hour').toDate(),
  });
}

// Adding a job wakes the worker, which would otherwise wait for its next poll.
function runDelayedJobs() {
  return queryAsOwner(
    server,
    `SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now()),
      graphile_worker.add_job('rescheduleFailedJobs')`,
  );
}

describe('the storage', () => {
  it('keeps only the converted variants of a complete upload', async () => {
    const key = await uploadImage(await createUploader(server));

    expect(await listStoredEntries(server, key)).toEqual(['content', 'thumbnail']);
  });

  it('keeps nothing of a refused upload', async () => {
    const { account, id } = await startUpload(server);

    await putChunk(account, id, Buffer.alloc(1000, 'text'));

    expect(await listStoredEntries(server, id)).toEqual([]);
  });

  it('names STORAGE_DIRECTORY if it cannot be written', async () => {
    await expect(createDiskFileStorage({ STORAGE_DIRECTORY: import.meta.filename })).rejects.toThrow(
      '(ENOTDIR); check STORAGE_DIRECTORY',
    );
  });
});

describe('cancelling an upload', () => {
  it.each([400, 1000])('deletes its %i bytes of 1000', async (byteCount) => {
    const { account, id, content } = await startUpload(server);
    await putChunk(account, id, content, 0, byteCount);

    await account.client.delete(`/media/uploads/${id}`);

    expect(await listStoredEntries(server, id)).toEqual([]);
  });

  it('keeps a file that a record has', async () => {
    const account = await createUploader(server);
    const { file_key } = await attachFile(server, account, await uploadPdf(account));

    await getData(account.client.delete(`/media/uploads/${file_key}`));

    expect(await listStoredEntries(server, file_key)).toEqual(['content']);
  });
});

describe("a file's bytes", () => {
  it.each(['DELETE FROM test_records', 'UPDATE test_records SET file_key = NULL'])(
    'are deleted after: %s',
    async (statement) => {
      const account = await createUploader(server);
      const { file_key } = await attachFile(server, account, await uploadImage(account));

      await queryAs(server, account, statement);

      expect(await listStoredEntries(server, file_key)).toEqual([]);
    },
  );

  it('are deleted when the record gets another file', async () => {
    const account = await createUploader(server);
    const { file_key: oldKey } = await attachFile(server, account, await uploadPdf(account));
    const newKey = await uploadPdf(account);

    await queryAs(server, account, 'UPDATE test_records SET file_key = $1', [newKey]);

    expect(await listStoredEntries(server, oldKey)).toEqual([]);
    expect(await listStoredEntries(server, newKey)).toEqual(['content']);
  });

  it('are deleted when a cascade deletes the record, long after the upload', async () => {
    const account = await createUploader(server);
    const { file_key } = await attachFile(server, account, await uploadPdf(account));
    await cleanUpAfter(49);

    await queryAsOwner(server, 'DELETE FROM accounts WHERE id = $1', [account.id]);

    expect(await listStoredEntries(server, file_key)).toEqual([]);
  });

  it('are deleted with their uploader if no record has them', async () => {
    const account = await createUploader(server);
    const key = await uploadPdf(account);

    await queryAsOwner(server, 'DELETE FROM accounts WHERE id = $1', [account.id]);

    expect(await listStoredEntries(server, key)).toEqual([]);
  });
});

describe('the clean-up of abandoned uploads', () => {
  it('is scheduled every hour', () => {
    expect(CRONTAB).toContain('30 * * * * deleteAbandonedUploads');
  });

  it.each([
    [400, 47, ['upload']],
    [400, 49, []],
    [1000, 47, ['content']],
    [1000, 49, []],
  ])('with %i of 1000 bytes, after %i hours keeps %j', async (byteCount, hourCount, expectedEntries) => {
    const { account, id, content } = await startUpload(server);
    await putChunk(account, id, content, 0, byteCount);

    await cleanUpAfter(hourCount);

    expect(await listStoredEntries(server, id)).toEqual(expectedEntries);
  });

  it('deletes an upload without a chunk after one hour', async () => {
    const { account, id } = await startUpload(server);

    await cleanUpAfter(1);

    expect(await account.client.get(`/media/uploads/${id}`)).toMatchObject({ status: 404 });
  });

  it('keeps a file that a record has', async () => {
    const account = await createUploader(server);
    const { file_key } = await attachFile(server, account, await uploadPdf(account));

    await cleanUpAfter(49);

    expect(await listStoredEntries(server, file_key)).toEqual(['content']);
  });

  it('keeps an expired poster while its video is uploading', async () => {
    const account = await createUploader(server);
    const poster_key = await uploadImage(account);
    await postUpload(account, { ...readSample('landscape.mp4'), poster_key });
    await queryAsOwner(server, "UPDATE uploads SET expires_at = '2020-01-01' WHERE id = $1", [poster_key]);

    await cleanUpAfter(0);

    expect(await listStoredEntries(server, poster_key)).toEqual(['content', 'thumbnail']);
  });

  it('deletes the output of a conversion only if it crashed', async () => {
    const workDirectory = path.join(server.config.STORAGE_DIRECTORY, 'work');
    const crashTime = dayjs().subtract(2, 'hour').toDate();
    await mkdir(path.join(workDirectory, 'running'));
    await mkdir(path.join(workDirectory, 'crashed'));
    await utimes(path.join(workDirectory, 'crashed'), crashTime, crashTime);

    await cleanUpAfter(0);

    expect(await readdir(workDirectory)).toEqual(['running']);
  });
});

describe('a file that the server makes', () => {
  function storeAndAttach(account, sample) {
    return runAs(server, account, async (context) => insertRecord(context, await storeFile(context, sample)));
  }

  it('can be read back', async () => {
    const sample = await createPdfSample();

    const { file_key } = await storeAndAttach(await createUploader(server), sample);

    expect(await readFile(server.fileStorage.getFilePath(file_key, 'content'))).toEqual(sample.content);
  });

  it('gets its poster as a thumbnail', async () => {
    const account = await createUploader(server);
    const { content: poster } = await createImageSample();
    const { file_key } = await storeAndAttach(account, { ...readSample('landscape.mp4'), poster });

    const file = await getData(account.client.get(`/files/${file_key}`));

    expect(await downloadFile(file.thumbnail_url)).toMatchObject({ status: 200 });
  });

  it('is kept if its transaction commits', async () => {
    const { file_key } = await storeAndAttach(await createUploader(server), await createPdfSample());

    await runDelayedJobs();

    expect(await listStoredEntries(server, file_key)).toEqual(['content']);
  });

  it('is deleted if its transaction rolls back', async () => {
    let key;
    const transaction = runAs(server, await createUploader(server), async (context) => {
      key = await storeFile(context, await createPdfSample());
      throw new Error('Simulated failure');
    });
    await expect(transaction).rejects.toThrow('Simulated failure');

    await runDelayedJobs();

    expect(await listStoredEntries(server, key)).toEqual([]);
  });

  it('is deleted if no record takes it', async () => {
    const sample = await createPdfSample();
    const key = await runAs(server, await createUploader(server), (context) => storeFile(context, sample));

    await cleanUpAfter(0);

    expect(await listStoredEntries(server, key)).toEqual([]);
  });
});
