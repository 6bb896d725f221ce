import { showToast } from '../../components/toast';
import { i18n } from '../../i18n';
import { enqueueOrMergeItem } from '../../services/offlineQueue';
import { invalidateResources, queryClient } from '../../services/queryClient';
import { getErrorMessage } from '../../utils/errors';
import { formatQuarterName } from '../quarters/formatters';
import { saveAssessment } from './api';

// An edit is `{ player_id, quarter, content, base_content }`: the changed fields, and their previous values.

export const ASSESSMENT_ITEM_TYPE = 'assessment';

export function getAssessmentsQueryKey(playerId) {
  return ['assessments', 'list', playerId];
}

/** Returns the one edit that has the effect of `firstEdit`, if any, followed by `secondEdit`. */
export function combineEdits(firstEdit, secondEdit) {
  return {
    ...secondEdit,
    content: { ...firstEdit?.content, ...secondEdit.content },
    base_content: { ...secondEdit.base_content, ...firstEdit?.base_content },
  };
}

export function enqueueEdit(edit) {
  return enqueueOrMergeItem(ASSESSMENT_ITEM_TYPE, edit, (queuedEdit) => {
    const isSameAssessment = queuedEdit.player_id === edit.player_id && queuedEdit.quarter === edit.quarter;
    return isSameAssessment ? combineEdits(queuedEdit, edit) : null;
  });
}

async function sendItems([{ payload: edit }]) {
  const assessment = await saveAssessment(edit);
  const hasMergedText = Object.entries(edit.content).some(
    ([name, value]) => assessment.content[name]?.length > value?.length,
  );
  if (hasMergedText) {
    showToast({ message: i18n.t('assessments:merged') });
  }
  return [assessment];
}

async function updateCache([assessment]) {
  const queryKey = getAssessmentsQueryKey(assessment.player_id);
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  // A fetch that started before the save would bring the previous text back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (assessments = []) => [
    assessment,
    ...assessments.filter(({ quarter }) => quarter !== assessment.quarter),
  ]);
  queryClient.invalidateQueries({ queryKey, refetchType: wasFetching ? 'active' : 'none' });
  invalidateResources(['review-worklist']);
}

function describeRefusal({ code, payload }) {
  return i18n.t('assessments:refusal', {
    quarterName: formatQuarterName(payload.quarter),
    cause: getErrorMessage({ code }),
  });
}

export const assessmentQueueHandler = { maxBatchSize: 1, sendItems, updateCache, describeRefusal };
