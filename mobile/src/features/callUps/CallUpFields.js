import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import { TimeField } from '../../components/form/TimeField';
import { getTodayDate } from '../../utils/dates';

/** The deadline and the note. `tournament` is null until one is chosen. */
export function CallUpFields({ tournament }) {
  const { t } = useTranslation('callUps');

  return (
    <>
      <FieldRow hasDates>
        <DateField
          name="deadline_date"
          label={t('fields.deadlineDate')}
          minDate={getTodayDate()}
          maxDate={tournament?.end_date}
        />
        <TimeField name="deadline_time" label={t('fields.deadlineTime')} />
      </FieldRow>
      <TextField
        isOptional
        multiline
        name="note"
        label={t('fields.note')}
        placeholder={t('fields.notePlaceholder')}
      />
    </>
  );
}
