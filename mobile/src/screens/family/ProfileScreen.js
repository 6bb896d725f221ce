import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { QueryFallback } from '../../components/QueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { FamilyTabScreen } from '../../features/family/FamilyTabScreen';
import { NoLinkedPlayerState } from '../../features/family/NoLinkedPlayerState';
import { GroupsSection } from '../../features/groups/GroupsSection';
import { AccountSettings } from '../../features/me/AccountSettings';
import { MedicalSection } from '../../features/medical/MedicalSection';
import { usePlayer } from '../../features/players/hooks';
import { AttendanceSection } from '../../features/profile/AttendanceSection';
import { ConsentRow } from '../../features/profile/ConsentRow';
import { ContactsSection } from '../../features/profile/ContactsSection';
import { DataSection } from '../../features/profile/DataSection';
import { EditableIdentity } from '../../features/profile/EditableIdentity';
import { TypicalWeekSection } from '../../features/profile/TypicalWeekSection';
import { SharesSection } from '../../features/shares/SharesSection';
import { invalidateResources } from '../../services/queryClient';

export function ProfileScreen() {
  const { t } = useTranslation('tabs');
  const accountSection = (
    <>
      <SectionHeader title={t('me:title')} />
      <AccountSettings />
    </>
  );

  return (
    <FamilyTabScreen
      isNetworkRequired
      isScrollable
      title={t('profile')}
      empty={
        <>
          <NoLinkedPlayerState />
          {accountSection}
        </>
      }
      onRefresh={() =>
        invalidateResources(['deletion-requests', 'groups', 'me', 'medical', 'players', 'shares'])
      }
    >
      {(player) => (
        <>
          <ChildProfile playerId={player.id} />
          {accountSection}
        </>
      )}
    </FamilyTabScreen>
  );
}

function ChildProfile({ playerId }) {
  const playerQuery = usePlayer(playerId);
  const player = playerQuery.data;

  if (!player) {
    return <QueryFallback query={playerQuery} />;
  }
  return (
    <>
      <EditableIdentity player={player} />
      <ListGroup>
        <ConsentRow player={player} />
      </ListGroup>
      <ContactsSection player={player} />
      <MedicalSection player={player} />
      <TypicalWeekSection player={player} />
      <AttendanceSection player={player} />
      <GroupsSection player={player} />
      <SharesSection player={player} />
      <DataSection player={player} />
    </>
  );
}
