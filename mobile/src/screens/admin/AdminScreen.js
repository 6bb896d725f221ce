import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ShortcutGrid, ShortcutTile } from '../../components/ShortcutTile';
import { AccountList } from '../../features/accounts/AccountList';
import { PendingRequestsRow } from '../../features/erasure/PendingRequestsRow';
import { AccountButton } from '../../features/me/AccountButton';
import { OverviewShortcut } from '../../features/overview/OverviewShortcut';
import { PlayerAdminList } from '../../features/players/PlayerAdminList';
import { PlanButton } from '../../features/sessions/PlanButton';
import { SessionManagement } from '../../features/sessions/SessionManagement';
import { SetupChecklist } from '../../features/setup/SetupChecklist';
import { Catalogue } from '../../features/tournaments/Catalogue';

const SEGMENTS = ['accounts', 'players', 'sessions', 'catalogue'];

export function AdminScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const [segment, setSegment] = useState('accounts');
  const [search, setSearch] = useState('');
  const [accountFilters, setAccountFilters] = useState({});
  const [playerFilter, setPlayerFilter] = useState('all');
  // The checklist would push the search field and its results under the keyboard.
  const isSearching = useKeyboardState((keyboard) => keyboard.isVisible) || search !== '';

  function selectSegment(nextSegment) {
    if (nextSegment === segment) return;
    setSegment(nextSegment);
    setSearch('');
  }

  function showUnlinkedPlayers() {
    selectSegment('players');
    setPlayerFilter('unlinked');
  }

  const actions = (
    <>
      {segment === 'accounts' && (
        <AddButton label={t('accounts:add')} onPress={() => navigation.navigate('NewAccount')} />
      )}
      {segment === 'players' && (
        <AddButton label={t('playerAdmin:add')} onPress={() => navigation.navigate('NewPlayer')} />
      )}
      {segment === 'sessions' && <PlanButton />}
      {segment === 'catalogue' && (
        <AddButton
          label={t('tournaments:create.title')}
          onPress={() => navigation.navigate('NewTournament')}
        />
      )}
      <AccountButton />
    </>
  );
  // Each segment renders this at the top of its list, so that it scrolls away with the rows.
  const header = (
    <>
      {!isSearching && (
        <>
          <PendingRequestsRow />
          <SetupChecklist onShowUnlinkedPlayers={showUnlinkedPlayers} />
          <ShortcutGrid>
            <OverviewShortcut />
            <ShortcutTile
              icon={ScrollText}
              label={t('audit:title')}
              onPress={() => navigation.navigate('AuditLog')}
            />
          </ShortcutGrid>
        </>
      )}
      <SegmentedControl
        label={t('segmentsLabel')}
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={selectSegment}
      />
    </>
  );

  return (
    <Screen isNetworkRequired title={t('tabs:admin')} actions={actions}>
      {segment === 'accounts' && (
        <AccountList
          header={header}
          search={search}
          filters={accountFilters}
          onSearch={setSearch}
          onFiltersChange={setAccountFilters}
        />
      )}
      {segment === 'players' && (
        <PlayerAdminList
          header={header}
          search={search}
          filter={playerFilter}
          onSearch={setSearch}
          onFilterChange={setPlayerFilter}
        />
      )}
      {segment === 'sessions' && <SessionManagement header={header} search={search} onSearch={setSearch} />}
      {segment === 'catalogue' && <Catalogue header={header} search={search} onSearch={setSearch} />}
    </Screen>
  );
}

function AddButton({ label, onPress }) {
  return <IconButton icon={Plus} variant="primary" label={label} onPress={onPress} />;
}
