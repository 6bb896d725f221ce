import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from './PlayerAvatar';

export function PlayerIdentity({ player }) {
  return (
    <View style={styles.identity}>
      <PlayerAvatar player={player} size={72} />
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle">
          {formatFullName(player)}
        </Text>
        {player.birth_date && <Text tone="secondary">{formatAge(player.birth_date)}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
