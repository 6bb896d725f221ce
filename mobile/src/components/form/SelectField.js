import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatNameList } from '../../utils/names';
import { SelectSheet } from '../SelectSheet';
import { PickerField } from './PickerField';

/** A SelectSheet behind a field. The form holds whole records, so their names show before any query loads. */
export function SelectField({
  name,
  label,
  placeholder,
  hint,
  isOptional,
  isDisabled,
  isMultiple,
  getLabel,
  ...sheetProps
}) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedItems = isMultiple ? field.value : [field.value].filter(Boolean);

  return (
    <>
      <PickerField
        field={field}
        label={label}
        valueText={formatNameList(selectedItems.map((item) => getLabel(item)))}
        placeholder={placeholder}
        hint={hint}
        errorMessage={fieldState.error?.message}
        isOptional={isOptional}
        isDisabled={isDisabled}
        onClear={() => field.onChange(isMultiple ? [] : null)}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        title={label}
        value={field.value}
        isMultiple={isMultiple}
        getLabel={getLabel}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
}
