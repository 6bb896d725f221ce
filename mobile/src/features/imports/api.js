import { apiClient } from '../../services/apiClient';
import { BINARY_TRANSPORT } from '../../services/filesApi';

const IMPORT_TIMEOUT_MS = 120_000;

/** Sends the file's `bytes` with the route's `params`. An array goes as JSON. */
export async function postImport(bytes, params, signal) {
  const entries = Object.entries(params).map(([name, value]) => [
    name,
    Array.isArray(value) ? JSON.stringify(value) : value,
  ]);
  const response = await apiClient.post('/imports/players', bytes, {
    ...BINARY_TRANSPORT,
    headers: { 'Content-Type': 'application/octet-stream' },
    params: Object.fromEntries(entries),
    timeout: IMPORT_TIMEOUT_MS,
    signal,
  });
  return response.data.data;
}
