import { apiClient } from '../../services/apiClient';

export async function fetchAssessmentPage(params) {
  const response = await apiClient.get('/assessments', { params });
  return response.data;
}

export async function saveAssessment(fields) {
  const response = await apiClient.post('/assessments', fields);
  return response.data.data;
}

export async function createPreview(assessmentId, fields) {
  const response = await apiClient.post(`/assessments/${assessmentId}/preview`, fields);
  return response.data.data;
}

export async function publishAssessment(assessmentId, fields) {
  await apiClient.post(`/assessments/${assessmentId}/publish`, fields);
}

export async function deleteAssessment({ id, version }) {
  await apiClient.delete(`/assessments/${id}`, { params: { version } });
}
