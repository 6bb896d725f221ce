import { EMPTY_ASSESSMENT_CONTENT } from '@tamis/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { AssessmentActionsButton } from '../../features/assessments/AssessmentActionsButton';
import { AssessmentFields } from '../../features/assessments/AssessmentFields';
import { AssessmentFooter } from '../../features/assessments/AssessmentFooter';
import { useAssessments } from '../../features/assessments/hooks';
import { useAutosave } from '../../features/assessments/useAutosave';
import { useOwnObjectives } from '../../features/objectives/hooks';
import { ObjectiveCard } from '../../features/objectives/ObjectiveCard';
import { useKnownPlayer } from '../../features/players/hooks';
import { formatQuarterName } from '../../features/quarters/formatters';
import { useOwnReview } from '../../features/reviews/hooks';
import { LockedReviewState } from '../../features/reviews/LockedReviewState';
import { findCachedRecord } from '../../services/queryClient';
import { formatFullName } from '../../utils/names';

export function AssessmentScreen({ navigation, route }) {
  const { t } = useTranslation('assessments');
  const { playerId, quarter } = route.params;
  const player = useKnownPlayer(playerId).player ?? findCachedRecord('review-worklist', playerId);
  const { review, isLocked } = useOwnReview(playerId, quarter);
  const objective = useOwnObjectives(playerId).data?.find((record) => record.quarter === quarter);
  const { assessmentsQuery, assessmentsByQuarter } = useAssessments(playerId, { refetchOnMount: 'always' });
  const assessment = assessmentsByQuarter.get(quarter);
  const autosave = useAutosave({
    playerId,
    quarter,
    savedContent: assessment?.content ?? EMPTY_ASSESSMENT_CONTENT,
  });
  useDiscardGuard(Boolean(autosave.storageError));

  // Offline, the editor opens without the server's draft, which the first save is then merged with.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && (assessmentsQuery.data || assessmentsQuery.isPaused)) setIsReady(true);

  const summaryRef = useRef(null);
  const [hasTriedPreview, setHasTriedPreview] = useState(false);
  const isSummaryBlank = !autosave.content.summary.trim();
  const summaryError = hasTriedPreview && isSummaryBlank ? t('errors:SUMMARY_REQUIRED') : undefined;

  async function openPreview() {
    setHasTriedPreview(true);
    if (isSummaryBlank) {
      summaryRef.current.focus();
    } else if (await autosave.saveChanges()) {
      Keyboard.dismiss();
      navigation.navigate('AssessmentPreview', { playerId, quarter });
    }
  }

  const titles = {
    title: player ? formatFullName(player) : t('reviews:title'),
    subtitle: formatQuarterName(quarter),
  };
  if (isLocked || !isReady) {
    return (
      <Screen isScrollable {...titles}>
        {isLocked ? <LockedReviewState review={review} /> : <QueryFallback query={assessmentsQuery} />}
      </Screen>
    );
  }
  // An edit that is still on its way would create a deleted draft again.
  const canDelete = !review && assessment && !assessment.is_pending && !autosave.hasUnsavedChanges;
  return (
    <Screen
      isScrollable
      {...titles}
      actions={
        <AssessmentActionsButton
          playerId={playerId}
          quarter={quarter}
          assessment={assessment}
          canDelete={canDelete}
        />
      }
      footer={<AssessmentFooter assessment={assessment} autosave={autosave} onPreview={openPreview} />}
    >
      {review && <Banner message={t('correctionNote')} />}
      <AssessmentFields
        autosave={autosave}
        summaryProps={{ inputRef: summaryRef, errorMessage: summaryError }}
      />
      {objective && (
        <>
          <SectionHeader title={t('objectives:title')} />
          <ObjectiveCard canEdit objective={objective} />
        </>
      )}
      <Banner tone="neutral" message={t('automaticContent')} />
    </Screen>
  );
}
