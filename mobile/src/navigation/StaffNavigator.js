import { ADMIN_ROLES, COACHING_ROLES, MANAGER_ROLES } from '@tamis/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import Settings2 from 'lucide-react-native/icons/settings-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { StaffMediaScreen } from '../screens/media/StaffMediaScreen';
import { StaffMessagesScreen } from '../screens/messages/StaffMessagesScreen';
import { GroupMemberScreen } from '../screens/staff/GroupMemberScreen';
import { NewGroupMemberScreen } from '../screens/staff/NewGroupMemberScreen';
import { NewGroupScreen } from '../screens/staff/NewGroupScreen';
import { PlayerProgressScreen } from '../screens/staff/PlayerProgressScreen';
import { PlayerScreen } from '../screens/staff/PlayerScreen';
import { PlayersScreen } from '../screens/staff/PlayersScreen';
import { RenameGroupScreen } from '../screens/staff/RenameGroupScreen';
import { RosterScreen } from '../screens/staff/RosterScreen';
import { SpecialistHomeScreen } from '../screens/staff/SpecialistHomeScreen';
import { TodayScreen } from '../screens/staff/TodayScreen';
import { useAccount } from '../services/accountStore';
import { adminScreens } from './adminScreens';
import { commonScreens } from './commonScreens';
import { postingScreens, useStaffMediaTabOptions } from './mediaScreens';
import { useMessagesTabOptions } from './messageScreens';
import { createTabOptions, Stack, STACK_SCREEN_OPTIONS, Tab, useTabScreenOptions } from './navigators';
import { overviewScreens } from './overviewScreens';
import { coachPlanningScreens, managerPlanningScreens } from './planningScreens';
import { reviewScreens } from './reviewScreens';
import { extendStackRouter } from './stackRouter';
import { coachTournamentScreens, managerTournamentScreens } from './tournamentScreens';

function useIsAdmin() {
  return ADMIN_ROLES.includes(useAccount().role);
}

function StaffTabs() {
  const { t } = useTranslation('tabs');
  const isAdmin = useIsAdmin();
  const isCoaching = COACHING_ROLES.includes(useAccount().role);
  const mediaTabOptions = useStaffMediaTabOptions();
  const messagesTabOptions = useMessagesTabOptions('staff');
  return (
    <Tab.Navigator screenOptions={useTabScreenOptions()}>
      {isCoaching ? (
        <Tab.Screen
          name="Today"
          component={TodayScreen}
          options={createTabOptions(t('today'), ClipboardCheck)}
        />
      ) : (
        <Tab.Screen
          name="SpecialistHome"
          component={SpecialistHomeScreen}
          options={createTabOptions(t('home'), House)}
        />
      )}
      <Tab.Screen
        name="Players"
        component={PlayersScreen}
        options={createTabOptions(t('players'), UsersRound)}
      />
      <Tab.Screen name="Media" component={StaffMediaScreen} options={mediaTabOptions} />
      <Tab.Screen name="Messages" component={StaffMessagesScreen} options={messagesTabOptions} />
      {isAdmin && (
        <Tab.Screen name="Admin" component={AdminScreen} options={createTabOptions(t('admin'), Settings2)} />
      )}
    </Tab.Navigator>
  );
}

export function StaffNavigator() {
  const isAdmin = useIsAdmin();
  const isManager = MANAGER_ROLES.includes(useAccount().role);
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} UNSTABLE_router={extendStackRouter}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Screen name="Roster" component={RosterScreen} getId={({ params }) => params.sessionId} />
      <Stack.Screen name="Player" component={PlayerScreen} getId={({ params }) => params.playerId} />
      <Stack.Screen name="Progress" component={PlayerProgressScreen} />
      {coachPlanningScreens}
      {isManager && managerPlanningScreens}
      <Stack.Screen name="NewGroup" component={NewGroupScreen} />
      <Stack.Screen name="RenameGroup" component={RenameGroupScreen} />
      <Stack.Screen name="NewGroupMember" component={NewGroupMemberScreen} />
      <Stack.Screen name="GroupMember" component={GroupMemberScreen} />
      {postingScreens}
      {reviewScreens}
      {coachTournamentScreens}
      {isManager && managerTournamentScreens}
      {isManager && overviewScreens}
      {isAdmin && adminScreens}
      {commonScreens}
    </Stack.Navigator>
  );
}
