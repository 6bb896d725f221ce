import { useMutation } from '@tanstack/react-query';
import { useAccountStore } from '../../services/accountStore';
import { cacheRecord, invalidateResources } from '../../services/queryClient';
import { setOwnAccount } from '../me/accountRefresh';
import * as api from './api';

function handleAccountSaved(account) {
  cacheRecord('accounts', account);
  if (account.id === useAccountStore.getState().account.id) {
    setOwnAccount(account);
  }
  // Groups, players, sessions and classes carry the names of accounts.
  invalidateResources(['accounts', 'coaches', 'groups', 'players', 'session-series', 'sessions', 'setup']);
}

function handleFamilyLinkSaved() {
  return invalidateResources(['accounts', 'players', 'setup']);
}

export function useCreateAccount() {
  return useMutation({ mutationFn: api.createAccount, onSuccess: handleAccountSaved });
}

export function useUpdateAccount(accountId) {
  return useMutation({
    mutationFn: (changes) => api.updateAccount(accountId, changes),
    onSuccess: handleAccountSaved,
  });
}

export function useResendActivation() {
  return useMutation({ mutationFn: api.resendActivation, onSuccess: handleAccountSaved });
}

export function useSuspendAccount() {
  return useMutation({ mutationFn: api.suspendAccount, onSuccess: handleAccountSaved });
}

export function useReactivateAccount() {
  return useMutation({ mutationFn: api.reactivateAccount, onSuccess: handleAccountSaved });
}

export function useCreateFamilyLink() {
  return useMutation({ mutationFn: api.createFamilyLink, onSuccess: handleFamilyLinkSaved });
}

export function useDeleteFamilyLink() {
  return useMutation({ mutationFn: api.deleteFamilyLink, onSuccess: handleFamilyLinkSaved });
}
