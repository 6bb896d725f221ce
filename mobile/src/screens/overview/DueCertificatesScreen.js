import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatValidity } from '../../features/medical/validity';
import { useDueCertificates } from '../../features/overview/hooks';
import { OverviewPlayerRow } from '../../features/overview/OverviewPlayerRow';
import { useServerNow } from '../../services/serverClock';

export function DueCertificatesScreen() {
  const { t } = useTranslation('overview');
  const now = useServerNow();
  const playersQuery = useDueCertificates();

  return (
    <Screen title={t('certificates.title')} subtitle={t('certificates.detail')}>
      <QueryList
        query={playersQuery}
        header={
          <Text variant="caption" tone="secondary">
            {t('certificates.definition')}
          </Text>
        }
        empty={
          <EmptyState
            icon={FileCheck}
            title={t('certificates.emptyTitle')}
            message={t('certificates.emptyMessage')}
          />
        }
        getSectionTitle={(player) => t(`certificates.statuses.${player.status}`)}
        renderItem={({ item }) => (
          <OverviewPlayerRow player={item} subtitle={item.valid_until && formatValidity(item, now)} />
        )}
      />
    </Screen>
  );
}
