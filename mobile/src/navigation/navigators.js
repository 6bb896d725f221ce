import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, typography, useTheme } from '../theme';

const TAB_BAR_HEIGHT = 54;

export const navigationRef = createNavigationContainerRef();
export const Stack = createNativeStackNavigator();
export const Tab = createBottomTabNavigator();

export const STACK_SCREEN_OPTIONS = {
  // `Screen` draws every header.
  headerShown: false,
  // Once the camera has set its orientation, Android no longer applies that of app.json to other screens.
  orientation: 'portrait_up',
  // iOS 26's swipe from anywhere yields only to scroll views, not to a zoomed photo, a chart or a waveform.
  fullScreenGestureEnabled: false,
};

export function useTabScreenOptions() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.link,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarBadgeStyle: { end: -8, backgroundColor: colors.dangerFill, ...typography.micro, lineHeight: 17 },
    tabBarLabelPosition: 'below-icon',
    // Five labels fit 320 points only if they also use their tab's padding.
    tabBarLabelStyle: { ...typography.micro, letterSpacing: -0.3, marginHorizontal: -8, maxWidth: '135%' },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingHorizontal: spacing.sm },
  };
}

export function createTabOptions(title, Icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
  };
}
