import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { formatDate } from '../../utils/dates';
import { deleteRemark } from './api';
import { invalidateRemarks } from './hooks';

/** `permissions` is a result of `usePlayerPermissions`. */
export function RemarkActionsButton({ remark, player, permissions, style }) {
  const { t } = useTranslation('remarks');
  const navigation = useNavigation();
  const hasBatch = remark.batch_size > 1;
  const values = {
    name: player.first_name,
    playerCount: remark.batch_size,
    date: formatDate(remark.created_at),
  };

  const deletion = {
    title: t('delete.title'),
    successMessage: t('delete.success'),
    onDeleted: invalidateRemarks,
  };
  const confirmDeletion = useConfirmedDeletion({
    ...deletion,
    message: t('delete.message'),
    deleteRecord: () => deleteRemark(remark.id),
  });
  const confirmBatchDeletion = useConfirmedDeletion({
    ...deletion,
    message: t('delete.batchMessage', values),
    deleteRecord: () => deleteRemark(remark.id, { include_batch: true }),
  });

  const actions = [
    permissions.canEdit(remark) && {
      label: t('edit.title'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditRemark', { remark, player }),
    },
    permissions.canDelete(remark) && {
      label: t(hasBatch ? 'delete.playerAction' : 'delete.action', values),
      icon: Trash,
      isDestructive: true,
      onPress: confirmDeletion,
    },
    permissions.canEdit(remark) &&
      hasBatch && {
        label: t('delete.batchAction', values),
        icon: Trash,
        isDestructive: true,
        onPress: confirmBatchDeletion,
      },
  ];

  return (
    <MenuButton
      variant="plain"
      label={t('menuLabel', values)}
      title={t('body')}
      subtitle={values.date}
      actions={actions}
      style={style}
    />
  );
}
