import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { isAccessLost } from '../services/ApiError';
import { retryRequests } from '../services/queryClient';
import { getErrorMessage } from '../utils/errors';
import { EmptyState } from './EmptyState';
import { UnavailableState } from './UnavailableState';
import { useReplaceRetryBanner } from './useScreenRetry';

export function ErrorState({ error, unavailableProps, onRetry }) {
  const { t } = useTranslation();
  const isUnavailable = isAccessLost(error);
  useReplaceRetryBanner(Boolean(onRetry) && !isUnavailable);

  // This Retry replaces the banner's, so it also reloads the rest of the screen.
  function handleRetry() {
    retryRequests();
    onRetry();
  }

  if (isUnavailable) return <UnavailableState {...unavailableProps} />;
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('query.errorTitle')}
      message={getErrorMessage(error)}
      actionLabel={t('retry')}
      onAction={onRetry && handleRetry}
    />
  );
}
