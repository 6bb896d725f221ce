import './src/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from './src/adapters/AdaptersContext';
import { ToastHost } from './src/components/ToastHost';
import { useStartup } from './src/features/auth/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/common/ErrorBoundary';
import { queryClient } from './src/services/queryClient';
import { fontAssets } from './src/theme';

SplashScreen.preventAutoHideAsync();

/** The entry point chooses the `adapters`: native modules on a phone, stand-ins elsewhere. */
export function App({ adapters, apiUrl }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* Preloading focuses a hidden input, which can show iOS's keyboard over the splash screen. */}
        <KeyboardProvider preload={false}>
          <StatusBar style="auto" />
          <ErrorBoundary onError={SplashScreen.hide}>
            <AppContent adapters={adapters} apiUrl={apiUrl} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ adapters, apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isStateRestored = useStartup(adapters, apiUrl);

  if (!isStateRestored || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <RootNavigator apiUrl={apiUrl} onReady={SplashScreen.hide} />
        <ToastHost />
      </QueryClientProvider>
    </AdaptersContext>
  );
}
