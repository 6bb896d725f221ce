import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { PERSON_HEADER_AVATAR_SIZE, PersonHeader } from '../../components/PersonHeader';
import { formatEmail } from '../../features/accounts/formatters';
import { useManagedAccount } from '../../features/accounts/hooks';
import { eraseAccount } from '../../features/erasure/api';
import { AccountErasureEffects } from '../../features/erasure/ErasureEffects';
import { ErasureFormScreen } from '../../features/erasure/ErasureFormScreen';
import { HandoverRow } from '../../features/handover/HandoverRow';

export function EraseAccountScreen({ route }) {
  const { t } = useTranslation('erasure');
  const accountQuery = useManagedAccount(route.params.accountId);

  return (
    <RecordFormLoader query={accountQuery} title={t('account.erase')}>
      {(account) => (
        <ErasureFormScreen
          title={t('account.erase')}
          name={account.display_name}
          onErase={() => eraseAccount(account.id)}
        >
          <PersonHeader
            avatar={<Avatar name={account.display_name} size={PERSON_HEADER_AVATAR_SIZE} />}
            name={account.display_name}
            subtitle={formatEmail(account.email)}
          >
            <Badge label={t(`common:roles.${account.role}`)} />
          </PersonHeader>
          <HandoverRow account={account} />
          <AccountErasureEffects account={account} />
        </ErasureFormScreen>
      )}
    </RecordFormLoader>
  );
}
