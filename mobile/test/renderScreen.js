import './resetState';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { AdaptersContext } from '../src/adapters/AdaptersContext';
import { Stack, STACK_SCREEN_OPTIONS } from '../src/navigation/navigators';
import { queryClient } from '../src/services/queryClient';
import { createTestAdapters } from './adapters';

/** Renders `element` as the only screen, without the app's services. Returns `adapters`. */
export function renderScreen(element, adapters = createTestAdapters()) {
  render(
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </AdaptersContext>,
  );
  return adapters;
}
