import { apiClient } from '../../services/apiClient';

export async function fetchReviewPage(params) {
  const response = await apiClient.get('/reviews', { params });
  return response.data;
}

export async function fetchReview(reviewId) {
  const response = await apiClient.get(`/reviews/${reviewId}`);
  return response.data.data;
}

export async function fetchWorklistPage(params) {
  const response = await apiClient.get('/reviews/worklist', { params });
  return response.data;
}

export async function fetchWorklistCounts(params) {
  const response = await apiClient.get('/reviews/worklist/counts', { params });
  return response.data.data;
}

export async function createReview(fields) {
  const response = await apiClient.post('/reviews', fields);
  return response.data.data;
}

export async function updateReview(reviewId, changes) {
  const response = await apiClient.patch(`/reviews/${reviewId}`, changes);
  return response.data.data;
}

export async function deleteReview(reviewId) {
  await apiClient.delete(`/reviews/${reviewId}`);
}
