import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { AccountStatusBadge } from './AccountStatusBadge';
import { formatRoleAndChildren } from './formatters';

export function AccountRow({ account }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Avatar name={account.display_name} />}
      title={account.display_name}
      subtitle={formatRoleAndChildren(account)}
      badge={<AccountStatusBadge account={account} />}
      onPress={() => navigation.navigate('AccountAdmin', { accountId: account.id })}
    />
  );
}
