import { MANAGER_ROLES } from '@tamis/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount, useAudience } from '../../services/accountStore';
import { invalidateQueries, queryClient } from '../../services/queryClient';
import { createShare, fetchShares, revokeShare } from './api';

function getQueryKey(playerId) {
  return ['shares', playerId];
}

export function useShares(playerId, options) {
  return useQuery({ queryKey: getQueryKey(playerId), queryFn: () => fetchShares(playerId), ...options });
}

/** `data` is null if the account may not see that share. */
export function useShare(playerId, targetOrgId) {
  return useShares(playerId, {
    select: (shares) => shares.find((share) => share.target_org_id === targetOrgId) ?? null,
  });
}

export function useCanManageShares(player) {
  const { role, org_id } = useAccount();
  const isOwnActivePlayer = player?.org_id === org_id && !player.archived_at;
  return useAudience() === 'staff' && MANAGER_ROLES.includes(role) && isOwnActivePlayer;
}

function handleShareChange(savedShare) {
  queryClient.setQueryData(getQueryKey(savedShare.player_id), (shares) =>
    shares?.map((share) => (share.target_org_id === savedShare.target_org_id ? savedShare : share)),
  );
  // The recipient's records join or leave every list about the player.
  invalidateQueries();
}

export function useCreateShare() {
  return useMutation({ mutationFn: createShare, onSuccess: handleShareChange });
}

export function useRevokeShare() {
  return useMutation({ mutationFn: revokeShare, onSuccess: handleShareChange });
}
