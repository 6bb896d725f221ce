import { useMutation, useQuery } from '@tanstack/react-query';
import { openLink } from '../../components/LinkedText';
import { showErrorToast } from '../../components/toast';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { fetchExportSummary, fetchExportUrl } from './api';

export function useExportSummary(playerId) {
  return useQuery({
    queryKey: ['export-summaries', playerId],
    queryFn: () => fetchExportSummary(playerId),
    // Not persisted, because the response counts medical documents.
    meta: MEMORY_ONLY_QUERY_META,
    staleTime: 0,
  });
}

/**
 * `mutate(scope)` hands the archive's URL to the phone's browser, whose download manager takes gigabytes in the
 * background. Nothing, medical files included, passes through the app's storage.
 */
export function useExportDownload(playerId) {
  return useMutation({
    mutationFn: (scope) => fetchExportUrl(playerId, scope),
    onSuccess: (url) => openLink(url),
    onError: showErrorToast,
  });
}
