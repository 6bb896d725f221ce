import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

/** Replaces a form when a colleague has published the quarter's `review`. */
export function LockedReviewState({ review }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={FileCheck}
      title={t('locked.title')}
      message={t('locked.message')}
      actionLabel={t('open')}
      onAction={() => navigation.replace('Review', { reviewId: review.id })}
    />
  );
}
