import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { useResult, useUpdateResult } from '../../features/results/hooks';
import { ResultFormScreen } from '../../features/results/ResultFormScreen';

export function EditResultScreen({ route }) {
  const { t } = useTranslation('results');
  const { resultId } = route.params;
  const resultQuery = useResult(resultId);
  const updateResult = useUpdateResult(resultId);

  return (
    <RecordFormLoader query={resultQuery} title={t('edit')}>
      {(result) => (
        <ResultFormScreen
          title={t('edit')}
          playerId={result.player_id}
          initialFields={result}
          onSubmit={updateResult.mutateAsync}
        />
      )}
    </RecordFormLoader>
  );
}
