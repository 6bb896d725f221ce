import { AccountAdminScreen } from '../screens/admin/AccountAdminScreen';
import { CorrectEmailScreen } from '../screens/admin/CorrectEmailScreen';
import { EditAccountScreen } from '../screens/admin/EditAccountScreen';
import { EditPlayerScreen } from '../screens/admin/EditPlayerScreen';
import { HandoverScreen } from '../screens/admin/HandoverScreen';
import { InvitationsScreen } from '../screens/admin/InvitationsScreen';
import { NewAccountScreen } from '../screens/admin/NewAccountScreen';
import { NewPlayerScreen } from '../screens/admin/NewPlayerScreen';
import { PlayerAdminScreen } from '../screens/admin/PlayerAdminScreen';
import { ImportClassesScreen } from '../screens/imports/ImportClassesScreen';
import { ImportColumnsScreen } from '../screens/imports/ImportColumnsScreen';
import { NewImportClassScreen } from '../screens/imports/NewImportClassScreen';
import { PlayerImportScreen } from '../screens/imports/PlayerImportScreen';
import { adminDataScreens } from './dataRightsScreens';
import { Stack } from './navigators';

/** Registered only for admins, so that these screens close when the account loses the role. */
export const adminScreens = (
  <>
    <Stack.Screen name="AccountAdmin" component={AccountAdminScreen} />
    <Stack.Screen name="CorrectEmail" component={CorrectEmailScreen} />
    <Stack.Screen name="EditAccount" component={EditAccountScreen} />
    <Stack.Screen name="EditPlayer" component={EditPlayerScreen} />
    <Stack.Screen name="Handover" component={HandoverScreen} />
    <Stack.Screen name="ImportClasses" component={ImportClassesScreen} />
    <Stack.Screen name="ImportColumns" component={ImportColumnsScreen} />
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
    <Stack.Screen name="NewAccount" component={NewAccountScreen} />
    <Stack.Screen name="NewImportClass" component={NewImportClassScreen} />
    <Stack.Screen name="NewPlayer" component={NewPlayerScreen} />
    <Stack.Screen name="PlayerAdmin" component={PlayerAdminScreen} />
    <Stack.Screen name="PlayerImport" component={PlayerImportScreen} />
    {adminDataScreens}
  </>
);
