import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { EmptyState } from '../../components/EmptyState';

export function NoAttendanceState({ isCompact = false }) {
  const { t } = useTranslation('overview');
  const State = isCompact ? CompactEmptyState : EmptyState;

  return (
    <State icon={ClipboardList} title={t('attendance.emptyTitle')} message={t('attendance.emptyMessage')} />
  );
}
