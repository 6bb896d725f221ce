import { useNavigation } from '@react-navigation/native';
import { mergeProgrammeEntries, PROGRAMME_ENTRY_WRITE_RULE } from '@tamis/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { QueryList } from '../../components/QueryList';
import { compareFullNames } from '../../utils/names';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { useRecordPermissions } from '../players/useRecordPermissions';
import { invalidateTournaments } from '../tournaments/hooks';
import { ParticipantRow } from '../tournaments/ParticipantRow';
import { EntrySheet } from './EntrySheet';
import { EntryStatusBadge } from './EntryStatusBadge';
import { OverlapLabel } from './OverlapLabel';

/** Returns one entry per player, by name: the editable one if there is one. */
function listPlayerEntries(entries, canEdit) {
  const editableEntries = entries.filter(canEdit);
  const playerIds = new Set(editableEntries.map((entry) => entry.player_id));
  const otherEntries = mergeProgrammeEntries(entries.filter((entry) => !playerIds.has(entry.player_id)));
  return [...editableEntries, ...otherEntries].sort((first, second) =>
    compareFullNames(first.player, second.player),
  );
}

/** The players who have a tournament in their programme, from `query`, for staff. */
export function TournamentEntryList({ query, header }) {
  const { t } = useTranslation('programme');
  const navigation = useNavigation();
  const { canEdit } = useRecordPermissions(PROGRAMME_ENTRY_WRITE_RULE);
  const [openEntryId, setOpenEntryId] = useState(null);
  const openEntry = query.data?.find(({ id }) => id === openEntryId);

  function showDetails({ tournament_id, player_id }) {
    navigation.navigate('Tournament', { tournamentId: tournament_id, playerId: player_id });
  }

  function renderEntry({ item: entry }) {
    return (
      <ParticipantRow
        player={entry.player}
        badge={<EntryStatusBadge entry={entry} />}
        onPress={() => (canEdit(entry) ? setOpenEntryId(entry.id) : showDetails(entry))}
      >
        {entry.org_id !== entry.player.org_id && <OrganisationLabel record={entry} />}
        <OverlapLabel record={entry} />
      </ParticipantRow>
    );
  }

  return (
    <>
      <QueryList
        query={query}
        items={query.data && listPlayerEntries(query.data, canEdit)}
        header={header}
        empty={
          <CompactEmptyState icon={Users} title={t('noPlayers.title')} message={t('noPlayers.message')} />
        }
        renderItem={renderEntry}
        onRefresh={invalidateTournaments}
      />
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          extraAction={{ label: t('showDetails'), icon: Trophy, onPress: () => showDetails(openEntry) }}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </>
  );
}
