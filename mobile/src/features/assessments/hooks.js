import { EMPTY_ASSESSMENT_CONTENT } from '@tamis/domain';
import { useQuery } from '@tanstack/react-query';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { useQueueStore } from '../../services/offlineQueue';
import { fetchAllPages } from '../../services/pagination';
import { createPreview, fetchAssessmentPage } from './api';
import { ASSESSMENT_ITEM_TYPE, getAssessmentsQueryKey } from './queueHandler';

function overlayEdits(savedAssessments, entries) {
  const assessmentsByQuarter = new Map(
    savedAssessments.map((assessment) => [assessment.quarter, assessment]),
  );
  for (const { payload, code } of entries) {
    const { player_id, quarter, content } = payload;
    const assessment = assessmentsByQuarter.get(quarter) ?? {
      player_id,
      quarter,
      content: EMPTY_ASSESSMENT_CONTENT,
    };
    assessmentsByQuarter.set(quarter, {
      ...assessment,
      content: { ...assessment.content, ...content },
      is_pending: true,
      refusal_code: code,
    });
  }
  return assessmentsByQuarter;
}

/**
 * Returns `assessmentsQuery` and the map `assessmentsByQuarter`, with the unsent edits applied. An assessment
 * with such edits `is_pending`, has no `id` if the server has never received it, and has a `refusal_code` if
 * the last of them was refused.
 */
export function useAssessments(playerId, options) {
  const assessmentsQuery = useQuery({
    queryKey: getAssessmentsQueryKey(playerId),
    queryFn: () => fetchAllPages((page) => fetchAssessmentPage({ player_id: playerId, ...page })),
    ...options,
  });
  const { items, refusals } = useQueueStore();
  const entries = [...refusals, ...items].filter(
    ({ type, payload }) => type === ASSESSMENT_ITEM_TYPE && payload.player_id === playerId,
  );
  return { assessmentsQuery, assessmentsByQuarter: overlayEdits(assessmentsQuery.data ?? [], entries) };
}

/** Has the server render `assessment`, once it has received every edit. */
export function useAssessmentPreview(assessment, locale) {
  return useQuery({
    queryKey: ['assessment-previews', assessment?.id, assessment?.version, locale],
    queryFn: () => createPreview(assessment.id, { locale }),
    enabled: Boolean(assessment) && !assessment.is_pending,
    meta: MEMORY_ONLY_QUERY_META,
    // Rendered once per visit: the player's other records may have changed since the last one.
    staleTime: 'static',
    gcTime: 0,
  });
}
