import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/form/PickerField';
import { formatDatesAndLocation } from './TournamentRow';
import { TournamentSheet } from './TournamentSheet';

/** Holds an upcoming tournament of the catalogue. `onChange(tournament)` is called after each choice. */
export function TournamentField({ name, onChange }) {
  const { t } = useTranslation('tournaments');
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function selectTournament(tournament) {
    field.onChange(tournament);
    onChange?.(tournament);
  }

  return (
    <>
      <PickerField
        field={field}
        label={t('tournament')}
        valueText={field.value?.name}
        placeholder={t('picker.open')}
        hint={field.value && formatDatesAndLocation(field.value)}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TournamentSheet
          period="upcoming"
          value={field.value}
          onChange={selectTournament}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
