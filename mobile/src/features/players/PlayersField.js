import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/form/PickerField';
import { spacing } from '../../theme';
import { PlayerChip } from './PlayerChip';
import { PlayersSheet } from './PlayersSheet';

const COLLAPSED_CHIP_COUNT = 12;

/**
 * Holds an array of players (`{ id, first_name, last_name }`), and shows each as a removable chip.
 * `filters` are parameters of `GET /players` that narrow the choice.
 */
export function PlayersField({ name, label, filters, ...fieldProps }) {
  const { t } = useTranslation('playerPicker');
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const players = field.value;
  const visiblePlayers = isExpanded ? players : players.slice(0, COLLAPSED_CHIP_COUNT);
  const hiddenCount = players.length - visiblePlayers.length;

  return (
    <View style={styles.field}>
      <PickerField
        field={field}
        label={label}
        icon={UserPlus}
        placeholder={t('placeholder')}
        valueText={players.length > 0 && t('playerCount', { count: players.length })}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {players.length > 0 && (
        <View style={styles.chips}>
          {visiblePlayers.map((player) => (
            <PlayerChip
              key={player.id}
              player={player}
              onRemove={() => field.onChange(players.filter(({ id }) => id !== player.id))}
            />
          ))}
        </View>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <PlayersSheet
        isMultiple
        isOpen={isOpen}
        title={label}
        filters={filters}
        value={players}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
});
