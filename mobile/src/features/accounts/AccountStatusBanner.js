import { ACTIVATION_LINK_LIFETIME_HOURS } from '@tamis/domain';
import dayjs from 'dayjs';
import Ban from 'lucide-react-native/icons/ban';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useServerNow } from '../../services/serverClock';
import { formatNonBreakingDate } from '../../utils/dates';

/** Explains why an invited or suspended account cannot sign in. */
export function AccountStatusBanner({ account }) {
  const { t } = useTranslation('accounts');
  const now = useServerNow();

  if (account.status === 'active') return null;
  if (account.status === 'suspended') {
    return <Banner tone="danger" icon={Ban} message={t('banners.suspended')} />;
  }
  if (!account.invited_at) return <Banner icon={Send} message={t('banners.notInvited')} />;

  const expiresAt = dayjs(account.invited_at).add(ACTIVATION_LINK_LIFETIME_HOURS, 'hour');
  const expiryDate = formatNonBreakingDate(expiresAt);
  if (expiresAt.isBefore(now)) {
    return <Banner tone="warning" message={t('banners.expired', { expiryDate })} />;
  }
  const invitationDate = formatNonBreakingDate(account.invited_at);
  return <Banner icon={Send} message={t('banners.invited', { invitationDate, expiryDate })} />;
}
