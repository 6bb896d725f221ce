import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { GroupsSection } from '../../features/groups/GroupsSection';
import { MedicalSection } from '../../features/medical/MedicalSection';
import { EditPlayerButton } from '../../features/players/EditPlayerButton';
import { EmergencyContactRow } from '../../features/players/EmergencyContactRow';
import { usePlayer } from '../../features/players/hooks';
import { PlayerClasses } from '../../features/players/PlayerClasses';
import { PlayerDetails } from '../../features/players/PlayerDetails';
import { PlayerIdentity } from '../../features/players/PlayerIdentity';
import { PlayerNextSessions } from '../../features/players/PlayerNextSessions';
import { AttendanceSection } from '../../features/profile/AttendanceSection';
import { ConsentRow } from '../../features/profile/ConsentRow';
import { TypicalWeekSection } from '../../features/profile/TypicalWeekSection';
import { findCachedRecord, invalidateResources } from '../../services/queryClient';

export function PlayerScreen({ route }) {
  const { t } = useTranslation('players');
  const { playerId } = route.params;
  const playerQuery = usePlayer(playerId);
  // A list's record has no `classes` or `guardians`, but it shows the emergency contact at once and offline.
  const isRefused = playerQuery.isError && !playerQuery.error.isTransient;
  const player = playerQuery.data ?? (isRefused ? undefined : findCachedRecord('players', playerId));

  return (
    <Screen
      isScrollable
      title={t('player')}
      actions={player && <EditPlayerButton player={player} />}
      onRefresh={() => invalidateResources(['groups', 'medical', 'players', 'sessions'])}
    >
      {player ? (
        <>
          <PlayerIdentity player={player} />
          <ListGroup>
            <EmergencyContactRow player={player} />
            <ConsentRow player={player} />
          </ListGroup>
          {player.has_full_record && <MedicalSection player={player} />}
          {player.has_full_record && <GroupsSection player={player} />}
          <TypicalWeekSection player={player} />
          <PlayerDetails player={player} />
          <PlayerNextSessions playerId={playerId} />
          <AttendanceSection player={player} />
          <PlayerClasses classes={player.classes} />
        </>
      ) : (
        <QueryFallback query={playerQuery} />
      )}
    </Screen>
  );
}
