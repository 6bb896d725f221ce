import { hasTournamentEnded } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { useTournament, useUpdateTournament } from '../../features/tournaments/hooks';
import { TournamentFormScreen } from '../../features/tournaments/TournamentFormScreen';
import { getTodayDate } from '../../utils/dates';
import { pickChangedFields } from '../../utils/forms';

export function EditTournamentScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const { tournamentId } = route.params;
  const tournamentQuery = useTournament(tournamentId);
  const updateTournament = useUpdateTournament(tournamentId);

  async function saveChanges(tournament, fields) {
    const changes = pickChangedFields(tournament, fields, ['start_date', 'end_date']);
    if (Object.keys(changes).length > 0) await updateTournament.mutateAsync(changes);
  }

  return (
    <RecordFormLoader query={tournamentQuery} title={t('edit.title')}>
      {(tournament) => (
        <TournamentFormScreen
          title={t('edit.title')}
          tournament={tournament}
          footerNote={!hasTournamentEnded(tournament, getTodayDate()) && t('edit.note')}
          onSubmit={(fields) => saveChanges(tournament, fields)}
        />
      )}
    </RecordFormLoader>
  );
}
