import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useOpenings } from '../../features/medical/hooks';
import { OpeningRow } from '../../features/medical/OpeningRow';

export function MedicalOpeningsScreen({ route }) {
  const { t } = useTranslation('medical');
  const openingsQuery = useOpenings(route.params.documentId);

  return (
    <Screen title={t('openings.title')} subtitle={t('openings.subtitle')}>
      <QueryList
        query={openingsQuery}
        empty={
          <EmptyState icon={EyeOff} title={t('openings.emptyTitle')} message={t('openings.emptyMessage')} />
        }
        renderItem={({ item }) => <OpeningRow opening={item} />}
      />
    </Screen>
  );
}
