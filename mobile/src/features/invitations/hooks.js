import { useMutation } from '@tanstack/react-query';
import { invalidateResources } from '../../services/queryClient';
import { sendInvitations } from './api';

export function useSendInvitations() {
  return useMutation({
    mutationFn: sendInvitations,
    // After a lost response, the invitations may have been sent too.
    onSettled: () => {
      invalidateResources(['accounts', 'setup']);
    },
  });
}
