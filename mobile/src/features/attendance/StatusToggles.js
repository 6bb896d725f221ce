import { MARK_STATUSES } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { STATUS_APPEARANCES } from './AttendanceBadge';

// The screen width, divided by the font scale, below which four labels no longer fit on one line.
const MIN_SINGLE_ROW_WIDTH = 300;

export function StatusToggles({ playerName, value, onToggle }) {
  const { t } = useTranslation('attendance');
  const { haptics } = useAdapters();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width / fontScale < MIN_SINGLE_ROW_WIDTH;

  function handlePress(status) {
    haptics.playSelection();
    onToggle(status);
  }

  return (
    <View role="radiogroup" aria-label={playerName} style={styles.group}>
      {MARK_STATUSES.map((status) => {
        const { icon: Icon } = STATUS_APPEARANCES[status];
        const label = t(`shortStatuses.${status}`);
        const isSelected = status === value;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}, ${playerName}`}
            style={[
              styles.toggle,
              isSelected && [styles.selected, styles[status]],
              hasTwoRows && styles.halfWidth,
            ]}
            onPress={() => handlePress(status)}
          >
            {isSelected && <Icon size={14} strokeWidth={2.5} color={colors.onPrimary} />}
            <Text
              variant="captionStrong"
              tone={isSelected ? 'onPrimary' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  toggle: {
    flexBasis: 0,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
  // Makes room for the icon.
  selected: { flexGrow: 1.35 },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  present: { backgroundColor: colors.successFill },
  late: { backgroundColor: colors.warningFill },
  absent: { backgroundColor: colors.dangerFill },
  excused: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
