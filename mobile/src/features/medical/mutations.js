import { useMutation } from '@tanstack/react-query';
import { cacheRecord, invalidateQueries, invalidateResources } from '../../services/queryClient';
import { deleteDocument, updateDocument } from './api';

export function invalidateDocumentLists() {
  return invalidateQueries({ queryKey: ['medical', 'list'] });
}

export function invalidateOpenings(documentId) {
  return invalidateQueries({ queryKey: ['medical', 'openings', documentId] });
}

export function useUpdateDocument(documentId) {
  return useMutation({
    mutationFn: (changes) => updateDocument(documentId, changes),
    onSuccess(document) {
      cacheRecord('medical', document);
      invalidateDocumentLists();
    },
  });
}

export function useDeleteDocument(documentId) {
  return useMutation({
    mutationFn: () => deleteDocument(documentId),
    onSuccess() {
      invalidateDocumentLists();
      invalidateResources(['notifications']);
    },
  });
}
