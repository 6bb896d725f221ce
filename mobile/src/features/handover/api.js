import { apiClient } from '../../services/apiClient';

export async function fetchAssignmentCounts(accountId) {
  const response = await apiClient.get(`/accounts/${accountId}/assignments`);
  return response.data.data;
}

export async function handOverAssignments(accountId, coachId) {
  await apiClient.post(`/accounts/${accountId}/handover`, { coach_id: coachId });
}
