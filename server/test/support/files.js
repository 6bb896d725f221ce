import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createOrganisation } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile, uploadFile } from '@tamis/dev/testing/fileFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { beforeAll } from 'vitest';
import { createOwnerContext, runAsAccount } from '../../database/context.js';
import { findRow } from '../../database/query.js';
import { claimFile } from '../../services/files.service.js';
import { setUpServer } from './server.js';

function createRecordTable(server, tableName, isRestricted) {
  return server.database.owner.query(`
    CREATE TABLE ${tableName} (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      author_id uuid NOT NULL DEFAULT get_account_id() REFERENCES accounts ON DELETE CASCADE,
      reader_id uuid,
      file_key uuid
    );
    ALTER TABLE ${tableName} ENABLE ROW LEVEL SECURITY;
    GRANT ALL ON ${tableName} TO ${pg.escapeIdentifier(server.database.requestRole)};
    CREATE POLICY manage_own ON ${tableName} USING (get_account_id() IN (author_id, reader_id));
    CALL add_file_reference('${tableName}', 'file_key', is_restricted => ${isRestricted});
  `);
}

/** Returns `server` with the tables `test_records` and `restricted_records`, which stand for any feature's. */
export function setUpFileServer(server = setUpServer()) {
  beforeAll(async () => {
    await createRecordTable(server, 'test_records', false);
    await server.database.owner.query("CALL add_file_description('test_records', 'file_key')");
    await createRecordTable(server, 'restricted_records', true);
  });
  return server;
}

export async function createUploader(server) {
  return createActiveAccount(server, await createOrganisation(server), { role: 'coach' });
}

export function runAs(server, account, work) {
  return runAsAccount({ ...createOwnerContext(server), baseUrl: server.url }, account, work);
}

/** Attaches the file as a feature's service does, and returns the record. */
export async function insertRecord(context, fileKey, options = {}) {
  const { tableName = 'test_records', allowedKinds = ['image', 'video', 'audio', 'pdf'], reader } = options;
  await claimFile(context, fileKey, allowedKinds);
  return findRow(
    context,
    sql`INSERT INTO ${raw(tableName)} (file_key, reader_id) VALUES (${fileKey}, ${reader?.id}) RETURNING *`,
  );
}

export function attachFile(server, account, fileKey, options) {
  return runAs(server, account, (context) => insertRecord(context, fileKey, options));
}

/** Attaches the file, and returns its `file` object with the downloaded `content`. */
export async function attachAndDownload(server, account, fileKey) {
  await attachFile(server, account, fileKey);
  const file = await getData(account.client.get(`/files/${fileKey}`));
  const { content } = await downloadFile(file.url);
  return { ...file, content };
}

/** Uploads `sample` as a new account, and returns what `attachAndDownload` returns. */
export async function uploadAndDownload(server, sample) {
  const account = await createUploader(server);
  return attachAndDownload(server, account, await uploadFile(account, sample));
}

/** Lists what the storage holds for `key` once the due jobs have run: `upload`, `content`, `thumbnail`. */
export async function listStoredEntries(server, key) {
  await waitForJobs(server);
  const entries = await readdir(server.config.STORAGE_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && path.join(entry.parentPath, entry.name).includes(key))
    .map((entry) => (entry.name === key ? 'upload' : entry.name))
    .sort();
}
