import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';

const MIN_COLUMN_WIDTH = 136;
const MIN_DATE_COLUMN_WIDTH = 156;

/** Puts short fields side by side, or stacks them with large text. `hasDates` widens the columns. */
export function FieldRow({ hasDates = false, children }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = (hasDates ? MIN_DATE_COLUMN_WIDTH : MIN_COLUMN_WIDTH) * fontScale;

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={[styles.column, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
