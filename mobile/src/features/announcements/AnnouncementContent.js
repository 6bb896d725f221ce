import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DateBlock } from '../../components/DateBlock';
import { IconLabel } from '../../components/IconLabel';
import { LinkedText } from '../../components/LinkedText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RecordTitle } from '../../components/RecordTitle';
import { Text } from '../../components/Text';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { formatMediumDate, formatTime } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { CancelledBadge } from '../sessions/CancelledBadge';
import { formatSessionTitle, formatTimeAndCourt } from '../sessions/formatters';
import { formatAnnouncementTitle, formatAudience } from './formatters';

function formatDateTime(timestamp) {
  return `${formatMediumDate(timestamp)} · ${formatTime(timestamp)}`;
}

export function AnnouncementContent({ announcement }) {
  const { t } = useTranslation('announcements');
  const { body, created_at, edited_at, is_cancellation, sessions } = announcement;
  const authorName = announcement.author_name ?? announcement.organisation_name;
  const audience = formatAudience(announcement, useAccount());

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.author}>
          <Avatar name={authorName} />
          <View style={styles.authorTexts}>
            <Text variant="bodyStrong">{authorName}</Text>
            <Text variant="caption" tone="secondary">
              {formatDateTime(created_at)}
            </Text>
            <OrganisationLabel record={announcement} />
          </View>
        </View>
        <RecordTitle role="heading">{formatAnnouncementTitle(announcement)}</RecordTitle>
        <LinkedText selectable>{body}</LinkedText>
        {edited_at && (
          <Text variant="caption" tone="secondary">
            {t('edited', { date: formatDateTime(edited_at) })}
          </Text>
        )}
        {Boolean(audience) && <IconLabel icon={UsersRound} label={audience} />}
      </Card>
      {sessions.length > 0 && (
        <ListGroup>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} wasCancelled={is_cancellation} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function SessionRow({ session, wasCancelled }) {
  const { t } = useTranslation('announcements');
  const restoredBadge = wasCancelled && <Badge tone="success" label={t('cancellation.restored')} />;
  const badge = session.cancelled_at ? <CancelledBadge /> : restoredBadge;

  return (
    <ListRow
      accessible
      leading={<DateBlock date={session.starts_at} />}
      title={formatSessionTitle(session)}
      subtitle={formatTimeAndCourt(session)}
      badge={badge}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  authorTexts: { flex: 1 },
});
