import { useQuery } from '@tanstack/react-query';
import { keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { createDetailQueryOptions } from '../../services/queryClient';
import { fetchAccount, fetchAccountPage, fetchCoachPage } from './api';

/** Queries accounts page by page, with the parameters of `GET /accounts`. A blank `search` is left out. */
export function useAccounts({ search, ...otherFilters }, options) {
  const filters = { ...otherFilters, search: search || undefined };
  return useCursorList({
    queryKey: ['accounts', 'list', filters],
    fetchPage: (page) => fetchAccountPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
    ...options,
  });
}

/** Queries any account of the organisation. `useAccount` returns the signed-in one. */
export function useManagedAccount(accountId) {
  return useQuery({
    ...createDetailQueryOptions('accounts', accountId),
    queryFn: () => fetchAccount(accountId),
  });
}

export function useCoaches(search) {
  const filters = { search: search || undefined };
  return useCursorList({
    queryKey: ['coaches', 'list', filters],
    fetchPage: (page) => fetchCoachPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
  });
}
