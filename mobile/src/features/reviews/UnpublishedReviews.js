import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../services/accountStore';
import { useAssessments } from '../assessments/hooks';
import { usePendingUploads } from '../files/hooks';
import { PendingUploadRow } from '../files/PendingUploadRow';
import { formatQuarterName } from '../quarters/formatters';
import { findOwnReview } from './hooks';
import { REVIEW_UPLOAD_TYPE } from './uploadHandler';

function isUnpublished({ assessment, review }) {
  if (!review || assessment.is_pending) return true;
  return review.assessment_id === assessment.id && review.assessment_version < assessment.version;
}

/** Returns the player's pending `uploads`, and the `drafts` (`{ assessment, review }`) that `reviews` lack. */
export function useUnpublishedReviews(playerId, reviews, isCoach) {
  const account = useAccount();
  const { assessmentsByQuarter } = useAssessments(playerId, { enabled: isCoach });
  const uploads = usePendingUploads(REVIEW_UPLOAD_TYPE, { player_id: playerId });
  const drafts = [...assessmentsByQuarter.values()]
    .sort((first, second) => second.quarter.localeCompare(first.quarter))
    .map((assessment) => ({ assessment, review: findOwnReview(account, reviews, assessment.quarter) }))
    .filter(isUnpublished);
  return isCoach && reviews ? { uploads, drafts } : { uploads: [], drafts: [] };
}

export function UnpublishedReviews({ playerId, uploads, drafts }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();

  return (
    <ListGroup>
      {uploads.map((upload) => (
        <PendingUploadRow key={upload.id} upload={upload} title={formatQuarterName(upload.payload.quarter)} />
      ))}
      {drafts.map(({ assessment: { quarter }, review }) => (
        <ListRow
          key={quarter}
          leading={<IconTile icon={Pencil} tone="warning" />}
          title={formatQuarterName(quarter)}
          subtitle={t(review ? 'unpublishedChanges' : 'draftNote')}
          onPress={() => navigation.navigate('Assessment', { playerId, quarter })}
        />
      ))}
    </ListGroup>
  );
}
