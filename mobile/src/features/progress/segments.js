import { ObjectivesSegment } from '../objectives/ObjectivesSegment';
import { SetObjectivesButton } from '../objectives/SetObjectivesButton';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { AddRemarkButton } from '../remarks/AddRemarkButton';
import { RemarksSegment } from '../remarks/RemarksSegment';
import { ReviewActions } from '../reviews/ReviewActions';
import { ReviewsSegment } from '../reviews/ReviewsSegment';
import { ResultsActions } from './ResultsActions';
import { ResultsSegment } from './ResultsSegment';

// `Content` fills the screen under the segmented control and scrolls by itself. `CoachActions`, if any, is
// the footer that the player's coaches get. Both take `player`.
const SEGMENTS = [
  { name: 'results', Content: ResultsSegment, CoachActions: ResultsActions, isVisibleToSpecialists: true },
  { name: 'remarks', Content: RemarksSegment, CoachActions: AddRemarkButton, isVisibleToSpecialists: false },
  {
    name: 'objectives',
    Content: ObjectivesSegment,
    CoachActions: SetObjectivesButton,
    isVisibleToSpecialists: true,
  },
  { name: 'reviews', Content: ReviewsSegment, CoachActions: ReviewActions, isVisibleToSpecialists: false },
];

/** Returns the `segments` that the account reads, and as `segment` the one named `segmentName` or the first. */
export function useProgressSegments(playerId, segmentName) {
  const { isSpecialist } = usePlayerPermissions(playerId);
  const segments = SEGMENTS.filter(({ isVisibleToSpecialists }) => isVisibleToSpecialists || !isSpecialist);
  return { segments, segment: segments.find(({ name }) => name === segmentName) ?? segments[0] };
}
