import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addClockMinutes, countClockMinutes } from '../../utils/dates';
import { FieldRow } from './FieldRow';
import { TimeField } from './TimeField';

const DEFAULT_DURATION_MINUTES = 60;

/** The form's `start_time` and `end_time`. A new start moves the end, so that the duration is kept. */
export function TimeRangeFields({ endHint, isDisabled }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();

  function moveEndTime(startTime, previousStartTime) {
    const endTime = getValues('end_time');
    // Without a positive duration to keep, the user is completing or correcting the range.
    if (endTime && (!previousStartTime || endTime <= previousStartTime)) return;
    const durationMinutes = endTime
      ? countClockMinutes(previousStartTime, endTime)
      : DEFAULT_DURATION_MINUTES;
    setValue('end_time', addClockMinutes(startTime, durationMinutes), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FieldRow>
      <TimeField
        name="start_time"
        label={t('form.startTime')}
        isDisabled={isDisabled}
        onChange={moveEndTime}
      />
      <TimeField
        name="end_time"
        label={t('form.endTime')}
        hint={endHint}
        initialTime="18:00"
        isDisabled={isDisabled}
      />
    </FieldRow>
  );
}
