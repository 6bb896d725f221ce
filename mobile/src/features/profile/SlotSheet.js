import { yupResolver } from '@hookform/resolvers/yup';
import { findOverlappingSlot } from '@tamis/domain';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TimeRangeFields } from '../../components/form/TimeRangeFields';
import { WeekdayField } from '../../components/form/WeekdayField';
import { Sheet } from '../../components/Sheet';
import { createEndTimeSchema, createRequiredSelectionSchema } from '../../utils/validation';
import { formatSlotTimes } from './typicalWeek';

const schema = object({
  day: createRequiredSelectionSchema(),
  start_time: createRequiredSelectionSchema(),
  end_time: createEndTimeSchema(),
});

/** Edits `initialSlot`, which is new if its `day` is null. `onSubmit(slot)` never overlaps `otherSlots`. */
export function SlotSheet({ initialSlot, otherSlots, onSubmit, onClose }) {
  const { t } = useTranslation('profile');
  const isNew = initialSlot.day === null;
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { day: initialSlot.day, start_time: initialSlot.start, end_time: initialSlot.end },
  });
  const overlapMessage = form.formState.errors.root?.message;

  function submitSlot({ day, start_time, end_time }) {
    const slot = { day, start: start_time, end: end_time };
    const overlappingSlot = findOverlappingSlot(slot, otherSlots);
    if (overlappingSlot) {
      form.setError('root', { message: t('week.overlap', { times: formatSlotTimes(overlappingSlot) }) });
      return;
    }
    onSubmit(slot);
    onClose();
  }

  return (
    <Sheet isOpen title={isNew ? t('week.newSlot') : t('week.editSlot')} onClose={onClose}>
      <FormProvider {...form}>
        <WeekdayField name="day" label={t('week.day')} />
        <TimeRangeFields />
      </FormProvider>
      {overlapMessage && <Banner tone="danger" message={overlapMessage} />}
      <Button label={isNew ? t('common:add') : t('common:done')} onPress={form.handleSubmit(submitSlot)} />
    </Sheet>
  );
}
