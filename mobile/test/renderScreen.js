import './resetState';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AdaptersContext } from '../src/adapters/AdaptersContext';
import { Stack, STACK_SCREEN_OPTIONS } from '../src/navigation/navigators';
import { createTestAdapters } from './adapters';
import { QueryProvider } from './QueryProvider';

/** Renders `element` as the only screen, without the app's services. Returns `adapters`. */
export function renderScreen(element, adapters = createTestAdapters()) {
  render(
    <AdaptersContext value={adapters}>
      <QueryProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </QueryProvider>
    </AdaptersContext>,
  );
  return adapters;
}
