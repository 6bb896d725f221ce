import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { selectAudience } from '../../services/accountStore';
import { useUnreadMessageCounts } from './hooks';

/** Tells a staff member who is also a parent that messages are waiting under their other tabs. */
export function OtherAudienceBanner({ audience }) {
  const { t } = useTranslation('threads');
  const otherAudience = audience === 'staff' ? 'family' : 'staff';
  const unreadCount = useUnreadMessageCounts()[otherAudience];

  if (unreadCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={ArrowLeftRight}
      message={t(`otherAudience.${otherAudience}`, { count: unreadCount })}
      actionLabel={t('otherAudience.action')}
      onAction={() => selectAudience(otherAudience)}
    />
  );
}
