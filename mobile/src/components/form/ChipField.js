import { useController } from 'react-hook-form';
import { ChipGroup } from '../ChipGroup';
import { Field } from './Field';

export function ChipField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });

  return (
    <Field field={field} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
