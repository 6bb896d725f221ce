import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Text } from './Text';

/** A short fact after its icon, such as a court or a coach. `tone` names a theme colour. */
export function IconLabel({ icon: Icon, label, tone = 'textSecondary', isLarge = false, numberOfLines }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.row, isLarge && styles.largeRow]}>
      <Icon size={isLarge ? 18 : 15} color={colors[tone]} style={styles.icon} />
      <Text
        variant={isLarge ? 'body' : 'caption'}
        tone={tone}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  largeRow: { gap: 10 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
