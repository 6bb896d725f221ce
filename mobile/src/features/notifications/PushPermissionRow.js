import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { requestPushPermission, usePushPermission } from './deviceRegistration';

export function PushPermissionRow() {
  const { t } = useTranslation('notifications');
  const { pushNotifications } = useAdapters();
  const permission = usePushPermission() ?? 'undetermined';

  function changePermission() {
    return permission === 'undetermined'
      ? requestPushPermission(pushNotifications)
      : pushNotifications.openSettings();
  }

  return (
    <ListRow
      leading={
        permission === 'granted' ? <IconTile icon={Bell} /> : <IconTile icon={BellOff} tone="warning" />
      }
      title={t(`permission.${permission}.title`)}
      subtitle={t(`permission.${permission}.subtitle`)}
      onPress={changePermission}
    />
  );
}
