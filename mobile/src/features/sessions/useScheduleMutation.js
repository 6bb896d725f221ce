import { useMutation } from '@tanstack/react-query';
import { invalidateResources } from '../../services/queryClient';

function invalidateSchedule() {
  invalidateResources(['players', 'session-series', 'sessions', 'setup']);
}

/** A write to a session or a series. A refusal refetches too, since it often means that the data is old. */
export function useScheduleMutation(mutationFn) {
  return useMutation({ mutationFn, onSettled: invalidateSchedule });
}
