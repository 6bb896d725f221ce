import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { Text } from '../../components/Text';
import {
  GroupNameField,
  groupNameSchema,
  RoleLabelField,
  roleLabelSchema,
} from '../../features/groups/GroupFields';
import { useCreateGroup } from '../../features/groups/hooks';
import { usePlayer } from '../../features/players/hooks';
import { formatFullName } from '../../utils/names';

const schema = object({ name: groupNameSchema, role_label: roleLabelSchema });

export function NewGroupScreen({ navigation, route }) {
  const { t } = useTranslation('groups');
  const openGroup = (group) => navigation.replace('Group', { groupId: group.id });

  return (
    <RecordFormLoader query={usePlayer(route.params.playerId)} title={t('create.title')}>
      {(player) => <NewGroupForm player={player} onSuccess={openGroup} />}
    </RecordFormLoader>
  );
}

function NewGroupForm({ player, onSuccess }) {
  const { t } = useTranslation('groups');
  const createGroup = useCreateGroup();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      name: t('create.defaultName', { name: player.first_name }),
      role_label: t('suggestedRoles.coach'),
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('create.title')}
      subtitle={formatFullName(player)}
      submitLabel={t('create.submit')}
      footerNote={t('familyNotified')}
      onSubmit={(values) => createGroup.mutateAsync({ ...values, player_id: player.id })}
      onSuccess={onSuccess}
    >
      <Text tone="secondary">{t('create.instructions', { name: player.first_name })}</Text>
      <GroupNameField />
      <RoleLabelField label={t('fields.ownRole')} />
    </FormScreen>
  );
}
