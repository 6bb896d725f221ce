import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount } from '../../services/accountStore';

export function MembersSection({ group, canManage }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const account = useAccount();

  function openMember(member) {
    navigation.navigate('GroupMember', { groupId: group.id, accountId: member.account_id });
  }

  if (group.members.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('members')} />
      <ListGroup>
        {group.members.map((member) => (
          <ListRow
            key={member.account_id}
            leading={<Avatar name={member.display_name} />}
            title={
              member.account_id === account.id
                ? t('ownName', { name: member.display_name })
                : member.display_name
            }
            subtitle={member.role_label}
            onPress={canManage ? () => openMember(member) : undefined}
          />
        ))}
        {canManage && (
          <ListRow
            leading={<IconTile icon={UserPlus} />}
            title={t('addMember.title')}
            titleTone="link"
            onPress={() => navigation.navigate('NewGroupMember', { groupId: group.id })}
          />
        )}
      </ListGroup>
    </>
  );
}
