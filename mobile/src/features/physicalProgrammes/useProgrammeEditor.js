import { yupResolver } from '@hookform/resolvers/yup';
import {
  MAX_EXERCISE_COUNT,
  MAX_EXERCISE_PER_WEEK,
  MAX_EXERCISE_REPS,
  MAX_EXERCISE_SETS,
  MAX_TRAINING_NOTE_LENGTH,
} from '@tamis/domain';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { array, boolean, object } from 'yup';
import { useAccount } from '../../services/accountStore';
import { ApiError } from '../../services/ApiError';
import {
  createCountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../utils/validation';
import { fetchProgrammes } from './api';
import { findOwnProgramme, useSaveProgramme } from './hooks';
import { mergeExercises } from './mergeExercises';

const exerciseSchema = object({
  name: createRequiredTextSchema(),
  sets: createCountSchema(MAX_EXERCISE_SETS),
  reps: createCountSchema(MAX_EXERCISE_REPS),
  per_week: createCountSchema(MAX_EXERCISE_PER_WEEK),
  note: createOptionalTextSchema(MAX_TRAINING_NOTE_LENGTH),
  is_incoming: boolean().strip(),
});

// ExercisesField states both limits. Only a merge can exceed the upper one.
const schema = object({ exercises: array(exerciseSchema).min(1).max(MAX_EXERCISE_COUNT) });

/**
 * The state of the programme form. If another editor saved or deleted first, `saveDraft` rejects, and the
 * draft moves onto their version for the user to review. `conflict` is then `{ editorName, removedNames }`.
 */
export function useProgrammeEditor(playerId, programmes) {
  const account = useAccount();
  const saveProgramme = useSaveProgramme(playerId);
  const [baseProgramme, setBaseProgramme] = useState(findOwnProgramme(programmes, account));
  const [conflict, setConflict] = useState(null);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { exercises: baseProgramme?.exercises ?? [] },
  });
  const fieldArray = useFieldArray({ control: form.control, name: 'exercises' });

  async function rebaseDraft(draft) {
    const savedProgramme = findOwnProgramme(await fetchProgrammes(playerId), account);
    // After a deletion the draft stays whole, and the next save creates a programme.
    const { exercises, removedNames } = mergeExercises({
      base: baseProgramme?.exercises ?? [],
      draft,
      saved: savedProgramme?.exercises ?? draft,
    });
    fieldArray.replace(exercises);
    setBaseProgramme(savedProgramme);
    setConflict({ editorName: savedProgramme?.editor_name, removedNames });
  }

  async function saveDraft({ exercises }) {
    try {
      await saveProgramme.mutateAsync({ baseProgramme, exercises });
    } catch (error) {
      const isDeleted = error.code === 'NOT_FOUND' && Boolean(baseProgramme);
      if (error.code !== 'EDIT_CONFLICT' && !isDeleted) throw error;
      await rebaseDraft(exercises);
      throw new ApiError({ code: 'EDIT_CONFLICT', message: error.message, status: error.status });
    }
  }

  return { form, fieldArray, baseProgramme, conflict, saveDraft };
}
