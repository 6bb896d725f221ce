import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { DarkScreen } from '../../components/DarkScreen';
import { QueryView } from '../../components/QueryView';
import { FileContent } from '../../features/files/FileContent';
import { LoadingIndicator } from '../../features/files/LoadingIndicator';
import { formatQuarterName } from '../../features/quarters/formatters';
import { useReview } from '../../features/reviews/hooks';
import { ReviewActionsButton } from '../../features/reviews/ReviewActionsButton';

export function ReviewScreen({ route }) {
  const { t } = useTranslation('reviews');
  const reviewQuery = useReview(route.params.reviewId);
  const review = reviewQuery.data;

  return (
    <DarkScreen
      title={t('title')}
      subtitle={review && formatQuarterName(review.quarter)}
      actions={review && <ReviewActionsButton review={review} />}
    >
      <QueryView
        query={reviewQuery}
        unavailableProps={{ icon: FileX, title: t('deleted.title'), message: t('deleted.message') }}
        skeleton={<LoadingIndicator />}
      >
        {({ file }) => <FileContent key={file.key} file={file} />}
      </QueryView>
    </DarkScreen>
  );
}
