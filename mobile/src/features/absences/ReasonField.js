import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { ReasonChips } from './ReasonChips';

export function ReasonField({ name }) {
  const { t } = useTranslation('absences');
  const { field, fieldState } = useController({ name });

  return (
    <Field field={field} label={t('reason')} errorMessage={fieldState.error?.message}>
      <ReasonChips isRadioGroup value={field.value} onSelect={field.onChange} />
    </Field>
  );
}
