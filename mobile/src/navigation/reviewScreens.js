import { AssessmentPreviewScreen } from '../screens/reviews/AssessmentPreviewScreen';
import { AssessmentScreen } from '../screens/reviews/AssessmentScreen';
import { EditObjectivesScreen } from '../screens/reviews/EditObjectivesScreen';
import { EditRemarkScreen } from '../screens/reviews/EditRemarkScreen';
import { NewRemarkScreen } from '../screens/reviews/NewRemarkScreen';
import { ReviewWorklistScreen } from '../screens/reviews/ReviewWorklistScreen';
import { UploadReviewScreen } from '../screens/reviews/UploadReviewScreen';
import { Stack } from './navigators';

/** The screens on which coaches write remarks, objectives and reviews. */
export const reviewScreens = (
  <>
    <Stack.Screen name="NewRemark" component={NewRemarkScreen} />
    <Stack.Screen name="EditRemark" component={EditRemarkScreen} />
    <Stack.Screen name="EditObjectives" component={EditObjectivesScreen} />
    <Stack.Screen name="ReviewWorklist" component={ReviewWorklistScreen} />
    <Stack.Screen name="Assessment" component={AssessmentScreen} />
    <Stack.Screen name="AssessmentPreview" component={AssessmentPreviewScreen} />
    <Stack.Screen name="UploadReview" component={UploadReviewScreen} />
  </>
);
