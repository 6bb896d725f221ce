import { yupResolver } from '@hookform/resolvers/yup';
import { addDays, listSeriesDates, MAX_SERIES_DURATION_DAYS } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { formatShortDate } from '../../utils/dates';
import { EMPTY_ASSIGNMENT_VALUES } from '../sessions/assignmentValues';
import { useScheduleMutation } from '../sessions/useScheduleMutation';
import { createSeries } from './api';
import { HolidaysField } from './HolidaysField';
import { SeriesFields } from './SeriesFields';
import { newSeriesSchema, SERIES_FIELD_NAMES_BY_ERROR_CODE, toSeriesFields } from './seriesValues';

/** A FormScreen. `initialValues` hold at least the dates, and `onCreate` receives the saved series. */
export function NewSeriesForm({ initialValues, hasPlayersField, onCreate, ...screenProps }) {
  const { t } = useTranslation('series');
  const creation = useScheduleMutation(createSeries);
  const form = useForm({
    resolver: yupResolver(newSeriesSchema),
    defaultValues: {
      ...EMPTY_ASSIGNMENT_VALUES,
      title: '',
      weekday_index: null,
      start_time: null,
      end_time: null,
      skipped_ranges: [],
      ...initialValues,
    },
  });
  const values = useWatch({ control: form.control });

  async function saveSeries(validValues) {
    const series = await creation.mutateAsync(toSeriesFields(validValues));
    onCreate(series);
    showToast({ message: t('new.done') });
    return series;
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
      {...screenProps}
    >
      <SeriesFields hasPlayersField={hasPlayersField} />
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
