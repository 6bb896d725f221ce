import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radii, spacing, useTheme } from '../../theme';

const COLOR_NAMES = { accepted: 'successFill', declined: 'dangerFill', unanswered: 'borderStrong' };

/** The answers of a call-up `summary`, as a bar and in words. */
export function AnswerCounts({ summary }) {
  const { t } = useTranslation('callUps');
  const { colors } = useTheme();
  const groups = Object.entries(COLOR_NAMES)
    .map(([name, colorName]) => ({
      name,
      count: summary[`${name}_count`],
      backgroundColor: colors[colorName],
    }))
    .filter(({ count }) => count > 0);

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {groups.map(({ name, count, backgroundColor }) => (
          <View key={name} style={[styles.barSegment, { flexGrow: count, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {groups.map(({ name, count, backgroundColor }) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="captionStrong">{t(`counts.${name}`, { count })}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 3 },
  barSegment: { minWidth: 8, height: 8, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
