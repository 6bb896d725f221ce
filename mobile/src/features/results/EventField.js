import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { spacing } from '../../theme';
import { TournamentSheet } from '../tournaments/TournamentSheet';

/** The form's `event_name`: typed, or that of the catalogue's tournament in `tournament_id`. */
export function EventField({ label }) {
  const { t } = useTranslation('tournaments');
  const { setValue } = useFormContext();
  const [tournamentId, eventName] = useWatch({ name: ['tournament_id', 'event_name'] });
  const [isOpen, setIsOpen] = useState(false);

  function selectTournament({ id, name }) {
    setValue('tournament_id', id, { shouldDirty: true });
    setValue('event_name', name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View>
      {tournamentId ? (
        <PickerField
          isOptional
          label={label}
          valueText={eventName}
          onClear={() => selectTournament({ id: null, name: '' })}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <>
          <TextField isOptional name="event_name" label={label} />
          <Button
            variant="link"
            icon={Trophy}
            label={t('picker.open')}
            style={styles.button}
            onPress={() => setIsOpen(true)}
          />
        </>
      )}
      {isOpen && (
        <TournamentSheet
          period="started"
          value={{ id: tournamentId }}
          onChange={selectTournament}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
