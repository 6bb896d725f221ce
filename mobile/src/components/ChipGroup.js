import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';

/** One choice among `options` (`{ value, label, icon? }`). Chips wrap, or scroll in one line if `isScrollable`. */
export function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          style={styles.chip}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.lg },
  chip: { flexShrink: 1 },
  // The negative margin lets chips scroll through the screen margin.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
