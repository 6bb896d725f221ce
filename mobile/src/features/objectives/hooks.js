import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { showErrorToast } from '../../components/toast';
import { useAccount } from '../../services/accountStore';
import { fetchAllPages } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { fetchObjectivePage, saveAchievement } from './api';

export function invalidateObjectives() {
  return invalidateResources(['objectives']);
}

/** Resolves to one record per quarter and organisation, the latest quarter first. */
export function fetchObjectives(playerId) {
  return fetchAllPages((page) => fetchObjectivePage({ player_id: playerId, ...page }));
}

export function useObjectives(playerId, options) {
  return useQuery({
    queryKey: ['objectives', 'list', playerId],
    queryFn: () => fetchObjectives(playerId),
    ...options,
  });
}

/** Queries the objectives that the account's own organisation set. */
export function useOwnObjectives(playerId) {
  const { org_id } = useAccount();
  return useObjectives(playerId, {
    select: (objectives) => objectives.filter((objective) => objective.org_id === org_id),
  });
}

/** Returns the `achievedItems` of `objective`, with the taps that are still being saved, and `toggleItem`. */
export function useAchievements(objective) {
  const mutationKey = ['objectives', objective.id];
  const { mutate } = useMutation({
    mutationKey,
    // Sends quick taps in order.
    scope: { id: objective.id },
    mutationFn: (achievement) => saveAchievement(objective.id, achievement),
    onError: showErrorToast,
    // After a failure, the tap is undone at once: offline, the refetch would wait for the network.
    onSettled: (_data, error) => {
      const refetch = invalidateObjectives();
      return error ? undefined : refetch;
    },
  });
  const pendingAchievements = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  const achievedItems = objective.items.filter(
    (item) =>
      pendingAchievements.findLast((achievement) => achievement.item === item)?.is_achieved ??
      objective.achieved_items.includes(item),
  );
  return {
    achievedItems,
    toggleItem: (item) => mutate({ item, is_achieved: !achievedItems.includes(item) }),
  };
}
