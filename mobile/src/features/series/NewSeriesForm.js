import { yupResolver } from '@hookform/resolvers/yup';
import { listSeriesDates } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { EMPTY_ASSIGNMENT_VALUES } from '../sessions/assignmentValues';
import { describeSessionDates } from './formatters';
import { useCreateSeries } from './hooks';
import { SeriesDatesFields } from './SeriesDatesFields';
import { SeriesFields } from './SeriesFields';
import { newSeriesSchema, SERIES_FIELD_NAMES_BY_ERROR_CODE, toSeriesFields } from './seriesValues';

/** A FormScreen. `initialValues` hold at least the dates, and `onCreate` receives the saved series. */
export function NewSeriesForm({ initialValues, hasPlayersField, onCreate, ...screenProps }) {
  const { t } = useTranslation('series');
  const creation = useCreateSeries();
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

  return (
    <FormScreen
      form={form}
      title={t('new.title')}
      submitLabel={t('new.submit')}
      footerNote={
        values.weekday_index === null ? t('new.chooseWeekday') : describeSessionDates(listSeriesDates(values))
      }
      fieldNamesByErrorCode={SERIES_FIELD_NAMES_BY_ERROR_CODE}
      onSubmit={saveSeries}
      {...screenProps}
    >
      <SeriesFields hasPlayersField={hasPlayersField} />
      <SeriesDatesFields />
    </FormScreen>
  );
}
