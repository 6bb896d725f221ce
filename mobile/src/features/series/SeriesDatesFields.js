import { addDays, MAX_SERIES_DURATION_DAYS } from '@tamis/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { HolidaysField } from './HolidaysField';

/** The `start_date`, `end_date` and `skipped_ranges` of a form that creates series. */
export function SeriesDatesFields({ minDate, suggestedRanges }) {
  const { t } = useTranslation('series');
  const startDate = useWatch({ name: 'start_date' });

  return (
    <>
      <FieldRow hasDates>
        <DateField name="start_date" label={t('fields.startDate')} minDate={minDate} />
        <DateField
          name="end_date"
          label={t('fields.endDate')}
          minDate={startDate}
          maxDate={addDays(startDate, MAX_SERIES_DURATION_DAYS)}
        />
      </FieldRow>
      <HolidaysField startDate={startDate} suggestedRanges={suggestedRanges} />
    </>
  );
}
