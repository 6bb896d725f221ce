import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AnalysisEditor } from '../../features/analysis/AnalysisEditor';
import { AnalysisViewer } from '../../features/analysis/AnalysisViewer';
import { createFrameController } from '../../features/analysis/frameController';
import { listStoredDrafts } from '../../features/analysis/storedDrafts';
import { useCanAnnotate } from '../../features/analysis/useCanAnnotate';
import { VideoLoader } from '../../features/analysis/VideoLoader';

/** A video frame by frame. It opens on a draft or on its first annotation; `shouldPlay` plays up to the latter. */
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
  const [controller] = useState(() => {
    const frameMs = listStoredDrafts(post.id).at(-1)?.frame_ms ?? annotationTimes[0];
    return createFrameController(frameTimes, { initialFrameMs: shouldPlay ? 0 : frameMs });
  });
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
