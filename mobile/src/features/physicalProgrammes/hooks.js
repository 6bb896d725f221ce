import { useMutation, useQuery } from '@tanstack/react-query';
import { invalidateQueries, queryClient } from '../../services/queryClient';
import { createProgramme, deleteProgramme, fetchProgrammes, updateProgramme } from './api';

export function getProgrammesQueryOptions(playerId) {
  return { queryKey: ['physical-programmes', playerId], queryFn: () => fetchProgrammes(playerId) };
}

export function usePhysicalProgrammes(playerId) {
  return useQuery(getProgrammesQueryOptions(playerId));
}

/** Returns the one of `programmes` that the organisation of `account` edits, if it has one. */
export function findOwnProgramme(programmes, account) {
  return programmes.find((programme) => programme.org_id === account.org_id);
}

// A refusal refetches too, since it means that the cached version is outdated.
function useProgrammeMutation(playerId, mutationFn, updateProgrammes) {
  const { queryKey } = getProgrammesQueryOptions(playerId);
  return useMutation({
    mutationFn,
    onSuccess: (result) =>
      queryClient.setQueryData(queryKey, (programmes = []) => updateProgrammes(programmes, result)),
    onSettled() {
      invalidateQueries({ queryKey });
    },
  });
}

function omitProgramme(programmes, { id }) {
  return programmes.filter((programme) => programme.id !== id);
}

/** Returns a mutation of `{ baseProgramme, exercises }`. Without `baseProgramme`, it creates one. */
export function useSaveProgramme(playerId) {
  return useProgrammeMutation(
    playerId,
    ({ baseProgramme, exercises }) =>
      baseProgramme ? updateProgramme(baseProgramme, exercises) : createProgramme(playerId, exercises),
    (programmes, savedProgramme) => [savedProgramme, ...omitProgramme(programmes, savedProgramme)],
  );
}

/** Returns a mutation of the programme, at the version that the user saw. */
export function useDeleteProgramme(playerId) {
  return useProgrammeMutation(
    playerId,
    (programme) => deleteProgramme(programme).then(() => programme),
    omitProgramme,
  );
}
