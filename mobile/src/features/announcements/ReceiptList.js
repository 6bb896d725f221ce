import { useFocusEffect } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { CompactQueryFallback } from '../../components/CompactQueryFallback';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryList } from '../../components/QueryList';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { invalidateResources } from '../../services/queryClient';
import { formatPastTime } from '../../utils/dates';
import { formatNameList } from '../../utils/names';
import { useAnnouncementRecipients } from './hooks';

// An event per reading would make a league's author refetch thousands of times.
const POLL_INTERVAL_MS = 15_000;

function refetchReceipts() {
  return invalidateResources(['announcement-recipients', 'announcements']);
}

function startPolling() {
  const timer = setInterval(refetchReceipts, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Who has and has not read `announcement`, under `header`. */
export function ReceiptList({ announcement, header }) {
  const { t } = useTranslation('announcements');
  const [status, setStatus] = useState('unread');
  const query = useAnnouncementRecipients(announcement.id, status === 'read');
  useFocusEffect(startPolling);
  const { read_count, recipient_count } = announcement;
  const summary = t('receipts.summary', { read_count, recipient_count });

  const listHeader = (
    <>
      {header}
      <SectionHeader title={summary} />
      <ProgressBar label={summary} value={read_count} max={recipient_count} />
      <SegmentedControl
        label={t('receipts.label')}
        options={[
          { value: 'unread', label: t('receipts.unread', { count: recipient_count - read_count }) },
          { value: 'read', label: t('receipts.read', { count: read_count }) },
        ]}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const emptyState = (
    <CompactEmptyState icon={status === 'read' ? Clock : CheckCheck} title={t(`receipts.empty.${status}`)} />
  );

  return (
    <QueryList
      query={query}
      header={listHeader}
      renderItem={({ item }) => <ReceiptRow recipient={item} />}
      ListEmptyComponent={query.data ? emptyState : <CompactQueryFallback query={query} />}
      onRefresh={refetchReceipts}
    />
  );
}

function ReceiptRow({ recipient: { display_name, role, player_names, read_at } }) {
  const { t } = useTranslation('announcements');

  return (
    <ListRow
      accessible
      leading={display_name ? <Avatar name={display_name} /> : <IconTile icon={UserRound} tone="neutral" />}
      title={display_name ?? t('receipts.formerRecipient')}
      subtitle={formatNameList(player_names) || (role && t(`common:roles.${role}`))}
      figure={
        read_at && (
          <Text variant="caption" tone="secondary" isTabular>
            {formatPastTime(read_at)}
          </Text>
        )
      }
    />
  );
}
