import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from './PlayerAvatar';

export function PlayerChip({ player, onRemove }) {
  const { t } = useTranslation('playerPicker');
  const styles = useStyles();
  const { colors } = useTheme();
  const name = formatFullName(player);

  return (
    <Touchable aria-label={t('remove', { name })} style={styles.chip} onPress={onRemove}>
      <PlayerAvatar player={player} size={30} />
      <Text variant="captionStrong" style={styles.name}>
        {name}
      </Text>
      <X size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    padding: 6,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
