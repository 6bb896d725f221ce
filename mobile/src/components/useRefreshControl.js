import { NavigationContext } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme';

/** Returns a `refreshControl` element that spins until `onRefresh()` settles, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const navigation = useContext(NavigationContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

  // iOS freezes a spinner whose screen leaves the window, and shows it frozen on return.
  useEffect(() => navigation?.addListener('blur', () => setIsRefreshing(false)), [navigation]);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.textSecondary}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
    />
  );
}
