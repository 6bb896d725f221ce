import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { useServerNow } from '../../services/serverClock';
import { formatRelativeDay, getTodayDate } from '../../utils/dates';
import { getEditEffects } from './editEffects';
import { useUpcomingSeriesSessions, useUpdateSeries } from './hooks';
import {
  getFirstOpenDate,
  getSeriesChanges,
  SERIES_FIELD_NAMES_BY_ERROR_CODE,
  seriesEditSchema,
  toSeriesValues,
} from './seriesValues';

/** The "this and following" edit of `series`, from `fromDate` or else today. `children` are its fields. */
export function SeriesEditForm({ series, fromDate, title, children }) {
  const { t } = useTranslation('series');
  const now = useServerNow();
  const todayDate = getTodayDate();
  const firstOpenDate = getFirstOpenDate(series, todayDate);
  const { data: sessions } = useUpcomingSeriesSessions(series.id);
  const update = useUpdateSeries(series.id);
  const form = useForm({
    resolver: yupResolver(seriesEditSchema),
    defaultValues: { ...toSeriesValues(series), from_date: fromDate ?? firstOpenDate },
  });
  const values = useWatch({ control: form.control });

  async function saveChanges(validValues) {
    const changes = getSeriesChanges(series, validValues);
    if (Object.keys(changes).length === 0) return;
    await update.mutateAsync({ ...changes, from_date: validValues.from_date });
    showToast({ message: t('edit.done') });
  }

  function describeEffects() {
    const changes = getSeriesChanges(series, values);
    if (!sessions || Object.keys(changes).length === 0) return null;
    const { changedCount, cancelledCount, addedCount, isNotable } = getEditEffects({
      series,
      sessions,
      changes,
      fromDate: values.from_date,
      todayDate,
      now,
    });
    return [
      changedCount > 0 && t('effects.changed', { count: changedCount }),
      cancelledCount > 0 && t('effects.cancelled', { count: cancelledCount }),
      addedCount > 0 && t('effects.added', { count: addedCount }),
      isNotable && values.players.length > 0 ? t('sessions:notes.notified') : t('sessions:notes.notNotified'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={series.title}
      footerNote={describeEffects()}
      fieldNamesByErrorCode={SERIES_FIELD_NAMES_BY_ERROR_CODE}
      onSubmit={saveChanges}
    >
      <DateField
        name="from_date"
        label={t('edit.fromDate')}
        hint={t('edit.fromDateHint')}
        minDate={firstOpenDate}
        maxDate={values.end_date}
        formatValue={formatRelativeDay}
      />
      {children}
    </FormScreen>
  );
}
