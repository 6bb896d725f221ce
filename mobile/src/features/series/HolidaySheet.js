import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { Sheet } from '../../components/Sheet';
import { createEndDateSchema, createRequiredSelectionSchema } from '../../utils/validation';

const schema = object({ start_date: createRequiredSelectionSchema(), end_date: createEndDateSchema() });

/** Open while mounted. `onAdd` receives `{ start_date, end_date }`. */
export function HolidaySheet({ minDate, maxDate, onAdd, onClose }) {
  const { t } = useTranslation('series');
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { start_date: null, end_date: null },
  });
  const startDate = useWatch({ control: form.control, name: 'start_date' });

  return (
    <Sheet isOpen title={t('holidays.add')} subtitle={t('holidays.sheetSubtitle')} onClose={onClose}>
      <FormProvider {...form}>
        <FieldRow hasDates>
          <DateField name="start_date" label={t('holidays.firstDay')} minDate={minDate} maxDate={maxDate} />
          <DateField name="end_date" label={t('holidays.lastDay')} minDate={startDate ?? minDate} />
        </FieldRow>
      </FormProvider>
      <Button label={t('common:add')} onPress={form.handleSubmit((range) => onAdd(range))} />
    </Sheet>
  );
}
