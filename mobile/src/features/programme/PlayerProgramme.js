import { hasTournamentEnded, mergeProgrammeEntries } from '@tamis/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useAudience } from '../../services/accountStore';
import { getTodayDate } from '../../utils/dates';
import { invalidateTournaments } from '../tournaments/hooks';
import { useStartedEntries, useUpcomingEntries } from './hooks';
import { ProgrammeRow } from './ProgrammeRow';

function isPastEntry(entry) {
  return hasTournamentEnded(entry.tournament, getTodayDate());
}

/** Lists the upcoming entries, then the past ones. One that ended after the last fetch changes section. */
function combineEntries(upcomingEntries, startedEntries) {
  return mergeProgrammeEntries([
    ...upcomingEntries.filter((entry) => !isPastEntry(entry)),
    ...upcomingEntries.filter(isPastEntry).reverse(),
    ...startedEntries.filter(isPastEntry),
  ]);
}

export function PlayerProgramme({ player, header }) {
  const { t } = useTranslation('programme');
  const audience = useAudience();
  const upcomingQuery = useUpcomingEntries(player.id);
  const startedQuery = useStartedEntries(player.id);

  return (
    <QueryList
      // The upcoming entries load at once; the past ones page as the list scrolls.
      query={upcomingQuery.data ? startedQuery : upcomingQuery}
      items={upcomingQuery.data && combineEntries(upcomingQuery.data, startedQuery.data ?? [])}
      header={header}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('empty.title')}
          message={t(`empty.messages.${audience}`, { name: player.first_name })}
        />
      }
      getSectionTitle={(entry) => t(isPastEntry(entry) ? 'sections.past' : 'sections.upcoming')}
      renderItem={({ item }) => <ProgrammeRow entry={item} />}
      onRefresh={invalidateTournaments}
    />
  );
}
