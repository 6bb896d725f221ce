import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../services/accountStore';
import { removePersistedCache } from '../../services/cachePersistence';
import { createThemedStyles, spacing } from '../../theme';

/** Replaces a crashed app with a screen that starts it again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation('recovery');
  const styles = useStyles();
  const account = useAccount();

  // A cached record can crash every launch. Offline the cache is the only copy, so the user decides.
  async function restartWithoutCache() {
    await removePersistedCache(account.id);
    onRestart();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('title')}
        message={t('message')}
        actionLabel={t('restart')}
        onAction={onRestart}
      >
        {account && <Button variant="link" label={t('restartWithoutCache')} onPress={restartWithoutCache} />}
      </EmptyState>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.background },
}));
