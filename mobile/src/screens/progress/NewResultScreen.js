import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useCreateResult } from '../../features/results/hooks';
import { ResultFormScreen } from '../../features/results/ResultFormScreen';
import { getTodayDate } from '../../utils/dates';

function toEventFields({ id, name, end_date }) {
  return { tournament_id: id, event_name: name, date: end_date < getTodayDate() ? end_date : getTodayDate() };
}

/** The route param `tournament` is optional. */
export function NewResultScreen({ route }) {
  const { t } = useTranslation('results');
  const { playerId, tournament } = route.params;
  const createResult = useCreateResult(playerId);
  const [previousResult, setPreviousResult] = useState(tournament ? toEventFields(tournament) : {});
  const { date, tournament_id, event_name } = previousResult;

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
      initialFields={{ date, tournament_id, event_name }}
      secondarySubmit={{ label: t('form.submitAndContinue'), onSuccess: setPreviousResult }}
      onSubmit={saveResult}
    />
  );
}
