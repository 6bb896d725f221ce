import { ADMIN_ROLES } from '@tamis/domain';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { AccountScreen } from '../screens/common/AccountScreen';
import { useAccount } from '../services/accountStore';
import { adminScreens } from './adminScreens';
import { commonScreens } from './commonScreens';
import { createTabOptions, Stack, STACK_SCREEN_OPTIONS, Tab, useTabScreenOptions } from './navigators';

function useIsAdmin() {
  return ADMIN_ROLES.includes(useAccount().role);
}

function StaffTabs() {
  const { t } = useTranslation('tabs');
  const isAdmin = useIsAdmin();
  return (
    <Tab.Navigator screenOptions={useTabScreenOptions()}>
      <Tab.Screen
        name="Profile"
        component={AccountScreen}
        options={createTabOptions(t('profile'), CircleUserRound)}
      />
      {isAdmin && (
        <Tab.Screen name="Admin" component={AdminScreen} options={createTabOptions(t('admin'), Settings2)} />
      )}
    </Tab.Navigator>
  );
}

export function StaffNavigator() {
  const isAdmin = useIsAdmin();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      {isAdmin && adminScreens}
      {commonScreens}
    </Stack.Navigator>
  );
}
