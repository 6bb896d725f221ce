import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCursorList } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { createRemarks, fetchRemarkPage, updateRemark } from './api';

export function invalidateRemarks() {
  return invalidateResources(['remarks']);
}

export function useRemarks(playerId) {
  return useCursorList({
    queryKey: ['remarks', 'list', playerId],
    fetchPage: (page) => fetchRemarkPage({ player_id: playerId, ...page }),
  });
}

export function useCreateRemarks() {
  // One id per form, so that sending again after a lost response creates no duplicate.
  const [batchId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (fields) => createRemarks({ ...fields, batch_id: batchId }),
    onSuccess: invalidateRemarks,
  });
}

export function useUpdateRemark(remarkId) {
  return useMutation({
    mutationFn: (changes) => updateRemark(remarkId, changes),
    onSuccess: invalidateRemarks,
  });
}
