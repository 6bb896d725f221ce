import { EditMedicalDocumentScreen } from '../screens/medical/EditMedicalDocumentScreen';
import { MedicalDocumentScreen } from '../screens/medical/MedicalDocumentScreen';
import { MedicalOpeningsScreen } from '../screens/medical/MedicalOpeningsScreen';
import { MedicalViewerScreen } from '../screens/medical/MedicalViewerScreen';
import { NewMedicalDocumentScreen } from '../screens/medical/NewMedicalDocumentScreen';
import { Stack } from './navigators';

export const medicalScreens = (
  <>
    <Stack.Screen name="MedicalDocument" component={MedicalDocumentScreen} />
    <Stack.Screen name="MedicalOpenings" component={MedicalOpeningsScreen} />
    <Stack.Screen name="MedicalViewer" component={MedicalViewerScreen} />
    <Stack.Screen name="NewMedicalDocument" component={NewMedicalDocumentScreen} />
    <Stack.Screen name="EditMedicalDocument" component={EditMedicalDocumentScreen} />
  </>
);
