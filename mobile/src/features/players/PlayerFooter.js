import { COACHING_ROLES } from '@tamis/domain';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { FilmButton } from '../posting/FilmButton';
import { AddRemarkButton } from '../remarks/AddRemarkButton';

/** The main actions of the staff who follow `player`. */
export function PlayerFooter({ player }) {
  const isCoaching = COACHING_ROLES.includes(useAccount().role);

  return (
    <View style={styles.row}>
      {isCoaching && <AddRemarkButton isCompact variant="secondary" player={player} style={styles.button} />}
      <FilmButton player={player} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '42%', paddingHorizontal: spacing.sm },
});
