import { getQuarter, MANAGER_ROLES, REVIEW_STATUSES } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { getTodayDate } from '../../utils/dates';
import { QuarterStepper } from '../quarters/QuarterStepper';
import { useWorklistCounts } from './hooks';

/** The quarter's progress and the controls of `filters`. `onChange` receives the filters that change. */
export function WorklistHeader({ filters: { quarter, is_assigned, status }, onChange }) {
  const { t } = useTranslation('reviews');
  const isManager = MANAGER_ROLES.includes(useAccount().role);
  const counts = useWorklistCounts({ quarter, is_assigned }).data;
  const progress = counts && t('worklist.progress', { count: counts.published, total: counts.total });
  const statusOptions = REVIEW_STATUSES.map((value) => {
    const label = t(`worklist.filters.${value}`);
    return { value, label: counts ? `${label} (${counts[value]})` : label };
  });

  return (
    <>
      {isManager && (
        <SegmentedControl
          label={t('worklist.scope')}
          options={[
            { value: false, label: t('worklist.allPlayers') },
            { value: true, label: t('worklist.assignedPlayers') },
          ]}
          value={is_assigned}
          onChange={(value) => onChange({ is_assigned: value })}
        />
      )}
      <Card style={styles.card}>
        <QuarterStepper
          value={quarter}
          maxValue={getQuarter(getTodayDate())}
          style={styles.stepper}
          onChange={(value) => onChange({ quarter: value })}
        />
        {counts?.total > 0 && (
          <>
            <ProgressBar label={progress} value={counts.published} max={counts.total} />
            <Text variant="caption" tone="secondary" isCentered style={styles.progress}>
              {progress}
            </Text>
          </>
        )}
      </Card>
      <ChipGroup
        isScrollable
        label={t('worklist.filters.label')}
        options={[{ value: undefined, label: t('worklist.filters.all') }, ...statusOptions]}
        value={status}
        onChange={(value) => onChange({ status: value })}
      />
      {isManager && (
        <SearchField
          label={t('players:search')}
          onSearch={(text) => onChange({ search: text.trim() || undefined })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  stepper: { marginHorizontal: -spacing.lg },
  progress: { marginVertical: spacing.sm },
});
