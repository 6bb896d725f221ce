import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useCreateRankingEntry } from '../../features/rankings/hooks';
import { RankingFormScreen } from '../../features/rankings/RankingFormScreen';

export function NewRankingScreen({ route }) {
  const { t } = useTranslation('rankings');
  const { playerId } = route.params;
  const createEntry = useCreateRankingEntry(playerId);

  async function saveEntry(fields) {
    await createEntry.mutateAsync(fields);
    showToast({ message: t('added') });
  }

  return <RankingFormScreen title={t('new')} playerId={playerId} onSubmit={saveEntry} />;
}
