import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/toast';
import { useAccount } from '../../services/accountStore';
import { fetchAllPages } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import {
  createDeletionRequest,
  declineDeletionRequest,
  fetchDeletionRequestPage,
  withdrawDeletionRequest,
} from './api';

/** Queries the pending requests, oldest first: an admin's are the organisation's. */
export function useDeletionRequests() {
  return useQuery({
    queryKey: ['deletion-requests'],
    queryFn: () => fetchAllPages(fetchDeletionRequestPage),
  });
}

/** Returns the pending request for `playerId` or, without one, for the signed-in account. */
export function useDeletionRequest(playerId) {
  const account = useAccount();
  const { data: requests } = useDeletionRequests();
  return requests?.find((request) =>
    playerId ? request.player_id === playerId : request.account_id === account.id,
  );
}

/** A mutation that creates, withdraws or declines a request, and reports its outcome in a toast. */
function useDeletionRequestMutation(mutationFn, successMessageKey) {
  const { t } = useTranslation('erasure');

  async function handleSuccess() {
    await invalidateResources(['deletion-requests']);
    showToast({ message: t(successMessageKey) });
  }

  function handleError(error) {
    showErrorToast(error);
    // Someone else may have closed the request meanwhile.
    invalidateResources(['deletion-requests']);
  }

  return useMutation({ mutationFn, onSuccess: handleSuccess, onError: handleError });
}

export function useCreateDeletionRequest() {
  return useDeletionRequestMutation(createDeletionRequest, 'request.sent');
}

export function useWithdrawDeletionRequest() {
  return useDeletionRequestMutation(withdrawDeletionRequest, 'request.withdrawn');
}

export function useDeclineDeletionRequest() {
  return useDeletionRequestMutation(declineDeletionRequest, 'decline.success');
}
