import { yupResolver } from '@hookform/resolvers/yup';
import Eye from 'lucide-react-native/icons/eye';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { CandidateField, RoleLabelField, roleLabelSchema } from '../../features/groups/GroupFields';
import { useAddMember, useGroup } from '../../features/groups/hooks';
import { createRequiredSelectionSchema } from '../../utils/validation';

const schema = object({ account: createRequiredSelectionSchema(), role_label: roleLabelSchema });

export function NewGroupMemberScreen({ route }) {
  const { t } = useTranslation('groups');
  return (
    <RecordFormLoader query={useGroup(route.params.groupId)} title={t('addMember.title')}>
      {(group) => <NewMemberForm group={group} />}
    </RecordFormLoader>
  );
}

function NewMemberForm({ group }) {
  const { t } = useTranslation('groups');
  const addMember = useAddMember(group.id);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { account: null, role_label: '' } });
  const candidate = useWatch({ control: form.control, name: 'account' });

  return (
    <FormScreen
      form={form}
      title={t('addMember.title')}
      subtitle={group.name}
      submitLabel={t('addMember.submit')}
      footerNote={t('familyNotified')}
      fieldNamesByErrorCode={{ MEMBER_NOT_ELIGIBLE: 'account' }}
      onSubmit={({ account, role_label }) => addMember.mutateAsync({ account_id: account.id, role_label })}
    >
      <CandidateField group={group} />
      {candidate && (
        <Banner
          icon={Eye}
          message={t(
            candidate.role === 'specialist' ? 'addMember.specialistAccess' : 'addMember.coachAccess',
            {
              memberName: candidate.display_name,
              playerName: group.player.first_name,
            },
          )}
        />
      )}
      <RoleLabelField label={t('fields.role')} />
    </FormScreen>
  );
}
