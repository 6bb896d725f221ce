import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, radii, useTheme } from '../theme';

/** The drawing of a radio button, or of a checkbox if `isCheckbox`. Its row carries the role and state. */
export function SelectionMark({ isSelected, isCheckbox = false }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.mark, isCheckbox && styles.checkbox, isSelected && styles.selected]}>
      {isSelected && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  checkbox: { borderRadius: 7 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
