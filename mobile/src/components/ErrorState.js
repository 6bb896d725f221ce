import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/errors';
import { EmptyState } from './EmptyState';
import { UnavailableState } from './UnavailableState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();

  if (error?.code === 'NOT_FOUND') return <UnavailableState />;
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
