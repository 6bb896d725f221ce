import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { CallUpButton } from '../../features/callUps/CallUpButton';
import { CallUpSummaryList } from '../../features/callUps/CallUpSummaryList';
import { AddTournamentButton } from '../../features/tournaments/AddTournamentButton';
import { Catalogue } from '../../features/tournaments/Catalogue';
import { useCanManageCatalogue } from '../../features/tournaments/hooks';
import { TournamentSegments } from '../../features/tournaments/TournamentSegments';
import { useAccount } from '../../services/accountStore';

const SEGMENTS = ['callUps', 'catalogue'];

/** The organisation's call-ups and catalogue, for coaching staff. */
export function TournamentsOverviewScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const { organisation } = useAccount();
  const canManageCatalogue = useCanManageCatalogue();
  const [search, setSearch] = useState('');
  const segment = route.params?.segment ?? 'callUps';
  const header = <TournamentSegments segments={SEGMENTS} value={segment} />;

  return (
    <Screen
      isNetworkRequired
      title={t('title')}
      subtitle={organisation.name}
      footer={segment === 'callUps' ? <CallUpButton /> : canManageCatalogue && <AddTournamentButton />}
    >
      {segment === 'callUps' && <CallUpSummaryList header={header} />}
      {segment === 'catalogue' && <Catalogue header={header} search={search} onSearch={setSearch} />}
    </Screen>
  );
}
