import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

export function CancelledBadge() {
  const { t } = useTranslation();
  return <Badge label={t('session.cancelled')} tone="danger" icon={Ban} />;
}
