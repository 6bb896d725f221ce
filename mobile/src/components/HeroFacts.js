import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** The wrapping row of `IconLabel`s at the bottom of a `HeroCard`. */
export function HeroFacts({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
