import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { GroupNameField, groupNameSchema } from '../../features/groups/GroupFields';
import { useGroup, useRenameGroup } from '../../features/groups/hooks';
import { formatFullName } from '../../utils/names';

const schema = object({ name: groupNameSchema });

export function RenameGroupScreen({ route }) {
  const { t } = useTranslation('groups');
  return (
    <RecordFormLoader query={useGroup(route.params.groupId)} title={t('rename')}>
      {(group) => <RenameGroupForm group={group} />}
    </RecordFormLoader>
  );
}

function RenameGroupForm({ group }) {
  const { t } = useTranslation('groups');
  const renameGroup = useRenameGroup(group.id);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { name: group.name } });

  return (
    <FormScreen
      form={form}
      title={t('rename')}
      subtitle={formatFullName(group.player)}
      onSubmit={({ name }) => renameGroup.mutateAsync(name)}
    >
      <GroupNameField />
    </FormScreen>
  );
}
