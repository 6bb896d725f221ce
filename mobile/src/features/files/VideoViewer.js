import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingIndicator } from './LoadingIndicator';
import { useFileVideoPlayer } from './useFileVideoPlayer';

const POSITION_UPDATE_INTERVAL_S = 1;

function configurePlayer(player) {
  player.timeUpdateEventInterval = POSITION_UPDATE_INTERVAL_S;
}

function playFrom(player, positionS) {
  player.currentTime = positionS;
  player.play();
}

/** Plays a video with the system's controls. After its URL is renewed, it continues where it stopped. */
export function VideoViewer({ file, label, attemptCount, onLoadError }) {
  const positionRef = useRef(0);
  return (
    <VideoPlayback
      key={attemptCount}
      file={file}
      label={label}
      positionRef={positionRef}
      onLoadError={onLoadError}
    />
  );
}

function VideoPlayback({ file, label, positionRef, onLoadError }) {
  const navigation = useNavigation();
  const { player, hasLoaded } = useFileVideoPlayer(file, { configurePlayer, onLoadError });

  useEffect(() => {
    if (hasLoaded) {
      playFrom(player, positionRef.current);
    }
  }, [hasLoaded, player, positionRef]);

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (hasLoaded) {
      positionRef.current = currentTime;
    }
  });

  return (
    <View style={styles.fill}>
      <VideoView
        aria-label={label}
        player={player}
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        // Android's default surface does not follow the screen's transition.
        surfaceType="textureView"
        style={styles.video}
      />
      {!hasLoaded && <LoadingIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { width: '100%', height: '100%' },
});
