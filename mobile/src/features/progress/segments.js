import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { ResultsActions } from './ResultsActions';
import { ResultsSegment } from './ResultsSegment';

// `Content` fills the screen under the segmented control and scrolls by itself. `CoachActions`, if any, is
// the footer that the player's coaches get. Both take `player`.
const SEGMENTS = [
  { name: 'results', Content: ResultsSegment, CoachActions: ResultsActions, isVisibleToSpecialists: true },
];

/** Returns the `segments` that the account reads, and as `segment` the one named `segmentName` or the first. */
export function useProgressSegments(playerId, segmentName) {
  const { isSpecialist } = usePlayerPermissions(playerId);
  const segments = SEGMENTS.filter(({ isVisibleToSpecialists }) => isVisibleToSpecialists || !isSpecialist);
  return { segments, segment: segments.find(({ name }) => name === segmentName) ?? segments[0] };
}
