import { useMutation } from '@tanstack/react-query';
import { cacheRecord, invalidateQueries, invalidateResources } from '../../services/queryClient';
import { archivePlayer, createPlayer, restorePlayer, updatePlayer } from './api';

export function handlePlayerSaved(player) {
  cacheRecord('players', player);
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

export function useSetPlayerArchived(playerId) {
  return useMutation({
    mutationFn: (isArchived) => (isArchived ? archivePlayer(playerId) : restorePlayer(playerId)),
    onSuccess: (player) => {
      cacheRecord('players', player);
      // The player joins or leaves nearly every list.
      invalidateQueries();
    },
  });
}
