import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { TrainingTile } from '../training/TrainingTile';

export function ScheduleTiles({ player, now }) {
  return (
    <View style={styles.row}>
      <TrainingTile player={player} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
