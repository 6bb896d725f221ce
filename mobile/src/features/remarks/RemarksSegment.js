import dayjs from 'dayjs';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useServerNow } from '../../services/serverClock';
import { formatDate, formatRelativeDay } from '../../utils/dates';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { useRemarks } from './hooks';
import { RemarkCard } from './RemarkCard';
import { TimelineEntry } from './TimelineEntry';

function formatRemarkDate({ created_at }, now) {
  return dayjs(created_at).isSame(now, 'year') ? formatRelativeDay(created_at, now) : formatDate(created_at);
}

export function RemarksSegment({ player }) {
  const { t } = useTranslation('remarks');
  const now = useServerNow();
  const permissions = usePlayerPermissions(player.id);
  const remarksQuery = useRemarks(player.id);
  const remarks = remarksQuery.data;

  return (
    <QueryList
      query={remarksQuery}
      isGrouped={false}
      empty={
        <EmptyState
          icon={PenLine}
          title={t('empty.title')}
          message={t(permissions.canCreate ? 'empty.coachMessage' : 'empty.message', {
            name: player.first_name,
          })}
        />
      }
      renderItem={({ item: remark, index }) => (
        <TimelineEntry
          title={formatRemarkDate(remark, now)}
          isFirst={index === 0}
          isLast={index === remarks.length - 1}
        >
          <RemarkCard remark={remark} remarks={remarks} player={player} permissions={permissions} />
        </TimelineEntry>
      )}
    />
  );
}
