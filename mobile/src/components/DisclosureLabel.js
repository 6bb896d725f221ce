import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Text } from './Text';

/** Names the screen that a pressable card opens. */
export function DisclosureLabel({ label }) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Text variant="captionStrong" tone="link">
        {label}
      </Text>
      <ChevronRight size={16} color={colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -spacing.xs },
});
