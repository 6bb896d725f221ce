import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../services/accountStore';
import { useQueueStore } from '../../services/offlineQueue';
import { countUnsentChanges } from '../sync/queueHandlers';

/** Warns that completing a link's form signs the current account out. */
export function CurrentAccountBanner() {
  const { t } = useTranslation('auth');
  const account = useAccount();
  const unsentItemCount = useQueueStore(countUnsentChanges);

  if (!account) {
    return null;
  }
  const message = t('link.currentAccount', { name: account.display_name, count: unsentItemCount });
  return <Banner tone={unsentItemCount > 0 ? 'warning' : 'info'} message={message} />;
}
