import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasUrlExpired } from '../../services/useSignedFile';
import { LoadingIndicator } from './LoadingIndicator';
import { usePlayerStatus } from './usePlayerStatus';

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
  const player = useVideoPlayer(file.url, configurePlayer);
  const status = usePlayerStatus(player);
  const [hasStarted, setHasStarted] = useState(false);
  if (status === 'readyToPlay' && !hasStarted) {
    setHasStarted(true);
  }

  // Expiry is checked too, because a player takes several seconds to give up on a refused request.
  const hasFailed = status === 'error' || ((!hasStarted || status === 'loading') && hasUrlExpired(file));
  const reportFailure = useEffectEvent(onLoadError);
  useEffect(() => {
    if (hasFailed) {
      reportFailure();
    }
  }, [hasFailed]);

  useEffect(() => {
    if (hasStarted) {
      playFrom(player, positionRef.current);
    }
  }, [hasStarted, player, positionRef]);

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (hasStarted) {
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
      {!hasStarted && <LoadingIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { width: '100%', height: '100%' },
});
