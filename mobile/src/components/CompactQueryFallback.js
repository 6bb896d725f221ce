import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { isAccessLost } from '../services/ApiError';
import { getErrorMessage } from '../utils/errors';
import { CompactEmptyState } from './CompactEmptyState';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Skeleton } from './Skeleton';
import { useHasScreenRetry } from './useScreenRetry';

/** QueryFallback as a single row, for one section among the several of a screen. */
export function CompactQueryFallback({ query, skeleton = <Skeleton rowCount={1} />, offlineMessage }) {
  const { t } = useTranslation();
  const hasScreenRetry = useHasScreenRetry();

  if (query.isPaused) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon={CloudOff} tone="warning" />}
          title={t('query.offlineTitle')}
          subtitle={offlineMessage ?? t('query.offlineMessage')}
        />
      </ListGroup>
    );
  }
  if (isAccessLost(query.error)) {
    return (
      <CompactEmptyState icon={EyeOff} title={t('query.unavailableTitle')} message={t('errors:NOT_FOUND')} />
    );
  }
  if (query.isError) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon={TriangleAlert} tone="danger" />}
          title={t('query.errorTitle')}
          subtitle={getErrorMessage(query.error)}
          action={
            !hasScreenRetry && (
              <IconButton icon={RotateCw} label={t('retry')} onPress={() => query.refetch()} />
            )
          }
        />
      </ListGroup>
    );
  }
  return skeleton;
}
