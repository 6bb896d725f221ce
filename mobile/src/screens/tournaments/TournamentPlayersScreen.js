import { canPlanTournament } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { CallUpButton } from '../../features/callUps/CallUpButton';
import { useIssuedCallUps } from '../../features/callUps/hooks';
import { TournamentCallUpList } from '../../features/callUps/TournamentCallUpList';
import { useTournamentEntries } from '../../features/programme/hooks';
import { PlanTournamentButton } from '../../features/programme/PlanTournamentButton';
import { TournamentEntryList } from '../../features/programme/TournamentEntryList';
import { useTournament } from '../../features/tournaments/hooks';
import { TournamentActionsButton } from '../../features/tournaments/TournamentActionsButton';
import { TournamentHero } from '../../features/tournaments/TournamentHero';
import { TournamentSegments } from '../../features/tournaments/TournamentSegments';
import { getTodayDate } from '../../utils/dates';

const SEGMENTS = ['callUps', 'programme'];

/** A tournament with the call-ups and entries of every player whom the staff account follows. */
export function TournamentPlayersScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const { tournamentId, segment = 'callUps' } = route.params;
  const tournamentQuery = useTournament(tournamentId);
  const callUpsQuery = useIssuedCallUps(tournamentId);
  const entriesQuery = useTournamentEntries(tournamentId);
  const tournament = tournamentQuery.data;

  if (!tournament) {
    return (
      <Screen isScrollable title={t('tournament')}>
        <QueryFallback query={tournamentQuery} skeleton={<Skeleton hasHero />} />
      </Screen>
    );
  }

  const playerCounts = {
    callUps: callUpsQuery.data?.length,
    programme: new Set(entriesQuery.data?.map((entry) => entry.player_id)).size,
  };
  const header = (
    <>
      <TournamentHero tournament={tournament} />
      <TournamentSegments segments={SEGMENTS} value={segment} countsBySegment={playerCounts} />
    </>
  );
  const addButton =
    segment === 'callUps' ? (
      <CallUpButton tournament={tournament} />
    ) : (
      <PlanTournamentButton tournament={tournament} label={t('programme:add.playersAction')} />
    );

  return (
    <Screen
      isNetworkRequired
      title={t('tournament')}
      actions={<TournamentActionsButton tournament={tournament} />}
      footer={canPlanTournament(tournament, getTodayDate()) && addButton}
    >
      {segment === 'callUps' && <TournamentCallUpList query={callUpsQuery} header={header} />}
      {segment === 'programme' && <TournamentEntryList query={entriesQuery} header={header} />}
    </Screen>
  );
}
