import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

export function CancelledTournamentBadge() {
  const { t } = useTranslation('tournaments');
  return <Badge label={t('cancelled')} tone="danger" icon={Ban} />;
}
