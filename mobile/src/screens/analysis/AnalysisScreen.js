import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AnalysisEditor } from '../../features/analysis/AnalysisEditor';
import { AnalysisViewer } from '../../features/analysis/AnalysisViewer';
import { createFrameController } from '../../features/analysis/frameController';
import { useCanAnnotate } from '../../features/analysis/useCanAnnotate';
import { VideoLoader } from '../../features/analysis/VideoLoader';

/** A video frame by frame. It opens on its first annotated frame or, with `shouldPlay`, plays up to it. */
export function AnalysisScreen({ route }) {
  const { t } = useTranslation('analysis');
  const { postId, shouldPlay = false } = route.params;

  return (
    <VideoLoader postId={postId} title={t('name')} hasOfflineNotes>
      {(video) => <Analysis {...video} shouldPlay={shouldPlay} />}
    </VideoLoader>
  );
}

function Analysis({ post, frameTimes, annotations, shouldPlay }) {
  const canAnnotate = useCanAnnotate(post);
  const annotationTimes = annotations.map(({ frame_ms }) => frame_ms);
  const [controller] = useState(() =>
    createFrameController(frameTimes, { initialFrameMs: shouldPlay ? 0 : annotationTimes[0] }),
  );
  const isLoaded = useStore(controller.store, (state) => Boolean(state.loadedUrl));
  const isPlayPendingRef = useRef(shouldPlay && annotationTimes[0] !== frameTimes[0]);

  const startPlayback = useEffectEvent(() => controller.play(annotationTimes));
  useEffect(() => {
    if (isLoaded && isPlayPendingRef.current) {
      isPlayPendingRef.current = false;
      startPlayback();
    }
  }, [isLoaded]);

  if (canAnnotate) {
    return <AnalysisEditor post={post} controller={controller} />;
  }
  return <AnalysisViewer post={post} annotations={annotations} controller={controller} />;
}
