import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const TONES = { invited: 'warning', active: 'success', suspended: 'danger' };

export function AccountStatusBadge({ status }) {
  const { t } = useTranslation('accounts');
  return <Badge label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
