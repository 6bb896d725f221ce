import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OrganisationLabel } from '../organisations/OrganisationLabel';

function formatRoleLabels(members) {
  return [...new Set(members.map((member) => member.role_label))].join(', ');
}

/** A row of a ListGroup that opens `group`. */
export function GroupRow({ group }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();

  return (
    <ListRow
      leading={
        group.archived_at ? <IconTile icon={Archive} tone="neutral" /> : <IconTile icon={UsersRound} />
      }
      title={group.name}
      subtitle={group.archived_at ? t('archived') : formatRoleLabels(group.members)}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    >
      <OrganisationLabel record={group} />
    </ListRow>
  );
}
