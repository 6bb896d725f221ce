import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';

/** A checkbox with `onToggle`, and otherwise a line of text. */
export function ObjectiveItem({ item, isAchieved, onToggle }) {
  const { t } = useTranslation('objectives');
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      <View style={[styles.mark, !onToggle && styles.readOnlyMark, isAchieved && styles.achievedMark]}>
        {isAchieved && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
      </View>
      <Text style={styles.text}>{item}</Text>
    </>
  );

  if (!onToggle) {
    return (
      <View
        accessible
        aria-label={t(isAchieved ? 'item.achieved' : 'item.unfinished', { item })}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable role="checkbox" aria-checked={isAchieved} style={styles.row} onPress={onToggle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  readOnlyMark: { borderColor: colors.borderStrong, backgroundColor: colors.muted },
  achievedMark: { borderColor: colors.successFill, backgroundColor: colors.successFill },
  text: { flex: 1 },
}));
