import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useAccounts } from '../../features/accounts/hooks';
import { InvitationsHero } from '../../features/invitations/InvitationsHero';
import { RecipientRow } from '../../features/invitations/RecipientRow';
import { SendInvitationsButtons } from '../../features/invitations/SendInvitationsButtons';
import { useSetupProgress } from '../../features/setup/hooks';
import { invalidateResources } from '../../services/queryClient';

export function InvitationsScreen() {
  const { t } = useTranslation('invitations');
  const progressQuery = useSetupProgress();
  const progress = progressQuery.data;

  if (!progress || progress.not_invited_count + progress.invited_count === 0) {
    return (
      <Screen isScrollable title={t('title')}>
        <QueryView query={progressQuery} skeleton={<Skeleton hasHero />}>
          {() => (
            <EmptyState icon={MailCheck} tone="success" title={t('emptyTitle')} message={t('emptyMessage')} />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen isNetworkRequired title={t('title')} footer={<SendInvitationsButtons progress={progress} />}>
      <RecipientList progress={progress} />
    </Screen>
  );
}

function RecipientList({ progress }) {
  const { t } = useTranslation('invitations');
  const [selectedStatus, setSelectedStatus] = useState(null);
  const options = [
    { value: 'not_invited', accountCount: progress.not_invited_count },
    { value: 'invited', accountCount: progress.invited_count },
  ]
    .filter(({ accountCount }) => accountCount > 0)
    .map(({ value, accountCount }) => ({ value, label: t(`segments.${value}`, { accountCount }) }));
  const status = (options.find(({ value }) => value === selectedStatus) ?? options[0]).value;
  const accountsQuery = useAccounts({ status, is_former_family: false });

  const header = (
    <>
      <InvitationsHero progress={progress} />
      {options.length > 1 && (
        <SegmentedControl label={t('title')} options={options} value={status} onChange={setSelectedStatus} />
      )}
    </>
  );

  return (
    <QueryList
      query={accountsQuery}
      header={header}
      renderItem={({ item }) => <RecipientRow account={item} />}
      onRefresh={() => invalidateResources(['accounts', 'setup'])}
    />
  );
}
