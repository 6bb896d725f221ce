import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { useSeriesList } from '../../features/series/hooks';
import { NewSeriesForm } from '../../features/series/NewSeriesForm';
import { getDefaultPeriod } from '../../features/series/seriesValues';
import { selectManagementView } from '../../features/sessions/managementView';
import { getTodayDate } from '../../utils/dates';

export function NewSeriesScreen() {
  const { t } = useTranslation('series');
  const seriesListQuery = useSeriesList();

  return (
    <RecordFormLoader query={seriesListQuery} title={t('new.title')}>
      {(otherSeries) => (
        <NewSeriesForm
          initialValues={getDefaultPeriod(getTodayDate(), otherSeries)}
          onCreate={() => selectManagementView('series')}
        />
      )}
    </RecordFormLoader>
  );
}
