import { AccountAdminScreen } from '../screens/admin/AccountAdminScreen';
import { CorrectEmailScreen } from '../screens/admin/CorrectEmailScreen';
import { EditAccountScreen } from '../screens/admin/EditAccountScreen';
import { EditPlayerScreen } from '../screens/admin/EditPlayerScreen';
import { NewAccountScreen } from '../screens/admin/NewAccountScreen';
import { NewPlayerScreen } from '../screens/admin/NewPlayerScreen';
import { PlayerAdminScreen } from '../screens/admin/PlayerAdminScreen';
import { Stack } from './navigators';

/** Registered only for admins, so that these screens close when the account loses the role. */
export const adminScreens = (
  <>
    <Stack.Screen name="AccountAdmin" component={AccountAdminScreen} />
    <Stack.Screen name="CorrectEmail" component={CorrectEmailScreen} />
    <Stack.Screen name="EditAccount" component={EditAccountScreen} />
    <Stack.Screen name="EditPlayer" component={EditPlayerScreen} />
    <Stack.Screen name="NewAccount" component={NewAccountScreen} />
    <Stack.Screen name="NewPlayer" component={NewPlayerScreen} />
    <Stack.Screen name="PlayerAdmin" component={PlayerAdminScreen} />
  </>
);
