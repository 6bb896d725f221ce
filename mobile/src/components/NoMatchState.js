import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The empty state of a search. */
export function NoMatchState() {
  const { t } = useTranslation();

  return <EmptyState icon={SearchX} title={t('search.emptyTitle')} message={t('search.emptyMessage')} />;
}
