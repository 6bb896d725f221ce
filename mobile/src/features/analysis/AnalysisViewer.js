import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DarkScreen } from '../../components/DarkScreen';
import { spacing } from '../../theme';
import { AnnotationList } from './AnnotationList';
import { CompareButton } from './CompareButton';
import { FramePosition } from './FramePosition';
import { useFrameAnnotations } from './pausedFrame';
import { Timeline } from './Timeline';
import { TransportControls } from './TransportControls';
import { VideoStage } from './VideoStage';

/** The analysis screen of the family, and of staff who may not annotate `post`. */
export function AnalysisViewer({ post, annotations, controller }) {
  const { t } = useTranslation('analysis');
  const frameAnnotations = useFrameAnnotations(controller, annotations);
  const annotationTimes = annotations.map(({ frame_ms }) => frame_ms);
  const name = post.player.first_name;

  return (
    <DarkScreen title={t('title', { name })} subtitle={<FramePosition controller={controller} />}>
      <VideoStage
        file={post.file}
        controller={controller}
        label={t('stage.label', { name })}
        annotations={frameAnnotations}
      />
      <View style={styles.controls}>
        <Timeline controller={controller} markerTimes={annotationTimes} />
        <TransportControls
          controller={controller}
          stopTimes={annotationTimes}
          trailing={<CompareButton post={post} controller={controller} />}
        />
      </View>
      <AnnotationList
        annotations={annotations}
        frameMs={frameAnnotations[0]?.frame_ms}
        onSelect={({ frame_ms }) => controller.showFrameAt(frame_ms)}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingVertical: spacing.md },
});
