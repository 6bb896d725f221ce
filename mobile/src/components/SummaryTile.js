import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

const MIN_WIDTH = 132;

/** A tile of a wrapping row, which opens a screen and sums it up. `isUrgent` marks something to do there. */
export function SummaryTile({ icon: Icon, title, summary, isUrgent = false, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card
      style={[styles.tile, isNarrowScreen && styles.narrowTile, { flexBasis: MIN_WIDTH * fontScale }]}
      onPress={onPress}
    >
      <View style={styles.titleRow}>
        <Icon size={isNarrowScreen ? 16 : 20} color={isUrgent ? colors.warning : colors.link} />
        <Text variant={isNarrowScreen ? 'label' : 'bodyStrong'} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="caption" tone={isUrgent ? 'warning' : 'secondary'}>
        {summary}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
  narrowTile: { paddingHorizontal: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
