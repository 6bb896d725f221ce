import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateBlock } from '../../components/DateBlock';
import { EmptyState } from '../../components/EmptyState';
import { SelectSheet } from '../../components/SelectSheet';
import { formatClassification } from './classifications';
import { useTournaments } from './hooks';
import { formatDatesAndLocation } from './TournamentRow';

/** A SelectSheet of the catalogue's tournaments in `period` (see `useTournaments`), open while mounted. */
export function TournamentSheet({ period, ...sheetProps }) {
  const { t } = useTranslation('tournaments');
  const [search, setSearch] = useState('');
  const query = useTournaments(period, { search });

  return (
    <SelectSheet
      isOpen
      title={t('tournament')}
      query={query}
      getLabel={(tournament) => tournament.name}
      getDescription={(tournament) =>
        `${formatDatesAndLocation(tournament)}\n${formatClassification(tournament)}`
      }
      renderLeading={(tournament) => <DateBlock hasMonth date={tournament.start_date} />}
      empty={
        <EmptyState
          icon={Trophy}
          title={t('picker.emptyTitle')}
          message={t(`picker.emptyMessages.${period}`)}
        />
      }
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}
