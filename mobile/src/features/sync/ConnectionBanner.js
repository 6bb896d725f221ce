import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useConnectionStatus } from '../../services/connectivity';
import { retryRequests } from '../../services/queryClient';

/** With `hasOwnRetry`, the screen's error state already reports the failing server. */
export function ConnectionBanner({ isNetworkRequired, hasOwnRetry }) {
  const { t } = useTranslation('sync');
  const status = useConnectionStatus();

  if (status === 'offline') {
    return (
      <Banner tone="warning" icon={CloudOff} message={t(isNetworkRequired ? 'networkRequired' : 'offline')} />
    );
  }
  if (status === 'degraded' && !hasOwnRetry) {
    return (
      <Banner
        tone="danger"
        message={t('degraded')}
        actionLabel={t('common:retry')}
        onAction={retryRequests}
      />
    );
  }
  return null;
}
