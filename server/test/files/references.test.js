import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile, uploadImage, uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { findRow } from '../../database/query.js';
import { signFile } from '../../repos/files.repo.js';
import { attachFile, createUploader, runAs, setUpFileServer } from '../support/files.js';
import { MISSING_GRANT, queryAs } from '../support/policies.js';

const server = setUpFileServer();

const NOT_ATTACHABLE = /is not an unattached file of account/;

function selectRecordFile(account) {
  return runAs(server, account, async (context) => {
    const row = await findRow(context, sql`SELECT file FROM test_records`);
    return signFile(context, row.file);
  });
}

async function countVisibleFiles(account) {
  const { rowCount } = await queryAs(server, account, 'SELECT FROM files');
  return rowCount;
}

describe('claimFile', () => {
  it("answers 404 for another account's file", async () => {
    const { admin, coach } = await createClubFixture(server);
    const key = await uploadPdf(coach);

    await expect(attachFile(server, admin, key)).rejects.toMatchObject({ status: 404 });
  });

  it('refuses a kind that the record does not take', async () => {
    const account = await createUploader(server);
    const key = await uploadPdf(account);

    await expect(attachFile(server, account, key, { allowedKinds: ['image'] })).rejects.toMatchObject({
      status: 422,
      code: 'FILE_KIND_NOT_ALLOWED',
      details: { kind: 'pdf', allowed_kinds: ['image'] },
    });
  });

  it('lets one of several simultaneous records have the file', async () => {
    const account = await createUploader(server);
    const key = await uploadPdf(account);

    const results = await Promise.allSettled(
      ['test_records', 'restricted_records', 'test_records'].map((tableName) =>
        attachFile(server, account, key, { tableName }),
      ),
    );

    expect(results.map((result) => result.reason?.code ?? 'attached').sort()).toEqual([
      'FILE_ALREADY_ATTACHED',
      'FILE_ALREADY_ATTACHED',
      'attached',
    ]);
  });
});

describe('a file reference, in SQL as the request role', () => {
  const INSERT_RECORD = 'INSERT INTO test_records (file_key) VALUES ($1)';

  it("refuses another account's file", async () => {
    const { admin, coach } = await createClubFixture(server);
    const key = await uploadPdf(coach);

    await expect(queryAs(server, admin, INSERT_RECORD, [key])).rejects.toThrow(NOT_ATTACHABLE);
  });

  it('refuses a file that another table has, even from its uploader', async () => {
    const account = await createUploader(server);
    const key = await uploadPdf(account);
    await attachFile(server, account, key, { tableName: 'restricted_records' });

    await expect(queryAs(server, account, INSERT_RECORD, [key])).rejects.toThrow(NOT_ATTACHABLE);
  });

  it('refuses an attached file in an update', async () => {
    const account = await createUploader(server);
    const key = await uploadPdf(account);
    await attachFile(server, account, key, { tableName: 'restricted_records' });
    await queryAs(server, account, INSERT_RECORD, [null]);

    await expect(queryAs(server, account, 'UPDATE test_records SET file_key = $1', [key])).rejects.toThrow(
      NOT_ATTACHABLE,
    );
  });

  it('keeps the file when another editor saves the same key', async () => {
    const { coach, family } = await createClubFixture(server);
    await attachFile(server, coach, await uploadPdf(coach), { reader: family });

    await queryAs(server, family, 'UPDATE test_records SET file_key = file_key');

    expect(await countVisibleFiles(family)).toBe(1);
  });

  it.each([
    'UPDATE files SET record_table = NULL',
    'UPDATE files SET is_restricted = false',
    'DELETE FROM files',
    'INSERT INTO files (key) VALUES (gen_random_uuid())',
    'SELECT FROM uploads',
  ])('denies: %s', async (statement) => {
    await expect(queryAs(server, await createUploader(server), statement)).rejects.toThrow(MISSING_GRANT);
  });
});

describe("a file's row", () => {
  it('is visible only to its uploader until it is attached', async () => {
    const { admin, coach } = await createClubFixture(server);

    await uploadPdf(coach);

    expect(await Promise.all([coach, admin].map(countVisibleFiles))).toEqual([1, 0]);
  });

  it('is visible to the readers of its record', async () => {
    const { admin, coach, family } = await createClubFixture(server);

    await attachFile(server, coach, await uploadPdf(coach), { reader: family });

    expect(await Promise.all([coach, family, admin].map(countVisibleFiles))).toEqual([1, 1, 0]);
  });

  it('is hidden from an uploader who loses the record', async () => {
    const { coach, family } = await createClubFixture(server);
    await attachFile(server, coach, await uploadPdf(coach), { reader: family });

    await queryAs(server, family, 'UPDATE test_records SET author_id = reader_id');

    expect(await countVisibleFiles(coach)).toBe(0);
  });
});

describe('the file object', () => {
  it('describes the file of a record', async () => {
    const account = await createUploader(server);
    const key = await uploadImage(account);
    await attachFile(server, account, key);

    expect(await selectRecordFile(account)).toEqual({
      key,
      kind: 'image',
      mime: 'image/jpeg',
      file_name: 'photo.jpg',
      size_bytes: expect.any(Number),
      width: 120,
      height: 80,
      duration_ms: null,
      url: expect.stringContaining(`/files/${key}/content?expires=`),
      thumbnail_url: expect.stringContaining('&variant=thumbnail'),
      expires_at: expect.any(Date),
    });
  });

  it('describes the file that replaced another', async () => {
    const account = await createUploader(server);
    await attachFile(server, account, await uploadImage(account));
    const key = await uploadPdf(account);

    await queryAs(server, account, 'UPDATE test_records SET file_key = $1', [key]);

    expect(await selectRecordFile(account)).toMatchObject({ key, kind: 'pdf' });
  });

  it('is null once the file is removed', async () => {
    const account = await createUploader(server);
    await attachFile(server, account, await uploadPdf(account));

    await queryAs(server, account, 'UPDATE test_records SET file_key = NULL');

    expect(await selectRecordFile(account)).toBeNull();
  });

  it('is null for a record without a file', async () => {
    const account = await createUploader(server);
    await queryAs(server, account, 'INSERT INTO test_records DEFAULT VALUES');

    expect(await selectRecordFile(account)).toBeNull();
  });
});

describe('GET /files/:key', () => {
  it("gives a working URL to a reader of the file's record", async () => {
    const { coach, family } = await createClubFixture(server);
    const { file_key } = await attachFile(server, coach, await uploadPdf(coach), { reader: family });

    const file = await getData(family.client.get(`/files/${file_key}`));

    expect(await downloadFile(file.url)).toMatchObject({ status: 200 });
  });

  it('answers 404 to anyone else', async () => {
    const { admin, coach } = await createClubFixture(server);
    const { file_key } = await attachFile(server, coach, await uploadPdf(coach));

    expect(await admin.client.get(`/files/${file_key}`)).toMatchObject({ status: 404 });
  });

  it('answers 404 for a file that no record has', async () => {
    const account = await createUploader(server);

    expect(await account.client.get(`/files/${await uploadPdf(account)}`)).toMatchObject({ status: 404 });
  });
});

describe('a restricted file', () => {
  async function createRestrictedFile() {
    const account = await createUploader(server);
    const key = await uploadImage(account);
    await attachFile(server, account, key, { tableName: 'restricted_records' });
    return { account, key };
  }

  it('has no URL from GET /files/:key, even for its uploader', async () => {
    const { account, key } = await createRestrictedFile();

    expect(await account.client.get(`/files/${key}`)).toMatchObject({ status: 404 });
  });

  it.each(['url', 'thumbnail_url'])('is not served at a correctly signed %s', async (field) => {
    const { account, key } = await createRestrictedFile();

    const file = await runAs(server, account, (context) => signFile(context, { key, has_thumbnail: true }));

    expect(await downloadFile(file[field])).toMatchObject({ status: 404 });
  });
});
