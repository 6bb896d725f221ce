import { MAX_EXERCISE_PER_WEEK, MAX_EXERCISE_REPS, MAX_EXERCISE_SETS, REPS_UNITS } from '@tamis/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { StepperField } from '../../components/form/StepperField';
import { TextField } from '../../components/form/TextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';

/** The fields of the exercise at the form path `name`. */
export function ExerciseFields({ name, onRemove, onDone }) {
  const { t } = useTranslation('training');
  const { field: unitField } = useController({ name: `${name}.reps_unit` });

  return (
    <View style={styles.fields}>
      <TextField
        name={`${name}.name`}
        label={t('exercise.name')}
        placeholder={t('exercise.namePlaceholder')}
      />
      <SegmentedControl
        label={t('exercise.unit')}
        options={REPS_UNITS.map((value) => ({ value, label: t(`exercise.units.${value}`) }))}
        value={unitField.value}
        onChange={unitField.onChange}
      />
      <StepperField name={`${name}.sets`} label={t('exercise.sets')} max={MAX_EXERCISE_SETS} />
      <StepperField
        name={`${name}.reps`}
        label={t(`exercise.reps.${unitField.value}`)}
        max={MAX_EXERCISE_REPS}
        step={unitField.value === 'seconds' ? 5 : 1}
      />
      <StepperField name={`${name}.per_week`} label={t('exercise.perWeek')} max={MAX_EXERCISE_PER_WEEK} />
      <TextField multiline isOptional name={`${name}.note`} label={t('exercise.note')} />
      <View style={styles.buttons}>
        <Button variant="danger" label={t('common:remove')} style={styles.button} onPress={onRemove} />
        <Button variant="secondary" label={t('common:done')} style={styles.button} onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingVertical: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '40%' },
});
