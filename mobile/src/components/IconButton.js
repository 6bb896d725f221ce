import { View } from 'react-native';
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
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon size={20} color={colors[ICON_COLOR_NAMES[variant]]} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors[badgeColorName] }]}>
          <Text variant="micro" tone="onPrimary" isTabular isCentered>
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
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
}));
