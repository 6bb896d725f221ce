import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '../../components/form/PickerField';
import { formatRankingLabel } from './formatters';
import { RankingSheet } from './RankingSheet';

/** Holds a member of the domain's `RANKINGS`, or null. */
export function RankingField({ name, label, hint, isOptional }) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        field={field}
        label={label}
        valueText={field.value && formatRankingLabel(field.value)}
        hint={hint}
        errorMessage={fieldState.error?.message}
        isOptional={isOptional}
        onClear={() => field.onChange(null)}
        onPress={() => setIsOpen(true)}
      />
      <RankingSheet
        isOpen={isOpen}
        title={label}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
