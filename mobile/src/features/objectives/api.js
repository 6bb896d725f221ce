import { apiClient } from '../../services/apiClient';

export async function fetchObjectivePage(params) {
  const response = await apiClient.get('/objectives', { params });
  return response.data;
}

export async function saveObjective(fields) {
  await apiClient.post('/objectives', fields);
}

export async function saveAchievement(objectiveId, fields) {
  await apiClient.post(`/objectives/${objectiveId}/achievement`, fields);
}

export async function deleteObjective({ id, version }) {
  await apiClient.delete(`/objectives/${id}`, { params: { version } });
}
