import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { GroupRow } from './GroupRow';
import { useGroups } from './hooks';

function moveArchivedLast(groups) {
  return [...groups.filter((group) => !group.archived_at), ...groups.filter((group) => group.archived_at)];
}

/** The sharing groups of a player whose full record the account reads. */
export function GroupsSection({ player }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { isCoach } = usePlayerPermissions(player.id);
  const groupsQuery = useGroups(
    { player_id: player.id, include_archived: true },
    { select: moveArchivedLast },
  );
  const canCreate = isCoach && !player.archived_at;
  const openForm = canCreate ? () => navigation.navigate('NewGroup', { playerId: player.id }) : undefined;

  if (player.archived_at && groupsQuery.data?.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('sectionTitle')}
        actionLabel={t('create.action')}
        actionAriaLabel={t('create.title')}
        onAction={openForm}
      />
      <QueryView isCompact query={groupsQuery}>
        {(groups) => (
          <ListGroup>
            {groups.map((group) => (
              <GroupRow key={group.id} group={group} />
            ))}
            {groups.length === 0 && (
              <ListRow
                leading={<IconTile icon={UsersRound} tone="neutral" />}
                title={t('empty.title')}
                subtitle={t(isCoach ? 'empty.coachMessage' : 'empty.familyMessage', {
                  name: player.first_name,
                })}
                onPress={openForm}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
