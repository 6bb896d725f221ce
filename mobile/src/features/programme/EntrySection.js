import { canPlanTournament, PROGRAMME_ENTRY_WRITE_RULE } from '@tamis/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { getTodayDate } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { EntrySheet } from './EntrySheet';
import { ENTRY_APPEARANCES } from './EntryStatusBadge';
import { usePlayerEntries } from './hooks';
import { OverlapLabel } from './OverlapLabel';
import { PlanTournamentButton } from './PlanTournamentButton';

/** The entries of `player` in `tournament`: one per organisation that planned it. */
export function EntrySection({ tournament, player }) {
  const { t } = useTranslation('programme');
  const { canCreate, canEdit } = usePlayerPermissions(player.id, PROGRAMME_ENTRY_WRITE_RULE);
  const query = usePlayerEntries(tournament, player.id);
  const [openEntryId, setOpenEntryId] = useState(null);
  const openEntry = query.data?.find(({ id }) => id === openEntryId);
  const isPlannable = canPlanTournament(tournament, getTodayDate());
  const isAbsentOrWithdrawn = query.data?.every((entry) => entry.status === 'withdrawn');

  // A cancelled tournament's entry matters only to the coach who may delete it.
  if ((query.data?.length === 0 && !isPlannable) || (tournament.is_cancelled && !canCreate)) return null;
  return (
    <>
      <SectionHeader title={t('title')} />
      <QueryView
        isCompact
        query={query}
        empty={
          <CompactEmptyState
            icon={CalendarDays}
            title={t('notPlanned.title')}
            message={t('notPlanned.message')}
          />
        }
      >
        {(entries) => (
          <ListGroup>
            {entries.map((entry) => (
              <ListRow
                key={entry.id}
                title={t(`statuses.${entry.status}`)}
                subtitle={t(`statusDescriptions.${entry.status}`)}
                leading={<IconTile {...ENTRY_APPEARANCES[entry.status]} />}
                onPress={canEdit(entry) ? () => setOpenEntryId(entry.id) : undefined}
              >
                <OrganisationLabel record={entry} />
                <OverlapLabel record={entry} />
              </ListRow>
            ))}
          </ListGroup>
        )}
      </QueryView>
      {canCreate && isPlannable && isAbsentOrWithdrawn && (
        <PlanTournamentButton label={t('add.submit')} tournament={tournament} player={player} />
      )}
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntryId(null)} />}
    </>
  );
}
