import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { navigationRef, Stack, STACK_SCREEN_OPTIONS } from './navigators';
import { extendStackRouter } from './stackRouter';

/** Navigates to each `[name, params]` of `routes`, and returns the route names of the resulting stack. */
function navigateThrough(routes) {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} UNSTABLE_router={extendStackRouter}>
        <Stack.Screen name="Today">{() => <View />}</Stack.Screen>
        <Stack.Screen name="Series">{() => <View />}</Stack.Screen>
        <Stack.Screen name="Roster" getId={({ params }) => params.sessionId}>
          {() => <View />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  routes.forEach(([name, params]) => act(() => navigationRef.navigate(name, params)));
  return navigationRef.getRootState().routes.map((route) => route.name);
}

const mondayRoster = ['Roster', { sessionId: 'monday' }];
const fridayRoster = ['Roster', { sessionId: 'friday' }];

it('pops back to an open screen with the same id', () => {
  expect(navigateThrough([mondayRoster, ['Series'], mondayRoster])).toEqual(['Today', 'Roster']);
});

it('pushes a screen with another id', () => {
  const routeNames = navigateThrough([mondayRoster, ['Series'], fridayRoster]);

  expect(routeNames).toEqual(['Today', 'Roster', 'Series', 'Roster']);
});
