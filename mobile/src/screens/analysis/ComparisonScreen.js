import { useTranslation } from 'react-i18next';
import { Comparison } from '../../features/analysis/Comparison';
import { VideoLoader } from '../../features/analysis/VideoLoader';

/** Compares the video `postId`, from `frameMs`, with `otherPostId`, from its first annotated frame. */
export function ComparisonScreen({ route }) {
  const { t } = useTranslation('analysis');
  const { postId, frameMs, otherPostId } = route.params;
  const title = t('comparison.name');

  return (
    <VideoLoader postId={postId} title={title}>
      {(video) => (
        <VideoLoader postId={otherPostId} title={title}>
          {(otherVideo) => (
            <Comparison
              videos={[
                { ...video, initialFrameMs: frameMs },
                { ...otherVideo, initialFrameMs: otherVideo.annotations[0]?.frame_ms },
              ]}
            />
          )}
        </VideoLoader>
      )}
    </VideoLoader>
  );
}
