import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { CallUpButton } from '../../features/callUps/CallUpButton';
import { PlayerCallUps } from '../../features/callUps/PlayerCallUps';
import { usePlayerPermissions } from '../../features/players/usePlayerPermissions';
import { PlanTournamentButton } from '../../features/programme/PlanTournamentButton';
import { PlayerProgramme } from '../../features/programme/PlayerProgramme';
import { Catalogue } from '../../features/tournaments/Catalogue';
import { useTournamentPlayer } from '../../features/tournaments/hooks';
import { TournamentSegments } from '../../features/tournaments/TournamentSegments';
import { formatFullName } from '../../utils/names';

const SEGMENTS = ['callUps', 'programme', 'catalogue'];

const COACH_BUTTONS = { callUps: CallUpButton, programme: PlanTournamentButton };

/** One player's tournaments, for the family and the player's coaches. */
export function TournamentsScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const { playerId, segment = 'callUps' } = route.params;
  const { player, playerQuery } = useTournamentPlayer(playerId);
  const { isCoach } = usePlayerPermissions(playerId);
  const [search, setSearch] = useState('');
  const CoachButton = COACH_BUTTONS[segment];
  const header = <TournamentSegments segments={SEGMENTS} value={segment} />;

  if (!player) {
    return (
      <Screen isScrollable title={t('title')}>
        <QueryFallback query={playerQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      isNetworkRequired
      title={t('title')}
      subtitle={formatFullName(player)}
      footer={isCoach && !player.archived_at && CoachButton && <CoachButton player={player} />}
    >
      {segment === 'callUps' && <PlayerCallUps player={player} header={header} />}
      {segment === 'programme' && <PlayerProgramme player={player} header={header} />}
      {segment === 'catalogue' && (
        <Catalogue playerId={playerId} header={header} search={search} onSearch={setSearch} />
      )}
    </Screen>
  );
}
