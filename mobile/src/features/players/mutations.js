import { useMutation } from '@tanstack/react-query';
import { invalidateResources, queryClient } from '../../services/queryClient';
import { createPlayer, updatePlayer } from './api';

export function handlePlayerSaved(player) {
  queryClient.setQueryData(['players', 'detail', player.id], player);
  // Accounts, groups, sessions and classes carry the names and photos of their players.
  invalidateResources(['accounts', 'groups', 'me', 'players', 'session-series', 'sessions', 'setup']);
}

export function useCreatePlayer() {
  return useMutation({ mutationFn: createPlayer, onSuccess: handlePlayerSaved });
}

export function useUpdatePlayer(playerId) {
  return useMutation({
    mutationFn: (changes) => updatePlayer(playerId, changes),
    onSuccess: handlePlayerSaved,
  });
}
