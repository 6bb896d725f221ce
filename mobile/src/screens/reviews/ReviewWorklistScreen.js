import { getReviewQuarter } from '@tamis/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { invalidateReviews, useWorklist } from '../../features/reviews/hooks';
import { WorklistHeader } from '../../features/reviews/WorklistHeader';
import { WorklistRow } from '../../features/reviews/WorklistRow';
import { getTodayDate } from '../../utils/dates';

export function ReviewWorklistScreen() {
  const { t } = useTranslation('reviews');
  const [filters, setFilters] = useState(() => ({
    quarter: getReviewQuarter(getTodayDate()),
    is_assigned: false,
  }));
  const worklistQuery = useWorklist(filters);
  const emptyKey = `worklist.empty.${filters.status ?? 'all'}`;

  function changeFilters(changes) {
    setFilters((previousFilters) => ({ ...previousFilters, ...changes }));
  }

  return (
    <Screen title={t('worklist.title')}>
      <QueryList
        query={worklistQuery}
        header={<WorklistHeader filters={filters} onChange={changeFilters} />}
        empty={
          filters.search ? (
            <NoMatchState />
          ) : (
            <EmptyState icon={FileCheck} title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)} />
          )
        }
        renderItem={({ item }) => <WorklistRow player={item} quarter={filters.quarter} />}
        onRefresh={invalidateReviews}
      />
    </Screen>
  );
}
