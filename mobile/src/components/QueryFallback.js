import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Explains why `query` has no data: it is offline, it failed, or it is loading. */
export function QueryFallback({ query, skeleton = <Skeleton /> }) {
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
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
}
