import { AuditLogScreen } from '../screens/dataRights/AuditLogScreen';
import { DeletionRequestScreen } from '../screens/dataRights/DeletionRequestScreen';
import { DeletionRequestsScreen } from '../screens/dataRights/DeletionRequestsScreen';
import { EraseAccountScreen } from '../screens/dataRights/EraseAccountScreen';
import { ErasePlayerScreen } from '../screens/dataRights/ErasePlayerScreen';
import { ExportScreen } from '../screens/dataRights/ExportScreen';
import { Stack } from './navigators';

export const ownDataScreens = (
  <>
    <Stack.Screen
      name="DeletionRequest"
      component={DeletionRequestScreen}
      getId={({ params }) => params.playerId ?? 'account'}
    />
    <Stack.Screen name="Export" component={ExportScreen} />
  </>
);

export const adminDataScreens = (
  <>
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
    <Stack.Screen name="EraseAccount" component={EraseAccountScreen} />
    <Stack.Screen name="ErasePlayer" component={ErasePlayerScreen} />
  </>
);
