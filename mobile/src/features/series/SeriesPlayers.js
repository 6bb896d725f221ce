import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { SeriesPlayerSheet } from './SeriesPlayerSheet';

/** The roster of the series that `query` has loaded. */
export function SeriesPlayers({ query, header, isEditable }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const [selectedPlayer, setSelectedPlayer] = useState(null);
  const series = query.data;
  const editRoster = isEditable
    ? () => navigation.navigate('EditSeriesPlayers', { seriesId: series.id })
    : undefined;

  function renderPlayer({ item: player }) {
    const name = formatFullName(player);
    return (
      <ListRow
        title={name}
        subtitle={player.club_name}
        leading={<PlayerAvatar player={player} />}
        action={
          isEditable && (
            <IconButton
              icon={Ellipsis}
              label={t('roster.playerActions', { name })}
              variant="plain"
              style={styles.actionsButton}
              onPress={() => setSelectedPlayer(player)}
            />
          )
        }
        onPress={() => navigation.navigate('Player', { playerId: player.id })}
      />
    );
  }

  return (
    <>
      <QueryList
        query={query}
        items={series.players}
        header={
          <>
            {header}
            <SectionHeader
              title={t('playerPicker:playerCount', { count: series.players.length })}
              actionLabel={t('roster.add')}
              onAction={editRoster}
            />
          </>
        }
        empty={
          <ListGroup>
            <ListRow
              title={t('roster.emptyTitle')}
              subtitle={t('roster.emptyMessage')}
              leading={<IconTile icon={Users} tone="neutral" />}
            />
          </ListGroup>
        }
        renderItem={renderPlayer}
      />
      {selectedPlayer && (
        <SeriesPlayerSheet series={series} player={selectedPlayer} onClose={() => setSelectedPlayer(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actionsButton: { marginRight: -spacing.md },
});
