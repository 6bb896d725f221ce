import { useMutation, useQuery } from '@tanstack/react-query';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { fetchAllPages, keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import {
  cacheRecord,
  findCachedRecord,
  invalidateQueries,
  invalidateResources,
} from '../../services/queryClient';
import {
  deleteDocument,
  fetchDocument,
  fetchDocumentPage,
  fetchEligibleReaderPage,
  fetchOpeningPage,
  updateDocument,
} from './api';

// Nothing medical is stored on the phone, and each screen asks the server again who may read it.
const MEDICAL_QUERY_OPTIONS = { meta: MEMORY_ONLY_QUERY_META, staleTime: 0 };

export function useMedicalDocuments(playerId) {
  return useQuery({
    queryKey: ['medical', 'list', playerId],
    queryFn: () => fetchAllPages((page) => fetchDocumentPage({ player_id: playerId, ...page })),
    ...MEDICAL_QUERY_OPTIONS,
  });
}

/** While `isPlaceholderData`, the record comes from a list and has no `file`, `readers` or `can_delete`. */
export function useMedicalDocument(documentId) {
  return useQuery({
    queryKey: ['medical', 'detail', documentId],
    queryFn: () => fetchDocument(documentId),
    placeholderData: () => findCachedRecord('medical', documentId),
    ...MEDICAL_QUERY_OPTIONS,
  });
}

export function useEligibleReaders(playerId, search, options) {
  const filters = { player_id: playerId, search: search.trim() || undefined };
  return useCursorList({
    queryKey: ['medical', 'eligible-readers', filters],
    fetchPage: (page) => fetchEligibleReaderPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
    ...MEDICAL_QUERY_OPTIONS,
    ...options,
  });
}

export function useOpenings(documentId) {
  return useCursorList({
    queryKey: ['medical', 'openings', documentId],
    fetchPage: (page) => fetchOpeningPage(documentId, page),
    ...MEDICAL_QUERY_OPTIONS,
  });
}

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
