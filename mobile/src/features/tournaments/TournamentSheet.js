import { useNavigation } from '@react-navigation/native';
import { MANAGER_ROLES } from '@tamis/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateBlock } from '../../components/DateBlock';
import { EmptyState } from '../../components/EmptyState';
import { SelectSheet } from '../../components/SelectSheet';
import { useAccount } from '../../services/accountStore';
import { formatClassification } from './classifications';
import { useTournaments } from './hooks';
import { formatDatesAndLocation } from './TournamentRow';

/** A SelectSheet of the catalogue's tournaments in `period` (see `useTournaments`), open while mounted. */
export function TournamentSheet({ period, onClose, ...sheetProps }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useTournaments(period, { search });
  const canCreate = MANAGER_ROLES.includes(useAccount().role) && period === 'upcoming';

  function openTournamentForm() {
    onClose();
    navigation.navigate('NewTournament');
  }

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
          actionLabel={t('create.title')}
          onAction={canCreate ? openTournamentForm : undefined}
        />
      }
      onSearch={setSearch}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
