import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';

/** The formatted `start` time above the `end` time, to lead a row. */
export function TimeBlock({ start, end }) {
  return (
    <View style={styles.block}>
      <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.3}>
        {start}
      </Text>
      <Text variant="caption" tone="secondary" isTabular maxFontSizeMultiplier={1.3}>
        {end}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 46, gap: 1 },
});
