import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/arrays';

/** Chooses any number of the account's `players`. The form holds their ids. */
export function LinkedPlayersField({ name, label, players }) {
  const { field, fieldState } = useController({ name });
  const selectedIds = field.value;

  return (
    <Field field={field} label={label} errorMessage={fieldState.error?.message}>
      <View role="group" aria-label={label} style={styles.chips}>
        {players.map((player) => (
          <Chip
            key={player.id}
            role="checkbox"
            label={player.first_name}
            isSelected={selectedIds.includes(player.id)}
            style={styles.chip}
            onPress={() => field.onChange(toggleItem(selectedIds, player.id))}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexShrink: 1 },
});
