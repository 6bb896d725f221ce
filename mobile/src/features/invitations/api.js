import { apiClient } from '../../services/apiClient';

export async function sendInvitations(recipients) {
  const response = await apiClient.post('/invitations', { recipients });
  return response.data.data;
}
