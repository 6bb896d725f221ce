import { yupResolver } from '@hookform/resolvers/yup';
import {
  addDays,
  countDaysBetween,
  MAX_CLASSIFICATION_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOURNAMENT_DURATION_DAYS,
} from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import {
  createEndDateSchema,
  createRequiredSelectionSchema,
  createRequiredTextSchema,
} from '../../utils/validation';
import { ClassificationField } from './ClassificationField';

const schema = object({
  name: createRequiredTextSchema(MAX_TITLE_LENGTH),
  location: createRequiredTextSchema(MAX_LOCATION_LENGTH),
  start_date: createRequiredSelectionSchema(),
  end_date: createEndDateSchema(),
  category: createRequiredTextSchema(MAX_CLASSIFICATION_LENGTH),
  level: createRequiredTextSchema(MAX_CLASSIFICATION_LENGTH),
});

function toFormValues({
  name = '',
  location = '',
  start_date = null,
  end_date = null,
  category = '',
  level = '',
}) {
  return { name, location, start_date, end_date, category, level };
}

/** Edits `tournament`, or a new one. `onSubmit` receives the API's fields. */
export function TournamentFormScreen({ tournament = {}, ...screenProps }) {
  const { t } = useTranslation('tournaments');
  const form = useForm({ resolver: yupResolver(schema), defaultValues: toFormValues(tournament) });
  const startDate = useWatch({ control: form.control, name: 'start_date' });

  // A postponed tournament keeps its length; a new one starts as a single day.
  function moveEndDate(newStartDate, previousStartDate) {
    const dayCount = previousStartDate ? countDaysBetween(previousStartDate, form.getValues('end_date')) : 0;
    form.setValue('end_date', addDays(newStartDate, dayCount), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen form={form} {...screenProps}>
      <TextField name="name" label={t('fields.name')} nextFieldName="location" />
      <TextField name="location" label={t('fields.location')} placeholder={t('fields.locationPlaceholder')} />
      <FieldRow hasDates>
        <DateField name="start_date" label={t('fields.startDate')} onChange={moveEndDate} />
        <DateField
          name="end_date"
          label={t('fields.endDate')}
          isDisabled={!startDate}
          minDate={startDate}
          maxDate={startDate && addDays(startDate, MAX_TOURNAMENT_DURATION_DAYS)}
        />
      </FieldRow>
      <ClassificationField name="category" kind="categories" label={t('fields.category')} />
      <ClassificationField name="level" kind="levels" label={t('fields.level')} />
    </FormScreen>
  );
}
