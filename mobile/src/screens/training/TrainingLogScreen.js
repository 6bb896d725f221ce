import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_TRAINING_MINUTES, MAX_TRAINING_NOTE_LENGTH } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { showToast } from '../../components/toast';
import { DurationField } from '../../features/training/DurationField';
import { EffortField } from '../../features/training/EffortField';
import { LogDateField } from '../../features/training/LogDateField';
import { enqueueLogCreation, enqueueLogUpdate } from '../../features/training/logQueue';
import { getTodayDate } from '../../utils/dates';
import { pickChangedFields } from '../../utils/forms';
import { formatFullName } from '../../utils/names';
import {
  createCountSchema,
  createOptionalTextSchema,
  createRequiredSelectionSchema,
} from '../../utils/validation';

const schema = object({
  date: createRequiredSelectionSchema(),
  minutes: createCountSchema(MAX_TRAINING_MINUTES),
  effort: createRequiredSelectionSchema(),
  note: createOptionalTextSchema(MAX_TRAINING_NOTE_LENGTH),
});

function toFormValues({ date = getTodayDate(), minutes = 30, effort = null, note = null } = {}) {
  return { date, minutes, effort, note };
}

/** Adds a log for the route param `player`, or corrects `log`. Both work offline. */
export function TrainingLogScreen({ navigation, route }) {
  const { t } = useTranslation('training');
  const { player, log } = route.params;
  const form = useForm({ resolver: yupResolver(schema), defaultValues: toFormValues(log) });

  async function saveCorrection(values) {
    const changes = pickChangedFields(log, values);
    if (Object.keys(changes).length > 0) await enqueueLogUpdate(player, log, changes);
  }

  function handleSuccess() {
    navigation.goBack();
    showToast({ message: t('logForm.saved') });
  }

  return (
    <FormScreen
      isQueued
      form={form}
      title={log ? t('logForm.editTitle') : t('logs.add')}
      subtitle={formatFullName(player)}
      onSubmit={log ? saveCorrection : (values) => enqueueLogCreation(player, values)}
      onSuccess={handleSuccess}
    >
      <LogDateField name="date" label={t('logForm.day')} />
      <DurationField name="minutes" label={t('logForm.duration')} />
      <EffortField name="effort" label={t('logForm.effort')} />
      <TextField
        multiline
        isOptional
        name="note"
        label={t('logForm.note')}
        placeholder={t('logForm.notePlaceholder')}
        hint={t('logForm.readers', { name: player.first_name })}
      />
    </FormScreen>
  );
}
