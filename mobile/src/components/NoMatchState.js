import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';

/** The EmptyState of a search. */
export function NoMatchState(emptyStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
      style={styles.state}
      {...emptyStateProps}
    />
  );
}

const styles = StyleSheet.create({
  // A vertically centred state would be behind the keyboard.
  state: { flexGrow: 0 },
});
