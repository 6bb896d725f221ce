import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/**
 * Explains why `query` has no data: it is offline, its record is unavailable, it failed, or it is loading.
 * `unavailableProps` are EmptyState props that name the kind of record.
 */
export function QueryFallback({ query, skeleton = <Skeleton />, unavailableProps }) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('query.offlineTitle')}
        message={t('query.offlineMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState error={query.error} unavailableProps={unavailableProps} onRetry={() => query.refetch()} />
    );
  }
  return skeleton;
}
