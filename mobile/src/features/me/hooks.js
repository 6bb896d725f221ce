import { useMutation } from '@tanstack/react-query';
import { setOwnAccount } from './accountRefresh';
import { confirmEmail } from './api';

export function useConfirmEmail() {
  return useMutation({ mutationFn: confirmEmail, onSuccess: setOwnAccount });
}
