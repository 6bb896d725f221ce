import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { CallUpSection } from '../../features/callUps/CallUpSection';
import { EntrySection } from '../../features/programme/EntrySection';
import { TournamentResults } from '../../features/results/TournamentResults';
import { invalidateTournaments, useTournament, useTournamentPlayer } from '../../features/tournaments/hooks';
import { TournamentActionsButton } from '../../features/tournaments/TournamentActionsButton';
import { TournamentHero } from '../../features/tournaments/TournamentHero';
import { formatFullName } from '../../utils/names';

/** A tournament with one player's call-up, entry and results. */
export function TournamentScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const { tournamentId, playerId } = route.params;
  const tournamentQuery = useTournament(tournamentId);
  const { player, playerQuery } = useTournamentPlayer(playerId);

  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={t('tournament')}
      subtitle={player && formatFullName(player)}
      actions={tournamentQuery.data && <TournamentActionsButton tournament={tournamentQuery.data} />}
      onRefresh={invalidateTournaments}
    >
      <QueryView query={player ? tournamentQuery : playerQuery} skeleton={<Skeleton hasHero rowCount={2} />}>
        {(tournament) => (
          <>
            <TournamentHero tournament={tournament} />
            {tournament.is_cancelled && <Banner tone="danger" message={t('cancelledMessage')} />}
            <CallUpSection tournament={tournament} player={player} />
            <EntrySection tournament={tournament} player={player} />
            <TournamentResults tournament={tournament} playerId={playerId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
