import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { useTranslation } from 'react-i18next';
import { ProfileScreen } from '../screens/family/ProfileScreen';
import { commonScreens } from './commonScreens';
import { createTabOptions, Stack, STACK_SCREEN_OPTIONS, Tab, useTabScreenOptions } from './navigators';

function FamilyTabs() {
  const { t } = useTranslation('tabs');
  return (
    <Tab.Navigator screenOptions={useTabScreenOptions()}>
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('profile'), CircleUserRound)}
      />
    </Tab.Navigator>
  );
}

export function FamilyNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="FamilyTabs" component={FamilyTabs} />
      {commonScreens}
    </Stack.Navigator>
  );
}
