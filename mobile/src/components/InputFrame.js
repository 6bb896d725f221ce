import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../theme';

/** The outlined box of every text, search and picker field. */
export function InputFrame({ isFocused, isInvalid, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    // `focused` replaces this padding with a thicker border, so that the content does not move.
    padding: 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.indicator },
  invalid: { borderColor: colors.danger },
}));
