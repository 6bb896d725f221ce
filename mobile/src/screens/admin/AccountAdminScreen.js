import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { PERSON_HEADER_AVATAR_SIZE, PersonHeader } from '../../components/PersonHeader';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import {
  ReactivateButton,
  ResendActivationButton,
  SuspendAccountRow,
} from '../../features/accounts/AccountActionButtons';
import { AccountDetails } from '../../features/accounts/AccountDetails';
import { AccountStatusBadge } from '../../features/accounts/AccountStatusBadge';
import { AccountStatusBanner } from '../../features/accounts/AccountStatusBanner';
import { ChildrenSection } from '../../features/accounts/ChildrenSection';
import { useManagedAccount } from '../../features/accounts/hooks';
import { ErasureRow } from '../../features/erasure/ErasureRow';
import { HandoverRow } from '../../features/handover/HandoverRow';
import { useAccount } from '../../services/accountStore';
import { formatDate } from '../../utils/dates';

export function AccountAdminScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const { accountId } = route.params;
  const isOwnAccount = useAccount().id === accountId;
  const accountQuery = useManagedAccount(accountId);
  const account = accountQuery.data;

  if (!account) {
    return (
      <Screen isScrollable title={t('title')}>
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('edit.title')}
      onPress={() => navigation.navigate('EditAccount', { accountId })}
    />
  );
  const footersByStatus = {
    invited: <ResendActivationButton account={account} />,
    suspended: <ReactivateButton account={account} />,
  };

  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={t('title')}
      actions={editButton}
      footer={footersByStatus[account.status]}
      onRefresh={accountQuery.refetch}
    >
      <PersonHeader
        avatar={<Avatar name={account.display_name} size={PERSON_HEADER_AVATAR_SIZE} />}
        name={account.display_name}
        subtitle={account.activated_at && t('activatedOn', { date: formatDate(account.activated_at) })}
      >
        <AccountStatusBadge account={account} />
        {isOwnAccount && <Badge tone="info" label={t('ownAccount')} />}
      </PersonHeader>
      <AccountStatusBanner account={account} />
      <AccountDetails account={account} isOwnAccount={isOwnAccount} />
      <HandoverRow account={account} />
      <ChildrenSection account={account} />
      <SectionHeader title={t('common:management')} />
      <ListGroup>
        {account.status !== 'suspended' && !isOwnAccount && <SuspendAccountRow account={account} />}
        <ErasureRow kind="account" onPress={() => navigation.navigate('EraseAccount', { accountId })} />
      </ListGroup>
    </Screen>
  );
}
