import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { ScreenBannersContext } from '../components/ScreenBannersContext';
import { SheetProvider } from '../components/SheetProvider';
import { FailedUploadsBanner } from '../features/files/FailedUploadsBanner';
import { EmailConfirmationBanner } from '../features/me/EmailConfirmationBanner';
import { usePushHandlers } from '../features/notifications/hooks';
import { ConnectionBanner } from '../features/sync/ConnectionBanner';
import { RefusalBanner } from '../features/sync/RefusalBanner';
import { ActivationScreen } from '../screens/auth/ActivationScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { useAccountStore, useAudience } from '../services/accountStore';
import { AuthNavigator } from './AuthNavigator';
import { FamilyNavigator } from './FamilyNavigator';
import { createLinking } from './linking';
import { navigationRef, Stack, STACK_SCREEN_OPTIONS } from './navigators';
import { StaffNavigator } from './StaffNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useNotificationNavigation } from './useNotificationNavigation';

function renderSignedInBanners({ isNetworkRequired, hasOwnRetry }) {
  return (
    <>
      <ConnectionBanner isNetworkRequired={isNetworkRequired} hasOwnRetry={hasOwnRetry} />
      <RefusalBanner />
      <FailedUploadsBanner />
      <EmailConfirmationBanner />
    </>
  );
}

// One provider per root screen, so that open sheets unmount with their account's navigator.
function renderScreenLayout({ children }) {
  return <SheetProvider>{children}</SheetProvider>;
}

export function RootNavigator({ apiUrl, onReady }) {
  const linking = createLinking(apiUrl);
  const theme = useNavigationTheme();
  const audience = useAudience();
  const signInCount = useAccountStore((state) => state.signInCount);
  const [isReady, setIsReady] = useState(false);
  usePushHandlers();
  useNotificationNavigation(isReady);

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  return (
    <ScreenBannersContext value={audience ? renderSignedInBanners : null}>
      <NavigationContainer ref={navigationRef} linking={linking} theme={theme} onReady={handleReady}>
        <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={STACK_SCREEN_OPTIONS}>
          {/* Each sign-in discards the history, including the link screen that led to it. */}
          <Stack.Group navigationKey={String(signInCount)}>
            {audience === null && <Stack.Screen name="Auth" component={AuthNavigator} />}
            {audience === 'family' && <Stack.Screen name="Family" component={FamilyNavigator} />}
            {audience === 'staff' && <Stack.Screen name="Staff" component={StaffNavigator} />}
            <Stack.Screen name="Activation" component={ActivationScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenBannersContext>
  );
}
