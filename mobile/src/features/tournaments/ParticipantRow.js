import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { formatFullName } from '../../utils/names';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { PlayerAvatar } from '../players/PlayerAvatar';

/** A player of a tournament, with their club if it is not the account's. `children` are further lines. */
export function ParticipantRow({ player, badge, children, ...rowProps }) {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <ListRow
      title={formatFullName(player)}
      leading={<PlayerAvatar player={player} />}
      trailing={!isNarrowScreen && badge}
      {...rowProps}
    >
      <OrganisationLabel record={player} />
      {children}
      {isNarrowScreen && badge && <View style={styles.badgeLine}>{badge}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badgeLine: { marginTop: 2 },
});
