import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useAdapters } from '../../adapters/AdaptersContext';
import { PickerField } from './PickerField';

/**
 * The base of DateField and TimeField. The form holds a string: `parseValue` converts it to the Date on
 * which the platform's picker opens, and `serializeDate` converts the picked Date back.
 * `onChange(value, previousValue)` is called after each pick.
 */
export function DateTimeField({
  name,
  label,
  pickerProps,
  formatValue,
  parseValue,
  serializeDate,
  onChange,
  ...fieldProps
}) {
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    const value = serializeDate(date);
    field.onChange(value);
    onChange?.(value, field.value);
  }

  return (
    <>
      <PickerField
        field={field}
        label={label}
        valueText={field.value && formatValue(field.value)}
        errorMessage={fieldState.error?.message}
        onClear={() => field.onChange(null)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          value={parseValue(field.value)}
          onCancel={() => setIsOpen(false)}
          onConfirm={handleConfirm}
          {...pickerProps}
        />
      )}
    </>
  );
}
