import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { ComparisonScreen } from '../screens/analysis/ComparisonScreen';
import { Stack } from './navigators';

// iOS would take a rightward stroke or scrub for its swipe back.
const SCREEN_OPTIONS = { gestureEnabled: false };

// One screen per video, so that a notification about another video cannot replace unsaved drawings.
function getPostId({ params }) {
  return params.postId;
}

export const analysisScreens = (
  <Stack.Group screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Analysis" component={AnalysisScreen} getId={getPostId} />
    <Stack.Screen name="Comparison" component={ComparisonScreen} />
  </Stack.Group>
);
