import { MAX_EXERCISE_COUNT } from '@tamis/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useErrorViewRef } from '../../components/form/useFormScroll';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { spacing } from '../../theme';
import { ExerciseFields } from './ExerciseFields';
import { ExerciseRow } from './ExerciseRow';
import { ExerciseSuggestions } from './ExerciseSuggestions';

const DEFAULT_EXERCISE = { name: '', sets: 3, reps: 10, reps_unit: 'repetitions', per_week: 2, note: null };

/** The form's `exercises`, whose `useFieldArray` result is `fieldArray`. An exercise expands into its fields. */
export function ExercisesField({ fieldArray }) {
  const { t } = useTranslation('training');
  const exercises = useWatch({ name: 'exercises' });
  const errors = useFormState({ name: 'exercises' }).errors.exercises;
  const [expandedIndex, setExpandedIndex] = useState(null);
  const [isReordering, setIsReordering] = useState(false);
  const { fields, append, insert, move, remove } = fieldArray;
  const isFull = fields.length >= MAX_EXERCISE_COUNT;
  const excessCount = fields.length - MAX_EXERCISE_COUNT;
  const errorViewRef = useErrorViewRef();
  const firstInvalidIndex = fields.findIndex((_field, index) => errors?.[index]);
  const isCountInvalid = Boolean(errors) && firstInvalidIndex === -1;

  function toggleReordering() {
    setExpandedIndex(null);
    setIsReordering(!isReordering);
  }

  function addBlankExercise() {
    setExpandedIndex(fields.length);
    append(DEFAULT_EXERCISE, { focusName: `exercises.${fields.length}.name` });
  }

  function removeExercise(index) {
    const exercise = exercises[index];
    setExpandedIndex(null);
    remove(index);
    showToast({
      message: t('editor.removed'),
      actionLabel: t('common:undo'),
      onAction: () => insert(index, exercise, { shouldFocus: false }),
    });
  }

  function renderExercise(field, index) {
    const exercise = exercises[index] ?? field;
    if (index === expandedIndex) {
      return (
        <ExerciseFields
          key={field.id}
          name={`exercises.${index}`}
          onRemove={() => removeExercise(index)}
          onDone={() => setExpandedIndex(null)}
        />
      );
    }
    return (
      <View key={field.id} ref={index === firstInvalidIndex ? errorViewRef : null}>
        <ExerciseRow
          exercise={exercise}
          index={index}
          action={
            isReordering && (
              <MoveButtons name={exercise.name} index={index} count={fields.length} onMove={move} />
            )
          }
          onPress={isReordering ? undefined : () => setExpandedIndex(index)}
        >
          {exercise.is_incoming && <Badge tone="warning" label={t('editor.incoming')} style={styles.badge} />}
          {errors?.[index] && <Badge tone="danger" label={t('editor.invalid')} style={styles.badge} />}
        </ExerciseRow>
      </View>
    );
  }

  return (
    <>
      <View ref={isCountInvalid ? errorViewRef : null} style={styles.list}>
        <SectionHeader
          title={t('editor.exercises')}
          actionLabel={isReordering ? t('common:done') : t('editor.reorder')}
          onAction={fields.length > 1 || isReordering ? toggleReordering : undefined}
        />
        {fields.length > 0 ? (
          <ListGroup>{fields.map(renderExercise)}</ListGroup>
        ) : (
          <Text tone={errors ? 'danger' : 'secondary'}>{t('editor.empty')}</Text>
        )}
        {excessCount > 0 && <Text tone="danger">{t('editor.excess', { count: excessCount })}</Text>}
        {!isReordering && (
          <Button
            variant="secondary"
            icon={Plus}
            label={isFull ? t('editor.full', { count: MAX_EXERCISE_COUNT }) : t('editor.add')}
            isDisabled={isFull}
            onPress={addBlankExercise}
          />
        )}
      </View>
      {!isReordering && !isFull && (
        <ExerciseSuggestions
          exercises={exercises}
          onSelect={(suggestion) => append({ ...DEFAULT_EXERCISE, ...suggestion }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

function MoveButtons({ name, index, count, onMove }) {
  const { t } = useTranslation('training');

  return (
    <View style={styles.moveButtons}>
      <IconButton
        icon={ArrowUp}
        label={t('editor.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('editor.moveDown', { name })}
        isDisabled={index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  badge: { marginTop: spacing.xs },
  moveButtons: { flexDirection: 'row', gap: spacing.xs, marginRight: -spacing.sm },
});
