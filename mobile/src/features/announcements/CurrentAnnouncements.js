import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { useAudience } from '../../services/accountStore';
import { AnnouncementRow } from './AnnouncementRow';
import { useReceivedAnnouncements } from './hooks';
import { listCurrentAnnouncements } from './relevance';

/** The most relevant announcement of a home tab, and a link to the others. Renders nothing without one. */
export function CurrentAnnouncements({ now }) {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const { data = [] } = useReceivedAnnouncements();
  const [announcement, ...otherAnnouncements] = listCurrentAnnouncements(data, useAudience(), now);

  if (!announcement) return null;
  return (
    <ListGroup>
      <AnnouncementRow
        announcement={announcement}
        now={now}
        onPress={() => navigation.navigate('Announcement', { announcementId: announcement.id })}
      />
      {otherAnnouncements.length > 0 && (
        <Button
          variant="link"
          label={t('more', { count: otherAnnouncements.length })}
          onPress={() => navigation.navigate('Announcements')}
        />
      )}
    </ListGroup>
  );
}
