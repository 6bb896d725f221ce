import { useTranslation } from 'react-i18next';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryList } from '../../components/QueryList';
import { SearchField } from '../../components/SearchField';
import { invalidateResources } from '../../services/queryClient';
import { InvitationsRow } from '../invitations/InvitationsRow';
import { AccountFilterButton, ActiveAccountFilters } from './AccountFilters';
import { AccountRow } from './AccountRow';
import { useAccounts } from './hooks';

export function AccountList({ header, search, filters, onSearch, onFiltersChange }) {
  const { t } = useTranslation('accounts');
  const accountsQuery = useAccounts({ search, ...filters });
  const hasFilters = Boolean(filters.status || filters.role);

  const listHeader = (
    <>
      {header}
      <SearchField
        label={t('search')}
        accessory={<AccountFilterButton filters={filters} onChange={onFiltersChange} />}
        onSearch={onSearch}
      />
      <ActiveAccountFilters filters={filters} onChange={onFiltersChange} />
      {search === '' && <InvitationsRow />}
    </>
  );
  // The unfiltered list is never empty: it holds the admin's own account.
  const noMatchState = (
    <NoMatchState
      message={hasFilters ? t('filters.emptyMessage') : t('common:search.emptyMessage')}
      actionLabel={t('common:filters.clear')}
      onAction={hasFilters ? () => onFiltersChange({}) : undefined}
    />
  );

  return (
    <QueryList
      query={accountsQuery}
      header={listHeader}
      empty={noMatchState}
      renderItem={({ item }) => <AccountRow account={item} />}
      onRefresh={() => invalidateResources(['accounts', 'setup'])}
    />
  );
}
