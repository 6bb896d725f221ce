import { keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { useDetailQuery } from '../../services/useDetailQuery';
import { fetchAccount, fetchAccountPage, fetchCoachPage } from './api';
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
