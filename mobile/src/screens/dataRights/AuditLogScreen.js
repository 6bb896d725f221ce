import { AUDIT_CATEGORIES } from '@tamis/domain';
import dayjs from 'dayjs';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AuditRow } from '../../features/audit/AuditRow';
import { useAuditEntries } from '../../features/audit/hooks';
import { useServerNow } from '../../services/serverClock';
import { formatDate, formatRelativeDay } from '../../utils/dates';

const SEGMENTS = ['all', ...AUDIT_CATEGORIES];

function formatEntryDay({ created_at }, now) {
  return dayjs(now).diff(created_at, 'week') < 1
    ? formatRelativeDay(created_at, now)
    : formatDate(created_at);
}

export function AuditLogScreen() {
  const { t } = useTranslation('audit');
  const now = useServerNow();
  const [segment, setSegment] = useState('all');
  const [search, setSearch] = useState('');
  const entriesQuery = useAuditEntries({ category: segment === 'all' ? undefined : segment, search });

  const header = (
    <>
      <SegmentedControl
        label={t('segmentsLabel')}
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      <SearchField label={t('search')} onSearch={setSearch} />
    </>
  );
  const emptyState = search ? (
    <NoMatchState />
  ) : (
    <EmptyState icon={ScrollText} title={t('emptyTitle')} message={t(`emptyMessages.${segment}`)} />
  );

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <QueryList
        query={entriesQuery}
        header={header}
        empty={emptyState}
        getSectionTitle={(entry) => formatEntryDay(entry, now)}
        renderItem={({ item }) => <AuditRow entry={item} />}
      />
    </Screen>
  );
}
