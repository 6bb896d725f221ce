import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_OBJECTIVE_ITEM_COUNT, MAX_OBJECTIVE_ITEM_LENGTH } from '@tamis/domain';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { array, object, string } from 'yup';
import { createMessage } from '../../utils/validation';
import { saveObjective } from './api';
import { fetchObjectives, invalidateObjectives } from './hooks';
import { mergeRows, toObjectiveFields } from './rows';

function validateRowCount(rows, { createError }) {
  const itemCount = rows.filter(({ text }) => text.trim()).length;
  if (itemCount === 0) {
    return createError({ path: 'rows.0.text', message: createMessage('objectives:form.required') });
  }
  if (itemCount > MAX_OBJECTIVE_ITEM_COUNT) {
    return createError({
      path: `rows.${rows.length - 1}.text`,
      message: createMessage('objectives:form.tooMany'),
      params: { max: MAX_OBJECTIVE_ITEM_COUNT },
    });
  }
  return true;
}

const rowSchema = object({
  text: string().max(MAX_OBJECTIVE_ITEM_LENGTH, createMessage('validation:maxLength')),
});

const schema = object({ rows: array(rowSchema).test(validateRowCount) });

/**
 * Holds the form that edits `objective`, or creates one. If a colleague saved first, `saveRows` merges their
 * changes into the form, returns their record as `mergedObjective`, and rejects with EDIT_CONFLICT.
 */
export function useObjectiveForm({ playerId, orgId, quarter, objective, initialRows }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { rows: initialRows } });
  const rowArray = useFieldArray({ control: form.control, name: 'rows' });
  const [mergedObjective, setMergedObjective] = useState(null);
  const baseObjective = mergedObjective ?? objective;

  function sendRows(rows, savedObjective) {
    return saveObjective({ player_id: playerId, quarter, ...toObjectiveFields(rows, savedObjective) });
  }

  async function resolveConflict(rows, conflictError) {
    const objectives = await fetchObjectives(playerId);
    const latestObjective = objectives.find(
      (record) => record.quarter === quarter && record.org_id === orgId,
    );
    const baseItems = baseObjective?.items ?? [];
    // If only achievements changed, there is nothing for the user to check.
    if (!latestObjective || latestObjective.items.join('\n') === baseItems.join('\n')) {
      return sendRows(rows, latestObjective);
    }
    rowArray.replace(mergeRows(form.getValues('rows'), baseItems, latestObjective.items));
    setMergedObjective(latestObjective);
    throw conflictError;
  }

  async function saveRows({ rows }) {
    try {
      await sendRows(rows, baseObjective);
    } catch (error) {
      if (error.code !== 'EDIT_CONFLICT') throw error;
      await resolveConflict(rows, error);
    }
    await invalidateObjectives();
  }

  return { form, rowArray, mergedObjective, saveRows };
}
