import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { TimeRangeFields } from '../../components/form/TimeRangeFields';
import { formatDayTitle } from '../../utils/dates';
import { AssignmentFields, CourtField } from './AssignmentFields';
import { isOvernight } from './sessionValues';
import { TimeZoneBanner } from './TimeZoneBanner';

/** A coach who is not a manager has only the time and the court. */
export function SessionFields({ isManager = true, hasEnded = false }) {
  const { t } = useTranslation('sessions');
  const values = useWatch();

  return (
    <>
      <TimeZoneBanner messageKey="sessions:fields.timeZone" />
      {isManager && (
        <TextField
          isOptional
          name="title"
          label={t('fields.title')}
          placeholder={t('fields.titlePlaceholder')}
        />
      )}
      <DateField
        name="date"
        label={t('fields.date')}
        hint={hasEnded ? t('errors:SESSION_ENDED') : undefined}
        formatValue={formatDayTitle}
        isDisabled={hasEnded}
      />
      <TimeRangeFields
        endHint={isOvernight(values) ? t('fields.nextDay') : undefined}
        isDisabled={hasEnded}
      />
      {isManager ? <AssignmentFields /> : <CourtField />}
    </>
  );
}
