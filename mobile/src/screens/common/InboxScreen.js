import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { showErrorToast } from '../../components/toast';
import { usePushPermission } from '../../features/notifications/deviceRegistration';
import {
  useMarkAllRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../features/notifications/hooks';
import { NotificationRow } from '../../features/notifications/NotificationRow';
import { PushPermissionRow } from '../../features/notifications/PushPermissionRow';
import { useServerNow } from '../../services/serverClock';
import { formatRelativeDay } from '../../utils/dates';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const now = useServerNow();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllRead();
  const permission = usePushPermission();

  function handleMarkAllRead() {
    markAllRead.mutate(undefined, { onError: showErrorToast });
  }

  const markAllButton = (
    <IconButton
      icon={CheckCheck}
      label={t('markAllRead')}
      isDisabled={markAllRead.isPending}
      onPress={handleMarkAllRead}
    />
  );
  const actions = (
    <>
      {unreadCount > 0 && markAllButton}
      <IconButton
        icon={Megaphone}
        label={t('announcements:title')}
        onPress={() => navigation.navigate('Announcements')}
      />
    </>
  );
  const permissionCard = (
    <ListGroup>
      <PushPermissionRow />
    </ListGroup>
  );

  return (
    <Screen title={t('title')} actions={actions}>
      <QueryList
        query={notificationsQuery}
        header={permission === 'granted' ? null : permissionCard}
        empty={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
        getSectionTitle={(notification) => formatRelativeDay(notification.created_at, now)}
        renderItem={({ item }) => <NotificationRow notification={item} />}
      />
    </Screen>
  );
}
