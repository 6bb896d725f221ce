import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { TournamentsTile } from '../tournaments/TournamentsTile';
import { TrainingTile } from '../training/TrainingTile';

export function ScheduleTiles({ player, now }) {
  return (
    <View style={styles.row}>
      <TournamentsTile playerId={player.id} />
      <TrainingTile player={player} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
