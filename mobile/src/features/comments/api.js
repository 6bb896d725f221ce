import { apiClient } from '../../services/apiClient';

export async function fetchCommentPage(postId, params) {
  const response = await apiClient.get(`/media/posts/${postId}/comments`, { params });
  return response.data;
}

export async function createComment(postId, body) {
  const response = await apiClient.post(`/media/posts/${postId}/comments`, { body });
  return response.data.data;
}

export async function updateComment(commentId, body) {
  const response = await apiClient.patch(`/media/comments/${commentId}`, { body });
  return response.data.data;
}

export async function deleteComment(commentId) {
  await apiClient.delete(`/media/comments/${commentId}`);
}
