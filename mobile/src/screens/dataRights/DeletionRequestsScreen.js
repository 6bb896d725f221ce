import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { DeletionRequestCard } from '../../features/erasure/DeletionRequestCard';
import { useDeletionRequests } from '../../features/erasure/hooks';
import { useServerNow } from '../../services/serverClock';

export function DeletionRequestsScreen() {
  const { t } = useTranslation('erasure');
  const now = useServerNow();
  const requestsQuery = useDeletionRequests();

  return (
    <Screen isNetworkRequired title={t('requests.title')}>
      <QueryList
        query={requestsQuery}
        isGrouped={false}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
          />
        }
        renderItem={({ item }) => <DeletionRequestCard request={item} now={now} />}
      />
    </Screen>
  );
}
