import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkScreen } from '../../components/DarkScreen';
import { AnalysisEditor } from '../../features/analysis/AnalysisEditor';
import { AnalysisViewer } from '../../features/analysis/AnalysisViewer';
import { createFrameController } from '../../features/analysis/frameController';
import { VideoLoader } from '../../features/analysis/VideoLoader';
import { LoadingIndicator } from '../../features/files/LoadingIndicator';
import { usePlayerPermissions } from '../../features/players/usePlayerPermissions';
import { useAccount } from '../../services/accountStore';

/** A video frame by frame, with its annotations. It opens on the first annotated frame. */
export function AnalysisScreen({ route }) {
  const { t } = useTranslation('analysis');

  return (
    <VideoLoader postId={route.params.postId} title={t('name')}>
      {(video) => <Analysis {...video} />}
    </VideoLoader>
  );
}

function Analysis({ post, frameTimes, annotations }) {
  const { t } = useTranslation('analysis');
  const account = useAccount();
  const { canCreate, isLoading } = usePlayerPermissions(post.player_id);
  const [controller] = useState(() =>
    createFrameController(frameTimes, { initialFrameMs: annotations[0]?.frame_ms }),
  );

  if (isLoading) {
    return (
      <DarkScreen title={t('name')}>
        <LoadingIndicator />
      </DarkScreen>
    );
  }
  if (canCreate && post.org_id === account.org_id && !post.group?.is_archived) {
    return <AnalysisEditor post={post} controller={controller} />;
  }
  return <AnalysisViewer post={post} annotations={annotations} controller={controller} />;
}
