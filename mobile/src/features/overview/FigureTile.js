import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/numbers';

const MIN_WIDTH = 132;

/** A tile of a wrapping row, with a `count` of items that need action. */
export function FigureTile({ icon, count, title, detail, onPress }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      aria-label={[title, count, detail].join(', ')}
      style={[styles.tile, { minWidth: MIN_WIDTH * Math.min(fontScale, 2) }]}
      onPress={onPress}
    >
      <View style={styles.countRow}>
        <Text variant="title">{formatNumber(count)}</Text>
        {count > 0 ? <IconTile icon={icon} tone="warning" /> : <IconTile icon={Check} tone="success" />}
      </View>
      <Text variant="label">{title}</Text>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.md },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
