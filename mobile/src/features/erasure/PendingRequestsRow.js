import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useServerNow } from '../../services/serverClock';
import { formatAnswerDeadline, isOverdue } from './formatters';
import { useDeletionRequests } from './hooks';

/** Counts the deletion requests that await an admin. Renders nothing without any. */
export function PendingRequestsRow() {
  const { t } = useTranslation('erasure');
  const navigation = useNavigation();
  const now = useServerNow();
  const { data: requests = [] } = useDeletionRequests();
  const [oldestRequest] = requests;

  if (!oldestRequest) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Hourglass} tone={isOverdue(oldestRequest, now) ? 'danger' : 'warning'} />}
        title={t('requests.count', { count: requests.length })}
        subtitle={formatAnswerDeadline(oldestRequest, now)}
        onPress={() => navigation.navigate('DeletionRequests')}
      />
    </ListGroup>
  );
}
