import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { isAccessLost } from '../services/ApiError';
import { getErrorMessage } from '../utils/errors';
import { EmptyState } from './EmptyState';
import { UnavailableState } from './UnavailableState';
import { useReplaceRetryBanner } from './useScreenRetry';

export function ErrorState({ error, unavailableProps, onRetry }) {
  const { t } = useTranslation();
  const isUnavailable = isAccessLost(error);
  useReplaceRetryBanner(Boolean(onRetry) && !isUnavailable);

  if (isUnavailable) return <UnavailableState {...unavailableProps} />;
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('query.errorTitle')}
      message={getErrorMessage(error)}
      actionLabel={t('retry')}
      onAction={onRetry}
    />
  );
}
