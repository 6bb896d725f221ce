import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { AbsenceRangeScreen } from '../screens/family/AbsenceRangeScreen';
import { ProfileScreen } from '../screens/family/ProfileScreen';
import { ProgressScreen } from '../screens/family/ProgressScreen';
import { ScheduleScreen } from '../screens/family/ScheduleScreen';
import { TypicalWeekScreen } from '../screens/family/TypicalWeekScreen';
import { FamilyMediaScreen } from '../screens/media/FamilyMediaScreen';
import { FamilyMessagesScreen } from '../screens/messages/FamilyMessagesScreen';
import { commonScreens } from './commonScreens';
import { useMessagesTabOptions } from './messageScreens';
import { createTabOptions, Stack, STACK_SCREEN_OPTIONS, Tab, useTabScreenOptions } from './navigators';
import { extendStackRouter } from './stackRouter';

function FamilyTabs() {
  const { t } = useTranslation('tabs');
  const messagesTabOptions = useMessagesTabOptions('family');
  return (
    <Tab.Navigator screenOptions={useTabScreenOptions()}>
      <Tab.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={createTabOptions(t('schedule'), CalendarDays)}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={createTabOptions(t('progress'), TrendingUp)}
      />
      <Tab.Screen
        name="Media"
        component={FamilyMediaScreen}
        options={createTabOptions(t('media:title'), Clapperboard)}
      />
      <Tab.Screen name="Messages" component={FamilyMessagesScreen} options={messagesTabOptions} />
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
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} UNSTABLE_router={extendStackRouter}>
      <Stack.Screen name="FamilyTabs" component={FamilyTabs} />
      <Stack.Screen name="AbsenceRange" component={AbsenceRangeScreen} />
      <Stack.Screen name="TypicalWeek" component={TypicalWeekScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}
