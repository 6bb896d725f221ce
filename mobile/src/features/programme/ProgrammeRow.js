import { useNavigation } from '@react-navigation/native';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { TournamentRow } from '../tournaments/TournamentRow';
import { EntryStatusBadge } from './EntryStatusBadge';
import { OverlapLabel } from './OverlapLabel';

/** A tournament in a player's programme or schedule. */
export function ProgrammeRow({ entry, leading }) {
  const navigation = useNavigation();

  return (
    <TournamentRow
      tournament={entry.tournament}
      leading={leading}
      badge={<EntryStatusBadge entry={entry} />}
      onPress={() =>
        navigation.navigate('Tournament', { tournamentId: entry.tournament_id, playerId: entry.player_id })
      }
    >
      <OrganisationLabel record={entry} />
      <OverlapLabel record={entry} />
    </TournamentRow>
  );
}
