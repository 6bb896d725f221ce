import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { goBackIfFocused } from '../../utils/navigation';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { formatQuarterName } from '../quarters/formatters';
import { deleteReview } from './api';
import { invalidateReviews } from './hooks';

export function ReviewActionsButton({ review }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const { player_id: playerId, quarter, assessment_id: assessmentId } = review;
  const { canEdit, canDelete } = usePlayerPermissions(playerId);
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t(assessmentId ? 'delete.assessmentMessage' : 'delete.message'),
    successMessage: t('delete.success'),
    deleteRecord: () => deleteReview(review.id),
    onDeleted: () => {
      invalidateReviews();
      goBackIfFocused(navigation);
    },
  });

  const actions = [
    canEdit(review) &&
      assessmentId && {
        label: t('correct'),
        icon: Pencil,
        onPress: () => navigation.navigate('Assessment', { playerId, quarter }),
      },
    canEdit(review) && {
      label: t('replace'),
      icon: Upload,
      onPress: () => navigation.replace('UploadReview', { playerId, quarter }),
    },
    canDelete(review) && {
      label: t('delete.action'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <MenuButton
      label={t('menuLabel')}
      title={t('title')}
      subtitle={formatQuarterName(quarter)}
      actions={actions}
    />
  );
}
