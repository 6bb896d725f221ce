import { formatRound, ROUNDS } from '@tamis/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { PickerField } from '../../components/form/PickerField';
import { Sheet } from '../../components/Sheet';

/** Holds a member of the domain's `ROUNDS`, or null. */
export function RoundField({ name, label }) {
  const { i18n } = useTranslation();
  const { field } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function selectRound(round) {
    field.onChange(round);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        isOptional
        label={label}
        valueText={field.value && formatRound(field.value, i18n.language)}
        onClear={() => field.onChange(null)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChipGroup
          label={label}
          options={ROUNDS.map((round) => ({ value: round, label: formatRound(round, i18n.language) }))}
          value={field.value}
          onChange={selectRound}
        />
      </Sheet>
    </>
  );
}
