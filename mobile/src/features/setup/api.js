import { apiClient } from '../../services/apiClient';

export async function fetchSetupProgress() {
  const response = await apiClient.get('/organisation/setup');
  return response.data.data;
}
