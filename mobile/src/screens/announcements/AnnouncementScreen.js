import { getAnnouncementPermissions } from '@tamis/domain';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { AnnouncementActionsButton } from '../../features/announcements/AnnouncementActionsButton';
import { AnnouncementContent } from '../../features/announcements/AnnouncementContent';
import { useAnnouncement } from '../../features/announcements/hooks';
import { useAnnouncementReceipt } from '../../features/announcements/readReceipts';
import { ReceiptList } from '../../features/announcements/ReceiptList';
import { useAccount } from '../../services/accountStore';

export function AnnouncementScreen({ route }) {
  const { t } = useTranslation('announcements');
  const query = useAnnouncement(route.params.announcementId);

  if (query.data) return <LoadedAnnouncement announcement={query.data} onRefresh={query.refetch} />;
  return (
    <Screen isNetworkRequired isScrollable title={t('announcement')}>
      <QueryFallback
        query={query}
        unavailableProps={{ icon: MegaphoneOff, title: t('removed.title'), message: t('removed.message') }}
      />
    </Screen>
  );
}

function LoadedAnnouncement({ announcement, onRefresh }) {
  const { t } = useTranslation('announcements');
  const { isAuthor, canDelete } = getAnnouncementPermissions(useAccount(), announcement);
  useAnnouncementReceipt(announcement);
  const hasReceipts = announcement.recipient_count > 0;
  const content = <AnnouncementContent announcement={announcement} />;

  return (
    <Screen
      isNetworkRequired
      isScrollable={!hasReceipts}
      title={t('announcement')}
      actions={canDelete && <AnnouncementActionsButton announcement={announcement} canEdit={isAuthor} />}
      onRefresh={onRefresh}
    >
      {hasReceipts ? <ReceiptList announcement={announcement} header={content} /> : content}
    </Screen>
  );
}
