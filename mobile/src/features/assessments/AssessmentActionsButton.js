import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { invalidateResources } from '../../services/queryClient';
import { goBackIfFocused } from '../../utils/navigation';
import { formatQuarterName } from '../quarters/formatters';
import { deleteAssessment } from './api';

export function AssessmentActionsButton({ playerId, quarter, assessment, canDelete }) {
  const { t } = useTranslation('assessments');
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message'),
    successMessage: t('delete.success'),
    // A conflict refetches too, to show the text that a colleague has added.
    deleteRecord: () =>
      deleteAssessment(assessment).finally(
        () => void invalidateResources(['assessments', 'review-worklist']),
      ),
    onDeleted: () => goBackIfFocused(navigation),
  });

  const actions = [
    {
      label: t('readRemarks'),
      icon: PenLine,
      onPress: () => navigation.push('Progress', { playerId, segment: 'remarks' }),
    },
    {
      label: t('uploadInstead'),
      icon: Upload,
      onPress: () => navigation.replace('UploadReview', { playerId, quarter }),
    },
    canDelete && { label: t('delete.action'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <MenuButton
      label={t('reviews:menuLabel')}
      title={t('reviews:title')}
      subtitle={formatQuarterName(quarter)}
      actions={actions}
    />
  );
}
