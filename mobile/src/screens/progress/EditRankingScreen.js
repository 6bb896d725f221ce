import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { useRankingEntry, useUpdateRankingEntry } from '../../features/rankings/hooks';
import { RankingFormScreen } from '../../features/rankings/RankingFormScreen';

export function EditRankingScreen({ route }) {
  const { t } = useTranslation('rankings');
  const { entryId } = route.params;
  const entryQuery = useRankingEntry(entryId);
  const updateEntry = useUpdateRankingEntry(entryId);

  return (
    <RecordFormLoader query={entryQuery} title={t('edit')}>
      {(entry) => (
        <RankingFormScreen
          title={t('edit')}
          playerId={entry.player_id}
          entry={entry}
          onSubmit={updateEntry.mutateAsync}
        />
      )}
    </RecordFormLoader>
  );
}
