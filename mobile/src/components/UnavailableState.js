import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** For a record that was deleted or that the account can no longer see, which no retry brings back. */
export function UnavailableState(emptyStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={EyeOff}
      title={t('query.unavailableTitle')}
      message={t('errors:NOT_FOUND')}
      {...emptyStateProps}
    />
  );
}
