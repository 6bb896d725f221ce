import { focusManager } from '@tanstack/react-query';
import { VideoView } from 'expo-video';
import { useEffect, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { LoadingIndicator } from '../files/LoadingIndicator';
import { useFileVideoPlayer } from '../files/useFileVideoPlayer';
import { getFrameRect } from './viewport';

// Android reports buffering during every seek.
const BUFFERING_INDICATOR_DELAY_MS = 400;

// A transform, because resizing the native surface at each step of a pinch would flicker.
function getFrameStyle(viewport) {
  const fittedRect = getFrameRect({ ...viewport, scale: 1 });
  const { left, top, width, height } = getFrameRect(viewport);
  return {
    ...fittedRect,
    transform: [
      { translateX: left + (width - viewport.stageSize.width) / 2 },
      { translateY: top + (height - viewport.stageSize.height) / 2 },
      { scale: viewport.scale },
    ],
  };
}

/** Shows the signed `file` in `viewport`, and hands its player to `controller` once it has loaded. */
export function FrameVideo({ file, controller, viewport, onLoadError }) {
  const { player, hasLoaded, isBuffering } = useFileVideoPlayer(file, {
    // ExoPlayer discards what it has decoded, so each step would download again from the previous keyframe.
    isCached: Platform.OS === 'android',
    onLoadError,
  });
  const isStalled = useDebouncedValue(isBuffering, BUFFERING_INDICATOR_DELAY_MS) && isBuffering;

  // A layout effect is cleaned up before useVideoPlayer releases the player, which then throws on any use.
  useLayoutEffect(
    () => (hasLoaded ? controller.attachPlayer(player, file.url) : undefined),
    [controller, file.url, hasLoaded, player],
  );
  useEffect(() => focusManager.subscribe(controller.pause), [controller]);

  return (
    <>
      <View style={[styles.frame, getFrameStyle(viewport)]}>
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="fill"
          allowsVideoFrameAnalysis={false}
          // Android's default surface is not reliably transformed or clipped, nor ordered against a second one.
          surfaceType="textureView"
          style={styles.video}
        />
        {!hasLoaded && Boolean(file.thumbnail_url) && <RemoteImage file={file} style={styles.poster} />}
      </View>
      {isStalled && <LoadingIndicator />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
  poster: { position: 'absolute', inset: 0, opacity: 0.5 },
});
