import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { GroupsSection } from '../../features/groups/GroupsSection';
import { MedicalSection } from '../../features/medical/MedicalSection';
import { EmergencyContactRow } from '../../features/players/EmergencyContactRow';
import { useKnownPlayer } from '../../features/players/hooks';
import { ManagePlayerButton } from '../../features/players/ManagePlayerButton';
import { PlayerClasses } from '../../features/players/PlayerClasses';
import { PlayerDetails } from '../../features/players/PlayerDetails';
import { PlayerFooter } from '../../features/players/PlayerFooter';
import { PlayerIdentity } from '../../features/players/PlayerIdentity';
import { PlayerNextSessions } from '../../features/players/PlayerNextSessions';
import { PlayerShortcuts } from '../../features/players/PlayerShortcuts';
import { useCanPost } from '../../features/posting/hooks';
import { AttendanceSection } from '../../features/profile/AttendanceSection';
import { ConsentRow } from '../../features/profile/ConsentRow';
import { TypicalWeekSection } from '../../features/profile/TypicalWeekSection';
import { SharesSection } from '../../features/shares/SharesSection';
import { canMessageFamily, MessageFamilyRow } from '../../features/threads/MessageFamilyRow';
import { invalidateResources } from '../../services/queryClient';

export function PlayerScreen({ route }) {
  const { t } = useTranslation('players');
  const { playerId } = route.params;
  const { player, playerQuery } = useKnownPlayer(playerId);
  const canPost = useCanPost(player);

  return (
    <Screen
      isScrollable
      title={t('player')}
      actions={player && <ManagePlayerButton player={player} />}
      footer={canPost && <PlayerFooter player={player} />}
      onRefresh={() => invalidateResources(['groups', 'medical', 'players', 'sessions', 'shares'])}
    >
      {player ? (
        <>
          <PlayerIdentity player={player} />
          {player.has_full_record && <PlayerShortcuts player={player} />}
          <ListGroup>
            <EmergencyContactRow player={player} />
            {canMessageFamily(player) && <MessageFamilyRow player={player} />}
            <ConsentRow player={player} />
          </ListGroup>
          {player.has_full_record && <MedicalSection player={player} />}
          <PlayerDetails player={player} />
          <TypicalWeekSection player={player} />
          <PlayerClasses player={player} />
          <PlayerNextSessions playerId={playerId} />
          <AttendanceSection player={player} />
          {player.has_full_record && <GroupsSection player={player} />}
          {player.has_full_record && <SharesSection player={player} />}
        </>
      ) : (
        <QueryFallback query={playerQuery} />
      )}
    </Screen>
  );
}
