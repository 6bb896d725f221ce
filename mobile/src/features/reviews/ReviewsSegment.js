import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { Skeleton } from '../../components/Skeleton';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { invalidateResources } from '../../services/queryClient';
import { FileThumbnail } from '../files/FileThumbnail';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { formatQuarterName } from '../quarters/formatters';
import { formatReviewByline } from './formatters';
import { useReviews } from './hooks';
import { LatestReviewCard } from './LatestReviewCard';
import { UnpublishedReviews, useUnpublishedReviews } from './UnpublishedReviews';

function compareByRecency(first, second) {
  return second.quarter.localeCompare(first.quarter) || second.published_at.localeCompare(first.published_at);
}

export function ReviewsSegment({ player }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { isCoach } = usePlayerPermissions(player.id);
  const reviewsQuery = useReviews(player.id);
  const reviews = [...(reviewsQuery.data ?? [])].sort(compareByRecency);
  const [latestReview, ...otherReviews] = reviews;
  const { uploads, drafts } = useUnpublishedReviews(player.id, reviewsQuery.data, isCoach);
  const hasUnpublished = uploads.length + drafts.length > 0;
  const openReview = (review) => navigation.navigate('Review', { reviewId: review.id });

  return (
    <QueryList
      query={reviewsQuery}
      items={otherReviews}
      header={
        (hasUnpublished || latestReview) && (
          <>
            {hasUnpublished && <UnpublishedReviews playerId={player.id} uploads={uploads} drafts={drafts} />}
            {latestReview && (
              <LatestReviewCard
                review={latestReview}
                reviews={reviews}
                onOpen={() => openReview(latestReview)}
              />
            )}
          </>
        )
      }
      skeleton={<Skeleton hasHero rowCount={2} />}
      empty={
        latestReview ? null : (
          <EmptyState
            icon={FileText}
            title={t('empty.title')}
            message={t(isCoach ? 'empty.coachMessage' : 'empty.message', { name: player.first_name })}
          />
        )
      }
      getSectionTitle={() => t('others')}
      renderItem={({ item: review }) => (
        <ListRow
          leading={!isNarrowScreen && <FileThumbnail file={review.file} />}
          title={formatQuarterName(review.quarter)}
          subtitle={formatReviewByline(review)}
          onPress={() => openReview(review)}
        >
          <OrganisationLabel record={review} records={reviews} />
        </ListRow>
      )}
      onRefresh={() => invalidateResources(['assessments', 'reviews'])}
    />
  );
}
