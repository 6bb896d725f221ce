import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * A `useMutation` whose `mutationFn` receives the fields with a client-generated `id`. Equal fields keep their
 * id until a request succeeds, so a retry after a lost response creates nothing twice.
 */
export function useIdempotentMutation({ mutationFn, ...options }) {
  const idsRef = useRef({});

  async function sendFields(fields) {
    const key = JSON.stringify(fields);
    idsRef.current[key] ??= randomUUID();
    const record = await mutationFn({ ...fields, id: idsRef.current[key] });
    idsRef.current = {};
    return record;
  }

  return useMutation({ ...options, mutationFn: sendFields });
}
