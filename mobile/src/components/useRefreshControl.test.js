import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { navigationRef, Stack, STACK_SCREEN_OPTIONS } from '../navigation/navigators';
import { useRefreshControl } from './useRefreshControl';

function PendingRefreshScreen() {
  return useRefreshControl(() => new Promise(() => {}));
}

function isRefreshing() {
  return screen.UNSAFE_getByType(RefreshControl).props.refreshing;
}

beforeEach(() => {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="List" component={PendingRefreshScreen} />
        <Stack.Screen name="Detail">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
});

it('spins while the refresh is pending', () => {
  expect(isRefreshing()).toBe(true);
});

it('stops spinning when its screen loses focus', () => {
  act(() => navigationRef.navigate('Detail'));

  expect(isRefreshing()).toBe(false);
});
