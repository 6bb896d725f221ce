import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

export const haptics = {
  playSelection: () => impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
