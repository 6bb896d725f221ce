import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { CompactQueryFallback } from '../../components/CompactQueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { showErrorToast } from '../../components/toast';
import { spacing } from '../../theme';
import { AbsenceEntryList } from './AbsenceEntryList';
import { useAbsenceActions } from './hooks';

/** Shows the sessions of `range`, the result of `useAbsenceRange`. `onWithdraw` follows a withdrawal. */
export function CoveredSessions({ range, onWithdraw }) {
  const { t } = useTranslation('absences');

  if (!range) {
    return <Banner icon={CalendarSearch} message={t('range.incomplete')} />;
  }
  const { query, unreportedEntries, reportedEntries } = range;
  if (query.data === undefined) {
    return <CompactQueryFallback query={query} />;
  }
  if (unreportedEntries.length === 0 && reportedEntries.length === 0) {
    return <Banner icon={CalendarOff} message={t('range.noSessions')} />;
  }
  return (
    <View style={styles.sections}>
      {unreportedEntries.length > 0 && (
        <>
          <SectionHeader title={t('range.unreportedTitle')} />
          <AbsenceEntryList entries={unreportedEntries} />
        </>
      )}
      {reportedEntries.length > 0 && <ReportedSessions entries={reportedEntries} onWithdraw={onWithdraw} />}
    </View>
  );
}

function ReportedSessions({ entries, onWithdraw }) {
  const { t } = useTranslation('absences');
  const { dialogs } = useAdapters();
  const { withdrawAbsences } = useAbsenceActions();

  async function confirmWithdrawal() {
    const isConfirmed = await dialogs.confirm({
      title: t('range.withdrawTitle', { count: entries.length }),
      message: t('range.withdrawMessage'),
      confirmLabel: t('range.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawAbsences(entries).then(onWithdraw, showErrorToast);
    }
  }

  return (
    <>
      <SectionHeader
        title={t('range.reportedTitle')}
        actionLabel={t('range.withdraw')}
        onAction={confirmWithdrawal}
      />
      <AbsenceEntryList entries={entries} />
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
});
