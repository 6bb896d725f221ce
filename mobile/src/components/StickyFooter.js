import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createThemedStyles, MAX_BAR_FONT_SCALE, spacing } from '../theme';
import { MaxFontScaleContext } from './Text';

/** A bar at the bottom edge that rises with the keyboard. `bottomInset` is the safe area that it covers. */
export function StickyFooter({ bottomInset, children, onLayout }) {
  const styles = useStyles();

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      onLayout={onLayout}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
