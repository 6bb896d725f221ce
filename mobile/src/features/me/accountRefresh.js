import { QueryObserver } from '@tanstack/react-query';
import { useAccountStore } from '../../services/accountStore';
import { queryClient } from '../../services/queryClient';
import { fetchOwnAccount } from './api';

const QUERY_KEY = ['me'];

/** Stores the account that a write returned, and cancels any older fetch that would overwrite it. */
export function setOwnAccount(account) {
  queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData(QUERY_KEY, account);
}

/** Copies each fetch of the `['me']` query into the account store. Returns a stop function. */
export function startAccountRefresh() {
  const observer = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn: fetchOwnAccount });
  return observer.subscribe(({ data, isSuccess, isFetchedAfterMount }) => {
    if (isSuccess && isFetchedAfterMount && data !== useAccountStore.getState().account) {
      useAccountStore.setState({ account: data });
    }
  });
}
