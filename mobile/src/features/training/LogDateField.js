import { addDays } from '@tamis/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getTodayDate } from '../../utils/dates';

const OTHER_DAY = 'other';

/** Holds a past date. Today and yesterday take one tap; any other day shows a date picker. */
export function LogDateField({ name, label }) {
  const { t } = useTranslation('training');
  const { field } = useController({ name });
  const [isPickerRequested, setIsPickerRequested] = useState(false);
  const todayDate = getTodayDate();
  const recentOptions = [
    { value: todayDate, label: t('common:dates.today') },
    { value: addDays(todayDate, -1), label: t('common:dates.yesterday') },
  ];
  const hasPicker = isPickerRequested || !recentOptions.some((option) => option.value === field.value);

  function selectOption(value) {
    setIsPickerRequested(value === OTHER_DAY);
    if (value !== OTHER_DAY) field.onChange(value);
  }

  return (
    <>
      <Field label={label}>
        <SegmentedControl
          label={label}
          options={[...recentOptions, { value: OTHER_DAY, label: t('logForm.otherDay') }]}
          value={hasPicker ? OTHER_DAY : field.value}
          onChange={selectOption}
        />
      </Field>
      {hasPicker && <DateField name={name} label={t('logForm.date')} maxDate={todayDate} />}
    </>
  );
}
