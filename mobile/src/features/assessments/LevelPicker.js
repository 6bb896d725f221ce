import { ASSESSMENT_LABELS, ASSESSMENT_LEVELS } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

/** The meter that the PDF prints for an area named `label`. Pressing the chosen level clears it. */
export function LevelPicker({ label, value, onChange }) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const levelLabels = ASSESSMENT_LABELS[i18n.language].levels;

  return (
    <View role="radiogroup" style={styles.row}>
      {ASSESSMENT_LEVELS.map((level) => (
        <Touchable
          key={level}
          role="radio"
          aria-label={`${levelLabels[level]}, ${label}`}
          aria-checked={level === value}
          style={styles.level}
          onPress={() => onChange(level === value ? null : level)}
        >
          <View style={[styles.bar, level <= value && styles.filledBar]} />
          <Text variant="badge" tone={level === value ? 'link' : 'secondary'} isCentered>
            {levelLabels[level]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  level: { flex: 1, gap: 6, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  bar: { height: 10, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  filledBar: { backgroundColor: colors.indicator },
}));
