import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { PERSON_HEADER_AVATAR_SIZE, PersonHeader } from '../../components/PersonHeader';
import { Screen } from '../../components/Screen';
import { RoleLabelField, roleLabelSchema } from '../../features/groups/GroupFields';
import { useGroup, useUpdateMember } from '../../features/groups/hooks';
import { RemoveMemberButton } from '../../features/groups/RemoveMemberButton';
import { useAccount } from '../../services/accountStore';
import { goBackIfFocused } from '../../utils/navigation';

const schema = object({ role_label: roleLabelSchema });

export function GroupMemberScreen({ route }) {
  const { t } = useTranslation('groups');
  const { groupId, accountId } = route.params;

  function renderMember(group) {
    const member = group.members.find(({ account_id }) => account_id === accountId);
    if (member) {
      return <MemberForm group={group} member={member} />;
    }
    return (
      <Screen isScrollable title={t('member')} subtitle={group.name}>
        <EmptyState icon={UserMinus} title={t('formerMember')} />
      </Screen>
    );
  }

  return (
    <RecordFormLoader query={useGroup(groupId)} title={t('member')}>
      {renderMember}
    </RecordFormLoader>
  );
}

function MemberForm({ group, member }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const isOwnMembership = useAccount().id === member.account_id;
  const updateMember = useUpdateMember(group.id);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { role_label: member.role_label } });

  function handleRemoved() {
    goBackIfFocused(navigation);
  }

  return (
    <FormScreen
      form={form}
      title={t('member')}
      subtitle={group.name}
      onSubmit={({ role_label }) => updateMember.mutateAsync({ account_id: member.account_id, role_label })}
    >
      <PersonHeader
        avatar={<Avatar name={member.display_name} size={PERSON_HEADER_AVATAR_SIZE} />}
        name={member.display_name}
        subtitle={t(`common:roles.${member.role}`)}
      />
      <RoleLabelField label={t('fields.role')} />
      {!isOwnMembership && <RemoveMemberButton group={group} member={member} onRemoved={handleRemoved} />}
    </FormScreen>
  );
}
