import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { TimeRangeFields } from '../../components/form/TimeRangeFields';
import { WeekdayField } from '../../components/form/WeekdayField';
import { AssignmentFields } from '../sessions/AssignmentFields';
import { TimeZoneBanner } from '../sessions/TimeZoneBanner';

/** The fields that a series passes on to each of its sessions. */
export function SeriesFields({ hasPlayersField }) {
  const { t } = useTranslation('series');

  return (
    <>
      <TextField name="title" label={t('fields.title')} placeholder={t('fields.titlePlaceholder')} />
      <WeekdayField name="weekday_index" label={t('fields.weekday')} />
      <TimeRangeFields />
      <TimeZoneBanner messageKey="series:fields.timeZone" />
      <AssignmentFields hasPlayersField={hasPlayersField} />
    </>
  );
}
