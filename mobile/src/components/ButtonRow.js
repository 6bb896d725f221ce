import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Puts two buttons side by side, and stacks them when their labels are too wide. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.column}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
