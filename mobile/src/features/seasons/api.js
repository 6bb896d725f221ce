import { apiClient } from '../../services/apiClient';

const COPY_TIMEOUT_MS = 60_000;

export async function copySeries(fields) {
  const config = { timeout: COPY_TIMEOUT_MS, isLongRunning: true };
  const response = await apiClient.post('/session-series/copies', fields, config);
  return response.data.data;
}
