import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { formatDayTitle, formatMinuteCount } from '../../utils/dates';
import { formatEffortScore } from './effort';
import { enqueueLogDeletion } from './logQueue';

/** Open while mounted. */
export function LogActionSheet({ player, log, canEdit, onClose }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion({
    title: t('logs.deleteTitle'),
    message: t('logs.deleteMessage'),
    successMessage: t('logs.deleted'),
    deleteRecord: () => enqueueLogDeletion(player, log),
  });

  return (
    <ActionSheet
      isOpen
      title={formatDayTitle(log.date)}
      subtitle={`${formatMinuteCount(log.minutes)} · ${t('effort.score', { score: formatEffortScore(log.effort) })}`}
      actions={[
        canEdit && {
          label: t('common:edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('TrainingLog', { player, log }),
        },
        { label: t('common:delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ]}
      onClose={onClose}
    />
  );
}
