import { useTranslation } from 'react-i18next';
import { useCreateTournament } from '../../features/tournaments/hooks';
import { TournamentFormScreen } from '../../features/tournaments/TournamentFormScreen';
import { useAccount } from '../../services/accountStore';

export function NewTournamentScreen({ navigation }) {
  const { t } = useTranslation('tournaments');
  const { organisation } = useAccount();
  const createTournament = useCreateTournament();

  return (
    <TournamentFormScreen
      title={t('create.title')}
      submitLabel={t('create.submit')}
      footerNote={t(`create.audiences.${organisation.type}`)}
      onSubmit={createTournament.mutateAsync}
      onSuccess={(tournament) => navigation.replace('TournamentPlayers', { tournamentId: tournament.id })}
    />
  );
}
