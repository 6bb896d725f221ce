import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Banner } from './Banner';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** The end of an infinite list while its next page is loading, paused or failed. */
export function NextPageStatus({ query }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return <Spinner style={styles.status} />;
  }
  if (query.hasNextPage && query.isPaused) {
    return (
      <Text variant="caption" tone="secondary" isCentered style={styles.status}>
        {t('query.nextPageOffline')}
      </Text>
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Banner
        tone="danger"
        message={t('query.nextPageError')}
        actionLabel={t('retry')}
        style={styles.status}
        onAction={() => query.fetchNextPage()}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.lg },
});
