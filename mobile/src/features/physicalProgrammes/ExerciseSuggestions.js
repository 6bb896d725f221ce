import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { spacing } from '../../theme';

const SUGGESTIONS = {
  skipping: { sets: 3, reps: 60, reps_unit: 'seconds', per_week: 3 },
  plank: { sets: 3, reps: 30, reps_unit: 'seconds', per_week: 3 },
  squats: { sets: 3, reps: 12 },
  lunges: { sets: 3, reps: 10 },
  ladder: { sets: 4, reps: 20, reps_unit: 'seconds' },
  shuttles: { sets: 4, reps: 4 },
  shoulderBand: { sets: 2, reps: 15, per_week: 3 },
  stretching: { sets: 1, reps: 10, reps_unit: 'minutes', per_week: 4 },
};

/** Common exercises that `exercises` does not hold yet. `onSelect` receives the fields that one presets. */
export function ExerciseSuggestions({ exercises, onSelect }) {
  const { t } = useTranslation('training');
  const suggestions = Object.entries(SUGGESTIONS)
    .map(([key, fields]) => ({ ...fields, name: t(`suggestions.${key}`) }))
    .filter(({ name }) => !exercises.some((exercise) => exercise.name === name));

  if (suggestions.length === 0) return null;
  return (
    <Field label={t('editor.suggestions')}>
      <View style={styles.chips}>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            icon={Plus}
            label={suggestion.name}
            style={styles.chip}
            onPress={() => onSelect(suggestion)}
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
