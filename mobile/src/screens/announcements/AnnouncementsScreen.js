import { COACHING_ROLES } from '@tamis/domain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AnnouncementRow } from '../../features/announcements/AnnouncementRow';
import { useReceivedAnnouncements, useSentAnnouncements } from '../../features/announcements/hooks';
import { useAccount, useAudience } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';

const SEGMENTS = ['sent', 'received'];

/** The route param `segment` is one of `SEGMENTS`. */
export function AnnouncementsScreen({ navigation, route }) {
  const { t } = useTranslation('announcements');
  const { role } = useAccount();
  const canAnnounce = useAudience() === 'staff' && COACHING_ROLES.includes(role);
  const now = useServerNow();
  const segment = (canAnnounce && route.params?.segment) || 'received';
  const receivedQuery = useReceivedAnnouncements();
  const sentQuery = useSentAnnouncements({ enabled: segment === 'sent' });

  const segments = (
    <SegmentedControl
      label={t('title')}
      options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
      value={segment}
      onChange={(value) => navigation.setParams({ segment: value })}
    />
  );
  const newButton = (
    <Button icon={Plus} label={t('form.title')} onPress={() => navigation.navigate('NewAnnouncement')} />
  );

  return (
    <Screen isNetworkRequired title={t('title')} footer={canAnnounce && newButton}>
      <QueryList
        query={segment === 'sent' ? sentQuery : receivedQuery}
        header={canAnnounce ? segments : null}
        empty={<EmptyState icon={Megaphone} title={t('empty.title')} message={t(`empty.${segment}`)} />}
        renderItem={({ item }) => (
          <AnnouncementRow
            announcement={item}
            now={now}
            onPress={() => navigation.navigate('Announcement', { announcementId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
