import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from './PlayerAvatar';

/** Takes half a row, or its own row when large text needs the room. */
export function PlayerChip({ player, onRemove }) {
  const { t } = useTranslation('playerPicker');
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={t('remove', { name: formatFullName(player) })}
      style={[styles.chip, isLargeText && styles.fullWidth]}
      onPress={onRemove}
    >
      <PlayerAvatar player={player} size={30} />
      <View style={styles.names}>
        <Text variant="captionStrong" numberOfLines={1}>
          {player.first_name}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {player.last_name}
        </Text>
      </View>
      <X size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '48.8%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  fullWidth: { width: '100%' },
  names: { flex: 1, marginLeft: spacing.sm },
}));
