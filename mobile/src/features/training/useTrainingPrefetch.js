import { useEffect } from 'react';
import { useAccount } from '../../services/accountStore';
import { getCursorListOptions } from '../../services/pagination';
import { queryClient } from '../../services/queryClient';
import { startPrefetch } from '../../services/refetchDeferral';
import { getProgrammesQueryOptions } from '../physicalProgrammes/hooks';
import { getLogListOptions } from './hooks';

function prefetchTraining({ id }) {
  return Promise.all([
    queryClient.infiniteQuery(getCursorListOptions(getLogListOptions(id))),
    queryClient.query(getProgrammesQueryOptions(id)),
  ]);
}

/** Caches the programmes and logs of every linked child, for a gym or a park without signal. */
export function useTrainingPrefetch() {
  const { players } = useAccount();
  useEffect(() => startPrefetch(() => Promise.all(players.map(prefetchTraining))), [players]);
}
