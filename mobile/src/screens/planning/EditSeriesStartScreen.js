import { addDays, listSeriesDates, MAX_SERIES_DURATION_DAYS } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { useSeries, useUpdateSeries } from '../../features/series/hooks';
import { SeriesHero } from '../../features/series/SeriesHero';
import { getTodayDate } from '../../utils/dates';

const FIELD_NAMES_BY_ERROR_CODE = { SERIES_EMPTY: 'start_date', SERIES_STARTED_EARLIER: 'start_date' };

export function EditSeriesStartScreen({ route }) {
  const { t } = useTranslation('series');
  const seriesQuery = useSeries(route.params.seriesId);

  return (
    <RecordFormLoader query={seriesQuery} title={t('start.title')}>
      {(series) => <SeriesStartForm series={series} />}
    </RecordFormLoader>
  );
}

/** Lists the session dates that `series` gains or loses by starting on `startDate`. */
function listAffectedDates(series, startDate) {
  const [earlierDate, laterDate] = [series.start_date, startDate].sort();
  return listSeriesDates({ ...series, start_date: earlierDate }).filter((date) => date < laterDate);
}

function SeriesStartForm({ series }) {
  const { t } = useTranslation('series');
  const update = useUpdateSeries(series.id);
  const form = useForm({ defaultValues: { start_date: series.start_date } });
  const startDate = useWatch({ control: form.control, name: 'start_date' });
  const affectedDates = listAffectedDates(series, startDate);
  const isDestructive = affectedDates.length > 0 && startDate > series.start_date;

  function describeEffects() {
    const isNotified = series.player_ids.length > 0 && affectedDates.at(-1) >= getTodayDate();
    const effect = isDestructive ? t('start.deletes') : t('effects.added', { count: affectedDates.length });
    return `${effect} ${isNotified ? t('sessions:notes.notified') : t('sessions:notes.notNotified')}`;
  }

  async function saveStartDate(values) {
    if (values.start_date === series.start_date) return;
    await update.mutateAsync(values);
    showToast({ message: t('edit.done') });
  }

  return (
    <FormScreen
      form={form}
      title={t('start.title')}
      subtitle={series.title}
      submitVariant={isDestructive ? 'danger' : 'primary'}
      footerNote={affectedDates.length > 0 && describeEffects()}
      fieldNamesByErrorCode={FIELD_NAMES_BY_ERROR_CODE}
      onSubmit={saveStartDate}
    >
      <SeriesHero series={series} />
      <DateField
        name="start_date"
        label={t('fields.startDate')}
        hint={t('start.hint')}
        minDate={addDays(series.end_date, -MAX_SERIES_DURATION_DAYS)}
        maxDate={series.end_date}
      />
    </FormScreen>
  );
}
