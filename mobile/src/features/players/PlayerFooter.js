import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FilmButton } from '../posting/FilmButton';

/** The main actions of the staff who follow `player`. */
export function PlayerFooter({ player }) {
  return (
    <View style={styles.row}>
      <FilmButton player={player} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
