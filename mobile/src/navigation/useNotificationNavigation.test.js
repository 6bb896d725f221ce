import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { listRequests, mockList } from '../../test/apiMock';
import { buildAccount, buildNotification, buildPlayer, buildPushData } from '../../test/records';
import { navigateTo, renderApp } from '../../test/renderApp';
import { useSelectedPlayer } from '../services/accountStore';
import { commonScreens } from './commonScreens';
import { navigationRef, Stack, Tab } from './navigators';

// The target screens are replaced by ones that print what they receive.
jest.mock('./FamilyNavigator', () => ({ FamilyNavigator: MockFamilyNavigator }));
jest.mock('./StaffNavigator', () => ({ StaffNavigator: MockStaffNavigator }));

function RouteProbe({ route }) {
  const player = useSelectedPlayer();
  return <Text>{[route.name, route.params?.sessionId, player.first_name].filter(Boolean).join(' / ')}</Text>;
}

function FamilyTabs() {
  return (
    <Tab.Navigator>
      <Tab.Screen name="Profile" component={RouteProbe} />
      <Tab.Screen name="Schedule" component={RouteProbe} />
    </Tab.Navigator>
  );
}

function MockFamilyNavigator() {
  return (
    <Stack.Navigator>
      <Stack.Screen name="FamilyTabs" component={FamilyTabs} />
      {commonScreens}
    </Stack.Navigator>
  );
}

function MockStaffNavigator() {
  return (
    <Stack.Navigator>
      <Stack.Screen name="StaffTabs" component={RouteProbe} />
      <Stack.Screen name="Roster" component={RouteProbe} />
    </Stack.Navigator>
  );
}

const players = [buildPlayer({ first_name: 'Léa' }), buildPlayer({ first_name: 'Hugo' })];
const parent = buildAccount({ players });
const coach = buildAccount({ role: 'coach', players });
const familyNotification = buildNotification({ id: 'first', player_id: players[1].id, session_id: 'monday' });
const staffNotification = buildNotification({ audience: 'staff', session_id: 'tuesday' });

it('opens the schedule of the right child from a push', async () => {
  const { pushNotifications } = await renderApp({ account: parent });

  pushNotifications.tapPush(buildPushData(parent, familyNotification));

  expect(await screen.findByText('Schedule / monday / Hugo')).toBeOnTheScreen();
});

it('opens the schedule of the right child from the inbox', async () => {
  mockList('GET /notifications', [familyNotification]);
  await renderApp({ account: parent });
  navigateTo('Inbox');

  fireEvent.press(await screen.findByText('Léa was marked absent'));

  expect(await screen.findByText('Schedule / monday / Hugo')).toBeOnTheScreen();
});

it('marks an opened notification read', async () => {
  const { pushNotifications } = await renderApp({ account: parent });

  pushNotifications.tapPush(buildPushData(parent, familyNotification));

  await waitFor(() => expect(listRequests('POST /notifications/first/read')).toHaveLength(1));
});

it('switches a coach to the family tabs at a cold start', async () => {
  await renderApp({ account: coach, launchPushData: buildPushData(coach, familyNotification) });

  expect(await screen.findByText('Schedule / monday / Hugo')).toBeOnTheScreen();
});

it('switches back to the staff tabs and opens the roster above them', async () => {
  const { pushNotifications } = await renderApp({ account: coach });
  pushNotifications.tapPush(buildPushData(coach, familyNotification));

  pushNotifications.tapPush(buildPushData(coach, staffNotification));

  expect(await screen.findByText(/^Roster \/ tuesday/)).toBeOnTheScreen();
  expect(navigationRef.canGoBack()).toBe(true);
});

it('ignores a tap on another account’s push', async () => {
  const { pushNotifications } = await renderApp({ account: parent });

  pushNotifications.tapPush(buildPushData(coach, familyNotification));

  expect(screen.getByText('Profile / Léa')).toBeOnTheScreen();
});

it('presents only the signed-in account’s pushes in the foreground', async () => {
  const { pushNotifications } = await renderApp({ account: parent });
  const [shouldShow] = pushNotifications.setForegroundFilter.mock.lastCall;

  expect(shouldShow(buildPushData(parent, familyNotification))).toBe(true);
  expect(shouldShow(buildPushData(coach, familyNotification))).toBe(false);
});
