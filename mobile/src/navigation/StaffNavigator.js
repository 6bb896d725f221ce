import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../screens/common/AccountScreen';
import { commonScreens } from './commonScreens';
import { createTabOptions, Stack, STACK_SCREEN_OPTIONS, Tab, useTabScreenOptions } from './navigators';

function StaffTabs() {
  const { t } = useTranslation('tabs');
  return (
    <Tab.Navigator screenOptions={useTabScreenOptions()}>
      <Tab.Screen
        name="Profile"
        component={AccountScreen}
        options={createTabOptions(t('profile'), CircleUserRound)}
      />
    </Tab.Navigator>
  );
}

export function StaffNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      {commonScreens}
    </Stack.Navigator>
  );
}
