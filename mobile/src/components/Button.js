import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLOR_NAMES = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  link: 'link',
  onHero: 'heroStart',
};

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const colorName = LABEL_COLOR_NAMES[variant];
  const isLink = variant === 'link';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      // A loading button ignores presses without being dimmed.
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[colorName]} />}
      {!isLoading && Icon && <Icon size={isLink ? 18 : 20} color={colors[colorName]} />}
      <Text variant={isLink ? 'label' : 'button'} tone={colorName} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.muted, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerBackground },
  onHero: { backgroundColor: colors.onHero },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
