import { ListGroup } from '../../components/ListGroup';
import { AnnouncementRow } from './AnnouncementRow';
import { useReceivedAnnouncements } from './hooks';

/** The recent announcement that cancelled `session`, if there is one. `onOpen` receives its id. */
export function CancellationMessage({ session, now, onOpen }) {
  const { data } = useReceivedAnnouncements();
  const announcement = data?.find(
    ({ is_cancellation, sessions }) => is_cancellation && sessions.some(({ id }) => id === session.id),
  );

  if (!session.cancelled_at || !announcement) return null;
  return (
    <ListGroup>
      <AnnouncementRow announcement={announcement} now={now} onPress={() => onOpen(announcement.id)} />
    </ListGroup>
  );
}
