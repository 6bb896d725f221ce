import { PhysicalProgrammeScreen } from '../screens/training/PhysicalProgrammeScreen';
import { TrainingLogScreen } from '../screens/training/TrainingLogScreen';
import { TrainingScreen } from '../screens/training/TrainingScreen';
import { Stack } from './navigators';

export const trainingScreens = (
  <>
    <Stack.Screen name="Training" component={TrainingScreen} getId={({ params }) => params.playerId} />
    <Stack.Screen name="TrainingLog" component={TrainingLogScreen} />
    <Stack.Screen name="PhysicalProgramme" component={PhysicalProgrammeScreen} />
  </>
);
