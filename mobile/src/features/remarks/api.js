import { apiClient } from '../../services/apiClient';

export async function fetchRemarkPage(params) {
  const response = await apiClient.get('/remarks', { params });
  return response.data;
}

export async function createRemarks(fields) {
  const response = await apiClient.post('/remarks', fields);
  return response.data.data;
}

export async function updateRemark(remarkId, changes) {
  await apiClient.patch(`/remarks/${remarkId}`, changes);
}

export async function deleteRemark(remarkId, params) {
  await apiClient.delete(`/remarks/${remarkId}`, { params });
}
