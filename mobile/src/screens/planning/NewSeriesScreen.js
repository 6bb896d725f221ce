import { yupResolver } from '@hookform/resolvers/yup';
import { addDays, listSeriesDates, MAX_SERIES_DURATION_DAYS } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { createSeries } from '../../features/series/api';
import { HolidaysField } from '../../features/series/HolidaysField';
import { useSeriesList } from '../../features/series/hooks';
import { SeriesFields } from '../../features/series/SeriesFields';
import {
  getDefaultPeriod,
  newSeriesSchema,
  SERIES_FIELD_NAMES_BY_ERROR_CODE,
  toSeriesFields,
} from '../../features/series/seriesValues';
import { EMPTY_ASSIGNMENT_VALUES } from '../../features/sessions/assignmentValues';
import { selectManagementView } from '../../features/sessions/managementView';
import { useScheduleMutation } from '../../features/sessions/useScheduleMutation';
import { formatShortDate, getTodayDate } from '../../utils/dates';

export function NewSeriesScreen() {
  const { t } = useTranslation('series');
  const seriesListQuery = useSeriesList();

  return (
    <RecordFormLoader query={seriesListQuery} title={t('new.title')}>
      {(otherSeries) => <NewSeriesForm defaultPeriod={getDefaultPeriod(getTodayDate(), otherSeries)} />}
    </RecordFormLoader>
  );
}

function NewSeriesForm({ defaultPeriod }) {
  const { t } = useTranslation('series');
  const creation = useScheduleMutation(createSeries);
  const form = useForm({
    resolver: yupResolver(newSeriesSchema),
    defaultValues: {
      ...EMPTY_ASSIGNMENT_VALUES,
      ...defaultPeriod,
      title: '',
      weekday_index: null,
      start_time: null,
      end_time: null,
      skipped_ranges: [],
    },
  });
  const values = useWatch({ control: form.control });

  async function saveSeries(validValues) {
    await creation.mutateAsync(toSeriesFields(validValues));
    selectManagementView('series');
    showToast({ message: t('new.done') });
  }

  function describeSessions() {
    if (values.weekday_index === null) return t('new.chooseWeekday');
    const dates = listSeriesDates(values);
    if (dates.length === 0) return t('errors:SERIES_EMPTY');
    return t('new.sessionCount', {
      count: dates.length,
      firstDate: formatShortDate(dates[0]),
      lastDate: formatShortDate(dates.at(-1)),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('new.title')}
      submitLabel={t('new.submit')}
      footerNote={describeSessions()}
      fieldNamesByErrorCode={SERIES_FIELD_NAMES_BY_ERROR_CODE}
      onSubmit={saveSeries}
    >
      <SeriesFields />
      <FieldRow hasDates>
        <DateField name="start_date" label={t('fields.startDate')} />
        <DateField
          name="end_date"
          label={t('fields.endDate')}
          minDate={values.start_date}
          maxDate={addDays(values.start_date, MAX_SERIES_DURATION_DAYS)}
        />
      </FieldRow>
      <HolidaysField startDate={values.start_date} />
    </FormScreen>
  );
}
