import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { getDisplayStatus } from './displayStatus';

const TONES = { not_invited: 'neutral', invited: 'warning', active: 'success', suspended: 'danger' };

export function AccountStatusBadge({ account }) {
  const { t } = useTranslation('accounts');
  const status = getDisplayStatus(account);
  return <Badge label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
