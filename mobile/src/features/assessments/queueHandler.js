import { ASSESSMENT_LABELS, ASSESSMENT_SECTIONS } from '@tamis/domain';
import { showToast } from '../../components/toast';
import { i18n } from '../../i18n';
import { dismissRefusals, enqueueOrMergeItem, useQueueStore } from '../../services/offlineQueue';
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

function isSameAssessment(firstEdit, secondEdit) {
  return firstEdit.player_id === secondEdit.player_id && firstEdit.quarter === secondEdit.quarter;
}

/** Queues `newEdit` together with the refused edits of its assessment, on top of which it was typed. */
export async function enqueueEdit(newEdit) {
  const refusals = useQueueStore
    .getState()
    .refusals.filter(
      ({ type, payload }) => type === ASSESSMENT_ITEM_TYPE && isSameAssessment(payload, newEdit),
    );
  const edit = [...refusals.map((refusal) => refusal.payload), newEdit].reduce(combineEdits);
  await enqueueOrMergeItem(ASSESSMENT_ITEM_TYPE, edit, (queuedEdit) =>
    isSameAssessment(queuedEdit, edit) ? combineEdits(queuedEdit, edit) : null,
  );
  if (refusals.length > 0) await dismissRefusals(refusals);
}

export function retryRefusedEdits({ player_id, quarter }) {
  return enqueueEdit({ player_id, quarter });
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

function getUnsavedText({ payload: { content } }) {
  return ASSESSMENT_SECTIONS.filter((section) => content[section])
    .map((section) => `${ASSESSMENT_LABELS[i18n.language][section]}\n${content[section]}`)
    .join('\n\n');
}

export const assessmentQueueHandler = {
  maxBatchSize: 1,
  sendItems,
  updateCache,
  describeRefusal,
  getUnsavedText,
};
