import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { IconButton } from '../../components/IconButton';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryList } from '../../components/QueryList';
import { SearchField } from '../../components/SearchField';
import { formatMediumDate } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { EntryStatusBadge } from '../programme/EntryStatusBadge';
import { useUpcomingEntries } from '../programme/hooks';
import { CatalogueFilterSheet } from './CatalogueFilterSheet';
import { formatClassificationValue } from './classifications';
import { useCanManageCatalogue, useClassifications, useTournaments } from './hooks';
import { TournamentRow } from './TournamentRow';

const EMPTY_FILTERS = { from: null, to: null, category: null, level: null };

/** The searchable catalogue, under `header`. With `playerId`, it marks and opens that player's entries. */
export function Catalogue({ header, playerId, search, onSearch }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tournamentsQuery = useTournaments('upcoming', { search, ...filters });
  const { data: classifications } = useClassifications();
  const { data: entries } = useUpcomingEntries(playerId);

  function renderTournament({ item: tournament }) {
    const entry = entries?.find(({ tournament_id }) => tournament_id === tournament.id);
    const routeName = playerId ? 'Tournament' : 'TournamentPlayers';
    return (
      <TournamentRow
        tournament={tournament}
        badge={entry && <EntryStatusBadge entry={entry} />}
        onPress={() => navigation.navigate(routeName, { tournamentId: tournament.id, playerId })}
      >
        <OrganisationLabel record={tournament} />
      </TournamentRow>
    );
  }

  const filterButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={t('filters.title')}
      variant="plain"
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <QueryList
        query={tournamentsQuery}
        header={
          <>
            {header}
            <SearchField label={t('catalogue.search')} accessory={filterButton} onSearch={onSearch} />
            <ActiveFilters filters={filters} onChange={setFilters} />
          </>
        }
        empty={
          <CatalogueEmptyState search={search} filters={filters} onClear={() => setFilters(EMPTY_FILTERS)} />
        }
        renderItem={renderTournament}
      />
      {isSheetOpen && (
        <CatalogueFilterSheet
          filters={filters}
          classifications={classifications}
          onApply={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ActiveFilters({ filters, onChange }) {
  const { t } = useTranslation('tournaments');
  const { from, to, category, level } = filters;
  const createChip = (name, label) => ({ label, onRemove: () => onChange({ ...filters, [name]: null }) });

  return (
    <FilterChips
      filters={[
        from && createChip('from', t('filters.fromDate', { date: formatMediumDate(from) })),
        to && createChip('to', t('filters.toDate', { date: formatMediumDate(to) })),
        category && createChip('category', formatClassificationValue('categories', category)),
        level && createChip('level', formatClassificationValue('levels', level)),
      ]}
    />
  );
}

function CatalogueEmptyState({ search, filters, onClear }) {
  const { t } = useTranslation('tournaments');
  const canManageCatalogue = useCanManageCatalogue();
  const hasFilters = Object.values(filters).some(Boolean);

  if (search || hasFilters) {
    return (
      <NoMatchState
        message={t(hasFilters ? 'filters.emptyMessage' : 'catalogue.noMatchMessage')}
        actionLabel={t('common:filters.clear')}
        onAction={hasFilters ? onClear : undefined}
      />
    );
  }
  return (
    <EmptyState
      icon={Trophy}
      title={t('catalogue.emptyTitle')}
      message={t(canManageCatalogue ? 'catalogue.managerMessage' : 'catalogue.readerMessage')}
    />
  );
}
