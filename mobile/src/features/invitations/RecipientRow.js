import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatShortDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { formatEmail } from '../accounts/formatters';

/** Shows the address beside the children that it opens, as a last check before sending. */
export function RecipientRow({ account }) {
  const { t } = useTranslation('invitations');
  const navigation = useNavigation();
  const access = account.players.map(formatFullName).join(', ') || t(`common:roles.${account.role}`);
  const sentOn = account.invited_at && t('sentOn', { date: formatShortDate(account.invited_at) });

  return (
    <ListRow
      leading={<Avatar name={account.display_name} />}
      title={account.display_name}
      subtitle={formatEmail(account.email)}
      onPress={() => navigation.navigate('AccountAdmin', { accountId: account.id })}
    >
      <Text variant="caption" tone="secondary">
        {[access, sentOn].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}
