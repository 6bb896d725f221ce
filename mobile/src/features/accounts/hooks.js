import { useMutation } from '@tanstack/react-query';
import { useAccountStore } from '../../services/accountStore';
import { keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { cacheRecord, invalidateResources } from '../../services/queryClient';
import { useDetailQuery } from '../../services/useDetailQuery';
import { setOwnAccount } from '../me/accountRefresh';
import {
  createAccount,
  createFamilyLink,
  deleteFamilyLink,
  fetchAccount,
  fetchAccountPage,
  fetchCoachPage,
  reactivateAccount,
  resendActivation,
  suspendAccount,
  updateAccount,
} from './api';
import { toStatusFilters } from './displayStatus';

/** Queries accounts page by page, with the parameters of `GET /accounts`. `status` is a display status. */
export function useAccounts({ search, status, ...otherFilters }, options) {
  const filters = { ...otherFilters, ...toStatusFilters(status), search: search || undefined };
  return useCursorList({
    queryKey: ['accounts', 'list', filters],
    fetchPage: (page) => fetchAccountPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
    ...options,
  });
}

/** Queries any account of the organisation. `useAccount` returns the signed-in one. */
export function useManagedAccount(accountId) {
  return useDetailQuery('accounts', accountId, { queryFn: () => fetchAccount(accountId) });
}

export function useCoaches(search) {
  const filters = { search: search || undefined };
  return useCursorList({
    queryKey: ['coaches', 'list', filters],
    fetchPage: (page) => fetchCoachPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
  });
}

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

// A refusal means that the cached account is stale, for example activated in the meantime.
function handleRefusal(error) {
  if (!error.isTransient) invalidateResources(['accounts']);
}

export function useCreateAccount() {
  return useMutation({ mutationFn: createAccount, onSuccess: handleAccountSaved });
}

export function useUpdateAccount(accountId) {
  return useMutation({
    mutationFn: (changes) => updateAccount(accountId, changes),
    onSuccess: handleAccountSaved,
  });
}

export function useResendActivation() {
  return useMutation({ mutationFn: resendActivation, onSuccess: handleAccountSaved, onError: handleRefusal });
}

export function useSuspendAccount() {
  return useMutation({ mutationFn: suspendAccount, onSuccess: handleAccountSaved, onError: handleRefusal });
}

export function useReactivateAccount() {
  return useMutation({
    mutationFn: reactivateAccount,
    onSuccess: handleAccountSaved,
    onError: handleRefusal,
  });
}

export function useCreateFamilyLink() {
  return useMutation({
    mutationFn: createFamilyLink,
    onSuccess: handleFamilyLinkSaved,
    onError: handleRefusal,
  });
}

export function useDeleteFamilyLink() {
  return useMutation({
    mutationFn: deleteFamilyLink,
    onSuccess: handleFamilyLinkSaved,
    onError: handleRefusal,
  });
}
