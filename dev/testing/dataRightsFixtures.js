import { unzipSync } from 'fflate';
import { getData } from './apiClient.js';
import { downloadFile } from './fileFixtures.js';

/** Asks to erase `player`, or without one the account itself. Resolves to the response. */
export function postDeletionRequest(account, player) {
  return account.client.post('/deletion-requests', { player_id: player?.id });
}

export function requestDeletion(account, player) {
  return getData(postDeletionRequest(account, player));
}

export function listDeletionRequests(account) {
  return getData(account.client.get('/deletion-requests'));
}

export function erasePlayer(admin, player) {
  return getData(admin.client.delete(`/players/${player.id}`));
}

export function eraseAccount(admin, account) {
  return getData(admin.client.delete(`/accounts/${account.id}`));
}

export function readAuditLog(admin, filters) {
  return getData(admin.client.get('/audit-entries', filters));
}

export async function getExportUrl(guardian, player, query) {
  const { url } = await getData(guardian.client.get(`/players/${player.id}/export/url`, query));
  return url;
}

/** Returns the entries of the ZIP `content` as buffers, by path. */
export function readZip(content) {
  const entries = Object.entries(unzipSync(content));
  return Object.fromEntries(entries.map(([entryPath, bytes]) => [entryPath, Buffer.from(bytes)]));
}

export async function downloadExport(guardian, player, query) {
  const { status, content } = await downloadFile(await getExportUrl(guardian, player, query));
  if (status !== 200) {
    throw new Error(`The export failed with ${status}: ${content}`);
  }
  return readZip(content);
}
