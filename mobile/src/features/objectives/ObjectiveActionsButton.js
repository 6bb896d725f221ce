import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { formatQuarterName } from '../quarters/formatters';
import { deleteObjective } from './api';
import { invalidateObjectives } from './hooks';

export function ObjectiveActionsButton({ objective, style }) {
  const { t } = useTranslation('objectives');
  const navigation = useNavigation();
  const { player_id: playerId, quarter } = objective;
  const quarterName = formatQuarterName(quarter);
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message', { quarterName }),
    successMessage: t('delete.success'),
    deleteRecord: () => deleteObjective(objective),
    onDeleted: invalidateObjectives,
  });

  const actions = [
    {
      label: t('edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditObjectives', { playerId, quarter }),
    },
    { label: t('delete.action'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <MenuButton
      variant="plain"
      label={t('menuLabel', { quarterName })}
      title={t('title')}
      subtitle={quarterName}
      actions={actions}
      style={style}
    />
  );
}
