import { addDays, MAX_SERIES_DURATION_DAYS } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { HolidaysField } from '../../features/series/HolidaysField';
import { useSeries } from '../../features/series/hooks';
import { SeriesEditForm } from '../../features/series/SeriesEditForm';
import { SeriesFields } from '../../features/series/SeriesFields';
import { getFirstOpenDate } from '../../features/series/seriesValues';
import { getTodayDate } from '../../utils/dates';

export function EditSeriesScreen({ route }) {
  const { t } = useTranslation('series');
  const { seriesId, fromDate } = route.params;
  const seriesQuery = useSeries(seriesId);

  function renderForm(series) {
    const firstOpenDate = getFirstOpenDate(series, getTodayDate());
    return (
      <SeriesEditForm series={series} fromDate={fromDate} title={t('edit.title')}>
        <SeriesFields />
        <DateField
          name="end_date"
          label={t('fields.endDate')}
          minDate={firstOpenDate}
          maxDate={addDays(series.start_date, MAX_SERIES_DURATION_DAYS)}
        />
        <HolidaysField startDate={firstOpenDate} />
      </SeriesEditForm>
    );
  }

  return (
    <RecordFormLoader query={seriesQuery} title={t('edit.title')}>
      {renderForm}
    </RecordFormLoader>
  );
}
