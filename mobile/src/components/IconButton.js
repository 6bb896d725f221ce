import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import { formatBadgeCount } from '../utils/numbers';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_COLOR_NAMES = {
  outline: 'text',
  link: 'link',
  primary: 'onPrimary',
  plain: 'textSecondary',
  overlay: 'onHero',
};

/** `label` is the accessible name, so it should mention `badgeCount` when there is one. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'outline',
  badgeCount = 0,
  badgeColorName = 'dangerFill',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = colors[ICON_COLOR_NAMES[variant]];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : <Icon size={20} color={color} />}
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors[badgeColorName] }]}>
          <Text variant="micro" tone="onPrimary" isTabular isCentered maxFontSizeMultiplier={1.2}>
            {formatBadgeCount(badgeCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  link: { backgroundColor: colors.tint },
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: colors.scrim },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
}));
