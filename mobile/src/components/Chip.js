import Check from 'lucide-react-native/icons/check';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A button by default. Pass `isSelected` together with the role `radio` or `checkbox`. */
export function Chip({ label, icon, isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isSelected ? Check : icon;
  const colorName = isSelected ? 'link' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={18} color={colors[colorName]} />}
      <Text variant="label" tone={colorName} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
