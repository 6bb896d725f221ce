import { apiClient } from '../../services/apiClient';

export async function fetchClubPage(params) {
  const response = await apiClient.get('/clubs', { params });
  return response.data;
}
