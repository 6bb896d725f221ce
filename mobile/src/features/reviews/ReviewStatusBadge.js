import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const APPEARANCES_BY_STATUS = {
  to_write: { tone: 'neutral' },
  draft: { tone: 'warning', icon: Pencil },
  published: { tone: 'success', icon: Check },
};

export function ReviewStatusBadge({ status }) {
  const { t } = useTranslation('reviews');

  return <Badge label={t(`statuses.${status}`)} {...APPEARANCES_BY_STATUS[status]} />;
}
