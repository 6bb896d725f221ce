import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../services/accountStore';
import { formatMediumDate, formatTime } from '../../utils/dates';

export function OpeningRow({ opening }) {
  const { t } = useTranslation('medical');
  const account = useAccount();
  const { account_id, display_name: name, opened_at } = opening;
  const subtitle = t('openings.time', { date: formatMediumDate(opened_at), time: formatTime(opened_at) });

  if (!name) {
    return (
      <ListRow
        leading={<IconTile icon={UserRoundX} tone="neutral" />}
        title={t('openings.erasedAccount')}
        subtitle={subtitle}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={account_id === account.id ? t('groups:ownName', { name }) : name}
      subtitle={subtitle}
    />
  );
}
