import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A button by default. Pass `isSelected` together with the role `radio` or `checkbox`, or `hasChevron` if it
 * opens a choice.
 */
export function Chip({
  label,
  icon,
  isSelected,
  isHighlighted = isSelected,
  hasChevron = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isSelected ? Check : icon;
  const colorName = isHighlighted ? 'link' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isHighlighted && styles.highlighted, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={18} color={colors[colorName]} />}
      <Text variant="label" tone={colorName} style={styles.label}>
        {label}
      </Text>
      {hasChevron && <ChevronDown size={16} color={colors[colorName]} />}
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
  highlighted: { borderColor: colors.link, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
