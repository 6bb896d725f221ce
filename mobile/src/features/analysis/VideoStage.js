import { useIsFocused } from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { useSignedFile } from '../../services/useSignedFile';
import { createThemedStyles, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { FrameVideo } from './FrameVideo';
import { getAngleDegrees } from './geometry';
import { ShapeLayer } from './ShapeLayer';
import { useDrawingGesture } from './useDrawingGesture';
import { useViewport } from './useViewport';
import { getFrameRect, toStageShape } from './viewport';

/**
 * A zoomable video under the shapes of `annotations`. With an `editor`, one finger draws and two fingers zoom
 * and pan. `children` lie over it.
 */
export function VideoStage({
  file,
  controller,
  label,
  annotations,
  editor,
  onTap = controller.pause,
  children,
}) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const isFocused = useIsFocused();
  // A refetched post brings a newly signed URL, which would restart the player.
  const [initialFile] = useState(file);
  const { signedFile, attemptCount, error, handleLoadError, retry } = useSignedFile(initialFile);
  const { viewport, gesture, setStageSize, toggleZoom } = useViewport(
    file.width / file.height,
    editor ? 2 : 1,
  );
  const frameRect = getFrameRect(viewport);
  const drawing = useDrawingGesture(editor, frameRect, handleTap);

  const shapes = [...annotations.flatMap((annotation) => annotation.shapes), ...drawing.shapes];
  const stageShapes = shapes.map((shape) => toStageShape(shape, frameRect));
  const isZoomed = viewport.scale > 1;

  function handleTap() {
    onTap();
    Keyboard.dismiss();
  }

  function describeShape({ type, points }) {
    return type === 'angle' ? t('stage.angle', { count: getAngleDegrees(points) }) : t(`tools.${type}`);
  }

  if (error) {
    return (
      <View style={[styles.stage, styles.error]}>
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={t('common:retry')}
          onAction={error.isRefusal ? undefined : retry}
        />
      </View>
    );
  }
  return (
    <View style={styles.stage}>
      <GestureDetector gesture={Gesture.Simultaneous(gesture, drawing.gesture)}>
        <View
          accessible
          role="img"
          aria-label={[label, ...stageShapes.map(describeShape)].join(', ')}
          style={styles.canvas}
          onLayout={(event) => setStageSize(event.nativeEvent.layout)}
        >
          {/* A covered screen gives up its decoder, of which phones have few. */}
          {isFocused && (
            <FrameVideo
              key={attemptCount}
              file={signedFile}
              controller={controller}
              viewport={viewport}
              onLoadError={handleLoadError}
            />
          )}
          <ShapeLayer
            shapes={stageShapes}
            selectedIndex={shapes.indexOf(drawing.selectedShape)}
            stageSize={viewport.stageSize}
          />
        </View>
      </GestureDetector>
      {children}
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? 'stage.zoomOut' : 'stage.zoomIn')}
        style={styles.zoomButton}
        onPress={toggleZoom}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  error: { justifyContent: 'center', padding: spacing.lg },
  canvas: { flex: 1 },
  zoomButton: { position: 'absolute', top: spacing.sm, right: spacing.lg },
}));
