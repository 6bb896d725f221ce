import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { hideToast, useToastStore } from './toast';
import { Touchable } from './Touchable';
import { useVoiceOverMessage } from './useVoiceOverMessage';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Shows what `showToast` sends. Render it once, after SheetProvider, so that it covers sheets. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, tabBarHeight, footerHeight } = useToastStore();
  const bottom = Math.max(tabBarHeight + footerHeight, insets.bottom);
  // The keyboard covers the tab bar and the bottom inset, but lifts the footer.
  const coveredHeight = Math.max(tabBarHeight, insets.bottom);

  return (
    <KeyboardStickyView
      testID="toast-host"
      offset={{ opened: coveredHeight }}
      style={[styles.host, { bottom }]}
    >
      <LiveRegion>{toast && <Toast toast={toast} />}</LiveRegion>
    </KeyboardStickyView>
  );
}

function Toast({ toast }) {
  const styles = useStyles();
  useVoiceOverMessage(toast.message);

  useEffect(() => {
    const timeoutId = setTimeout(hideToast, toast.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleAction() {
    hideToast();
    toast.onAction();
  }

  return (
    <Animated.View role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
      <Text variant="label" tone="onInverse" style={styles.message}>
        {toast.message}
      </Text>
      {toast.onAction && (
        <Touchable style={styles.action} onPress={handleAction}>
          <Text variant="label" tone="accent">
            {toast.actionLabel}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, marginBottom: spacing.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
