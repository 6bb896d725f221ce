import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useCreateResult } from '../../features/results/hooks';
import { ResultFormScreen } from '../../features/results/ResultFormScreen';

export function NewResultScreen({ route }) {
  const { t } = useTranslation('results');
  const { playerId } = route.params;
  const createResult = useCreateResult(playerId);
  const [previousResult, setPreviousResult] = useState({});

  async function saveResult(fields) {
    const result = await createResult.mutateAsync(fields);
    showToast({ message: t('added') });
    return result;
  }

  return (
    <ResultFormScreen
      // Remounting resets the values, the scroll position and the focus.
      key={previousResult.id}
      title={t('new')}
      playerId={playerId}
      // The next match usually belongs to the same event.
      initialFields={{ date: previousResult.date, event_name: previousResult.event_name }}
      secondarySubmit={{ label: t('form.submitAndContinue'), onSuccess: setPreviousResult }}
      onSubmit={saveResult}
    />
  );
}
